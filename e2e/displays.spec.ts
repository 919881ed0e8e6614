import { joinRoom } from '../dev/harness/liveRoom';
import { signIn } from './pages/account';
import { getCurrentSlide, getLayer, readQrCode, scanPairingCode } from './pages/displays';
import { openTab, sendStageMessage, showSlide } from './pages/live';
import { createHymn, demoAccount, expect, viewports } from './support';
import {
  CHORUS_LINE,
  CHORUS_NOTES,
  CHORUS_SLIDE_INDEX,
  test,
  VERSE_LINE,
} from './support/liveRoom';

test.describe('with the phone', () => {
  test.beforeEach(async ({ liveRoom, phone }) => {
    await liveRoom.showSlide(0, 0);
    await signIn(phone, demoAccount);
  });

  test('shows a stage message on the stage display only', async ({ phone, openDisplay }) => {
    const main = await openDisplay('main');
    const stage = await openDisplay('stage');

    await sendStageMessage(phone, 'Repeat chorus');
    await showSlide(phone, CHORUS_SLIDE_INDEX + 1);

    await expect(getLayer(stage, 'Stage message')).toHaveText('Repeat chorus');
    await expect(getCurrentSlide(main)).toContainText(CHORUS_LINE);
    await expect(main.getByText('Repeat chorus')).toHaveCount(0);
  });

  test('lets a phone without the app follow from the QR code', async ({ phone, openPage }) => {
    await openTab(phone, 'Displays');
    await phone.getByRole('button', { name: /^Share/ }).click();
    await phone.getByRole('img', { name: 'Follower QR code' }).waitFor();

    const follower = await openPage(await readQrCode(phone), { viewport: viewports.phone });
    await expect(getCurrentSlide(follower)).toContainText(VERSE_LINE);
    await expect(phone.getByText('1 following').last()).toBeVisible();

    await phone.getByRole('button', { name: 'Go back' }).click();
    await openTab(phone, 'Live');
    await showSlide(phone, CHORUS_SLIDE_INDEX + 1);
    await expect(getCurrentSlide(follower)).toContainText(CHORUS_LINE);
  });

  test('pairs a scanned screen with the main role', async ({ phone, openPage }) => {
    const display = await openPage('/display');
    await display.getByRole('img', { name: 'Pairing QR code' }).waitFor();

    await scanPairingCode(phone, await display.screenshot());

    await expect(phone.getByRole('button', { name: /^Role of .*: Main$/ })).toBeVisible();
    await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);
  });

  test('refuses a code that is scanned after 10 minutes', async ({ phone, openPage, server }) => {
    const display = await openPage('/display');
    await display.getByRole('img', { name: 'Pairing QR code' }).waitFor();
    const image = await display.screenshot();
    await server.runSql(`UPDATE pairing_codes SET expires_at = expires_at - interval '10 minutes'`);

    await scanPairingCode(phone, image);

    await expect(phone.getByText('Code expired — refresh on the TV')).toBeVisible();
  });

  test('applies a new role at once', async ({ phone, openDisplay }) => {
    const display = await openDisplay('main');
    await openTab(phone, 'Displays');

    await phone.getByRole('button', { name: 'Role of main: Main' }).click();
    await phone.getByRole('radio', { name: 'Stage' }).click();

    await expect(getLayer(display, 'Next slide')).toContainText('Heir of salvation');
  });

  test('returns an unpaired display to pairing', async ({ phone, openDisplay }) => {
    const display = await openDisplay('main');
    await openTab(phone, 'Displays');

    await phone.getByRole('button', { name: 'main Online' }).click();
    await phone.getByRole('button', { name: 'Unpair' }).click();
    await phone.getByRole('alertdialog').getByRole('button', { name: 'Unpair' }).click();

    await expect(display.getByRole('img', { name: 'Pairing QR code' })).toBeVisible();
  });

  test('applies a style change at once', async ({ phone, openDisplay }) => {
    const display = await openDisplay('main');
    await openTab(phone, 'Displays');
    await phone.getByRole('button', { name: /^Styles/ }).click();

    await phone.getByRole('radio', { name: 'Gold' }).click();

    await expect(display.getByText(VERSE_LINE)).toHaveCSS('color', 'rgb(255, 209, 102)');
  });

  test('shows the follower code on the main display', async ({ phone, openDisplay, liveRoom }) => {
    const display = await openDisplay('main');
    await openTab(phone, 'Displays');
    await phone.getByRole('button', { name: /^Share/ }).click();

    await phone.getByRole('button', { name: 'Show code on screen' }).click();

    await display.getByRole('img', { name: 'Follower QR code' }).waitFor();
    expect(await readQrCode(display)).toBe(liveRoom.followUrl);
  });

  test('tells followers why a new code disconnected them', async ({
    phone,
    openPage,
    liveRoom,
  }) => {
    const follower = await openPage(liveRoom.followUrl);
    await expect(getCurrentSlide(follower)).toContainText(VERSE_LINE);
    await openTab(phone, 'Displays');
    await phone.getByRole('button', { name: /^Share/ }).click();

    await phone.getByRole('button', { name: 'Make a new code' }).click();
    await phone.getByRole('alertdialog').getByRole('button', { name: 'Make a new code' }).click();

    await expect(follower.getByRole('heading', { name: 'The code has changed' })).toBeVisible();
    await expect(phone.getByText(String(liveRoom.room.followCode))).toHaveCount(0);
  });
});

test('sends stage messages and notes to no socket but the stage', async ({ server, liveRoom }) => {
  async function joinAsDisplay(role: 'main' | 'stage' | 'stream') {
    const { url } = await liveRoom.createDisplayLink(role);
    return joinRoom(server.url, { displayToken: url.split('#token=')[1] });
  }
  const joinAudience = () =>
    Promise.all([
      joinAsDisplay('main'),
      joinAsDisplay('stream'),
      joinRoom(server.url, { followCode: liveRoom.room.followCode }),
    ]);
  const stage = await joinAsDisplay('stage');
  const earlyAudience = await joinAudience();

  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await liveRoom.sendCommand({ stageMessage: 'Repeat chorus' });
  const lateAudience = await joinAudience();
  await expect.poll(() => stage.frames.join()).toContain('Repeat chorus');
  await liveRoom.showSlide(1, 0);

  expect(stage.frames.join()).toContain(CHORUS_NOTES);
  for (const { frames } of [...earlyAudience, ...lateAudience]) {
    await expect.poll(() => frames.join()).toContain('Amazing Grace');
    expect(frames.join()).not.toMatch(new RegExp(`stage:message|Repeat chorus|${CHORUS_NOTES}`));
  }
});

test('shows markup in lyrics as text', async ({ liveRoom, openDisplay, openPage }) => {
  const markup = '<script>document.title="x"</script>';
  const song = { ...createHymn('Amazing Grace'), id: liveRoom.items[1]?.refId, version: 1 };
  song.sections = song.sections.map(section => ({ ...section, text: markup }));
  await liveRoom.sendRequest('PUT', `/songs/${song.id}`, song);
  await liveRoom.showSlide(1, 0);

  for (const page of [await openDisplay('main'), await openPage(liveRoom.followUrl)]) {
    await expect(getCurrentSlide(page)).toHaveText(markup);
  }
});

test('throttles guessing but admits 500 followers from one address', async ({
  server,
  liveRoom,
}) => {
  const joinAsFollower = () => joinRoom(server.url, { followCode: liveRoom.room.followCode });
  await joinAsFollower();
  const refusalCodes = [];
  for (const first of 'ABCDEFGHJK') {
    for (const second of 'ABCDEFGHJK') {
      const guess = joinRoom(server.url, { followCode: `2222${first}${second}` });
      refusalCodes.push(await guess.catch(error => error.data.code));
    }
  }

  const results = await Promise.allSettled(Array.from({ length: 500 }, joinAsFollower));

  expect([...new Set(refusalCodes)]).toEqual(['code_unknown', 'rate_limited']);
  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});
