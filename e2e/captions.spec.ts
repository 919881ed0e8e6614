import { startPocketSphinx } from '../dev/engines/pocketSphinx';
import { openCaptions, startCaptions } from './pages/captions';
import { getLayer } from './pages/displays';
import { openPanel } from './pages/panel';
import { getButton } from './pages/planning';
import { demoAccount, expect, findAccessibilityViolations } from './support';
import { RECORDED_WORDS, test } from './support/captionRoom';
import { test as testWithoutEngine } from './support/mediaRoom';

/** The recording repeats, and a busy machine can garble some repetitions. */
const expectSpeech = expect.configure({ timeout: 60_000 });

testWithoutEngine(
  'says that captions are not set up without an engine',
  async ({ liveRoom, phone }) => {
    await liveRoom.showSlide(0, 0);

    await openCaptions(phone);

    await expect(phone.getByRole('heading', { name: 'Captions aren’t set up' })).toBeVisible();
    await expect(getButton(phone, 'Start captions')).toBeHidden();
  },
);

test.describe('with PocketSphinx', () => {
  test.beforeEach(({ liveRoom }) => liveRoom.showSlide(0, 0));

  test('recorded speech reaches a follower and the transcript', async ({
    liveRoom,
    phone,
    openPage,
  }) => {
    const follower = await openPage(liveRoom.followUrl);

    await startCaptions(await openCaptions(phone));

    await expectSpeech(follower.getByRole('region', { name: 'Captions' })).toContainText(
      RECORDED_WORDS,
    );
    await expectSpeech(phone.locator('body')).toContainText(RECORDED_WORDS);
  });

  test('only displays whose style enables captions show them', async ({
    liveRoom,
    phone,
    openDisplay,
  }) => {
    await liveRoom.saveStyle('stream', { showCaptions: true });
    const [main, stream] = [await openDisplay('main'), await openDisplay('stream')];

    await startCaptions(await openCaptions(phone));

    await expectSpeech(getLayer(stream, 'Captions')).toContainText('forward');
    await expect(getLayer(main, 'Captions')).toHaveCount(0);
  });

  test('Stop turns the microphone off and removes the follower’s caption bar', async ({
    liveRoom,
    phone,
    openPage,
  }) => {
    const captionBar = (await openPage(liveRoom.followUrl)).getByRole('region', {
      name: 'Captions',
    });
    await startCaptions(await openCaptions(phone));
    await expect(captionBar).toBeVisible();

    await getButton(phone, 'Stop captions').click();

    await expect(captionBar).toBeHidden();
    await expect(getButton(phone, 'Start captions')).toBeVisible();
  });

  test('a refused microphone is explained, with a link to settings', async ({ openPhone }) => {
    const phone = await openCaptions(await openPhone({ deniedPermission: 'microphone' }));

    await getButton(phone, 'Start captions').click();

    await expect(phone.getByText('Versicle can’t use the microphone')).toBeVisible();
    await expect(getButton(phone, 'Open settings')).toBeVisible();
  });

  test('the operator is told while the engine is down', async ({ phone, speechEngine }) => {
    await startCaptions(await openCaptions(phone));

    await speechEngine.stop();
    await expect(phone.getByRole('status').getByText('Speech engine unavailable')).toBeVisible();

    Object.assign(speechEngine, await startPocketSphinx(speechEngine.port));
    await expectSpeech(
      phone.getByRole('status').getByText('Listening on this device'),
    ).toBeVisible();
  });

  test('captions resume after a server restart', async ({ liveRoom, phone, server, openPage }) => {
    await startCaptions(await openCaptions(phone));

    await server.restart();

    const follower = await openPage(liveRoom.followUrl);
    await expectSpeech(follower.getByRole('region', { name: 'Captions' })).toContainText(
      RECORDED_WORDS,
    );
  });

  test('the panel takes the microphone over from the phone', async ({ phone, openPage }) => {
    await startCaptions(await openCaptions(phone));
    const panel = await openPanel(openPage, demoAccount);
    await getButton(panel, 'Microphone on').click();

    await startCaptions(panel);

    await expect(phone.getByRole('status').getByText('Listening on another device')).toBeVisible();
  });

  test('the panel’s page has no accessibility violation', async ({ openPage }) => {
    const panel = await openPanel(openPage, demoAccount, '/app/displays/captions');
    expect(await findAccessibilityViolations(panel)).toEqual([]);

    await startCaptions(panel);

    expect(await findAccessibilityViolations(panel)).toEqual([]);
  });
});
