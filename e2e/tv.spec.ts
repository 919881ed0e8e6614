import { signIn } from './pages/account';
import { getCurrentSlide, getLayer, scanPairingCode } from './pages/displays';
import { openTab, pressForward, showSlide } from './pages/live';
import { readVideoPositionSec } from './pages/media';
import { getPairingCode, pairTv, selectWithRemote } from './pages/tv';
import { demoAccount, expect } from './support';
import { CHORUS_LINE, CHORUS_SLIDE_INDEX } from './support/liveRoom';
import { IMAGE_WIDTH, imageFile, videoFile } from './support/mediaRoom';
import { test } from './support/tv';

test.describe('pairing from the phone', () => {
  test.beforeEach(async ({ liveRoom, phone, tv }) => {
    await liveRoom.showSlide(0, 0);
    await signIn(phone, demoAccount);
    await getPairingCode(tv).waitFor();
  });

  test('a scanned TV gets the main role and runs slides', async ({ phone, tv }) => {
    await scanPairingCode(phone, await tv.screenshot());
    await expect(phone.getByRole('button', { name: 'Role of TV 1: Main' })).toBeVisible();

    await openTab(phone, 'Live');
    await showSlide(phone, CHORUS_SLIDE_INDEX + 1);
    await expect(getCurrentSlide(tv)).toContainText(CHORUS_LINE);
    await pressForward(phone);
    await expect(getCurrentSlide(tv)).toContainText('Perfect submission');
  });

  test('a code that is scanned after 10 minutes has expired', async ({ phone, tv, server }) => {
    const image = await tv.screenshot();
    await server.runSql(`UPDATE pairing_codes SET expires_at = expires_at - interval '10 minutes'`);

    await scanPairingCode(phone, image);

    await expect(phone.getByText('Code expired — refresh on the TV')).toBeVisible();
  });
});

test.describe('a paired TV', () => {
  let displayPath;

  test.beforeEach(async ({ liveRoom, tv }) => {
    await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
    displayPath = `/displays/${(await pairTv(tv, liveRoom)).id}`;
  });

  test('keeps its slide when restarted without the server', async ({ tv, server }) => {
    await server.process.kill();

    await tv.reload();

    await expect(getCurrentSlide(tv)).toContainText(CHORUS_LINE);
    await expect(getLayer(tv, 'Offline')).toBeVisible();
  });

  test('shows and clears a stage message in the stage role', async ({ tv, liveRoom }) => {
    await liveRoom.sendRequest('PATCH', displayPath, { role: 'stage' });
    await liveRoom.sendCommand({ stageMessage: 'Repeat chorus' });
    await expect(getLayer(tv, 'Stage message')).toHaveText('Repeat chorus');

    await selectWithRemote(tv, 'Open the menu', 'Clear the message');

    await expect
      .poll(() => liveRoom.sendRequest('GET', `/rooms/${liveRoom.room.id}/live`))
      .toMatchObject({ stageMessage: null });
  });

  test('shows an image', async ({ tv, setlist }) => {
    await (await setlist.addMedia(imageFile)).showItem();

    await expect(getCurrentSlide(tv).locator('img')).toHaveJSProperty('naturalWidth', IMAGE_WIDTH);
  });

  test('plays a video', async ({ tv, setlist }) => {
    await (await setlist.addMedia(videoFile)).showItem();

    await expect.poll(() => readVideoPositionSec(tv.locator('video'))).toBeGreaterThan(0);
  });

  test('returns to pairing when the operator unpairs it', async ({ tv, liveRoom }) => {
    await liveRoom.sendRequest('DELETE', displayPath);

    await expect(getPairingCode(tv)).toBeVisible();
  });

  test('unpairs itself from the menu', async ({ tv, liveRoom }) => {
    await selectWithRemote(tv, 'Open the menu', 'Unpair', 'Unpair');

    await expect(getPairingCode(tv)).toBeVisible();
    expect(await liveRoom.sendRequest('GET', `/rooms/${liveRoom.room.id}/displays`)).toMatchObject({
      displays: [],
    });
  });

  test('asks before leaving on Back', async ({ tv }) => {
    await tv.keyboard.press('Escape');

    await expect(
      tv.getByRole('dialog', { name: 'Leave Versicle?' }).getByRole('button', { name: 'Stay' }),
    ).toBeFocused();
  });
});
