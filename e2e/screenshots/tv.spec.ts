import { getLayer } from '../pages/displays';
import { getPairingCode, pairTv, selectWithRemote } from '../pages/tv';
import { createScreenshotSaver, expect, saveScreenshot } from '../support';
import { fittingSamples, LONG_NAME } from '../support/fittingSamples';
import { CHORUS_SLIDE_INDEX } from '../support/liveRoom';
import { test, tvViewports } from '../support/tv';

test('TV pairing and menus', async ({ openTv, liveRoom, server }) => {
  const tv = await openTv({ deviceScaleFactor: 2 });
  await getPairingCode(tv).waitFor();
  await saveScreenshot(tv, 'tv/pairing');
  await selectWithRemote(tv, 'Open the menu');
  await saveScreenshot(tv, 'tv/menu-unpaired');

  await selectWithRemote(tv, 'Server address');
  await tv.getByRole('textbox').fill('not an address');
  await selectWithRemote(tv, 'Connect');
  await tv.getByRole('alert').waitFor();
  await saveScreenshot(tv, 'tv/server-address-error');

  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await pairTv(tv, liveRoom);
  await selectWithRemote(tv, 'Open the menu');
  await saveScreenshot(tv, 'tv/menu');
  await selectWithRemote(tv, 'Close');
  await tv.keyboard.press('Escape');
  await saveScreenshot(tv, 'tv/leave');
  await selectWithRemote(tv, 'Stay');

  await server.process.kill();
  await getLayer(tv, 'Offline').waitFor();
  await saveScreenshot(tv, 'tv/offline');
  await selectWithRemote(tv, 'Open the menu', 'Unpair', 'Unpair');
  await tv.getByRole('alert').waitFor();
  await saveScreenshot(tv, 'tv/unpair-error');
});

test('TV outputs beside the browser’s at 1080p', async ({
  openTv,
  openPage,
  liveRoom,
  setlist,
}) => {
  const options = { viewport: tvViewports.appleTv, reducedMotion: 'reduce' };
  const tv = await openTv(options);
  const link = await liveRoom.createDisplayLink('main');
  const pagesByName = { tv, browser: await openPage(link.url, options) };
  const displays = [await pairTv(tv, liveRoom), link.display];

  async function saveScreenshotPair(name, layerName, expectedText) {
    for (const [pageName, page] of Object.entries(pagesByName)) {
      await expect(getLayer(page, layerName)).toContainText(expectedText);
      await saveScreenshot(page, `tv/${name}-${pageName}`);
    }
  }

  await liveRoom.showSlide(0, 0);
  await saveScreenshotPair('main', 'Copyright notice', 'Fanny Crosby');
  await liveRoom.sendCommand({ followCodeVisible: true });
  await saveScreenshotPair('follow-code', 'Follow along', 'No app');
  await (await setlist.addTimer()).showItem();
  await saveScreenshotPair('timer', 'Current slide', 'Service starts in');

  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await liveRoom.sendCommand({ stageMessage: 'Repeat chorus' });
  for (const { id } of displays) {
    await liveRoom.sendRequest('PATCH', `/displays/${id}`, { role: 'stage' });
  }
  await saveScreenshotPair('stage', 'Stage message', 'Repeat chorus');
});

test('TV with long text', async ({ openTv, liveRoom, setlist }) => {
  const { room, items } = liveRoom;
  await liveRoom.sendRequest('PUT', `/rooms/${room.id}`, { ...room, name: LONG_NAME });
  const tv = await openTv({ deviceScaleFactor: 2 });
  const captureScreen = createScreenshotSaver(tv, 'tv/long-text-');
  const display = await pairTv(tv, liveRoom);

  await (await setlist.addText({ text: fittingSamples.paragraph })).showItem();
  await captureScreen('main', 'foretaste');
  await liveRoom.sendRequest('PATCH', `/displays/${display.id}`, {
    role: 'stage',
    name: LONG_NAME,
  });
  await liveRoom.sendRequest('PUT', `/setlist-items/${items[0].id}`, {
    ...items[0],
    keyOverride: 'Eb',
  });
  await liveRoom.showSlide(0, 0);
  await liveRoom.sendCommand({ stageMessage: `${LONG_NAME}. ${LONG_NAME}` });
  await getLayer(tv, 'Stage message').waitFor();
  await captureScreen('stage', 'Key E♭');
  await selectWithRemote(tv, 'Open the menu');
  await captureScreen('menu', 'Unpair');
  await selectWithRemote(tv, 'Unpair');
  await captureScreen('unpair', 'Cancel');
});

test('TV launch without a connection', async ({ tv, server }) => {
  await getPairingCode(tv).waitFor();
  await tv.evaluate(() => localStorage.clear());
  await tv.route(`${server.url}/**`, () => {});
  await tv.reload();
  const captureScreen = createScreenshotSaver(tv, 'tv/');
  await captureScreen('launch', 'Versicle');

  await tv.route(`${server.url}/**`, route => route.abort());
  await tv.reload();
  await captureScreen('pairing-offline', 'Waiting for');
});
