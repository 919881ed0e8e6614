import { displayRoles } from '@versicle/core/output';
import { openCaptions, startCaptions } from '../pages/captions';
import { getCurrentSlide } from '../pages/displays';
import { createScreenshotSaver, saveScreenshot, viewports } from '../support';
import { test as captionTest } from '../support/captionRoom';
import { fittingSamples, LONG_NAME } from '../support/fittingSamples';
import { CHORUS_SLIDE_INDEX } from '../support/liveRoom';
import { imageFile, test } from '../support/mediaRoom';

test('follower page', async ({ liveRoom, openPage, server }) => {
  const follower = await openPage('/f', { viewport: viewports.phone });
  await saveScreenshot(follower, 'follower/code-entry');
  await follower.goto('/f/222222');
  await follower.getByText('We can’t find that code').waitFor();
  await saveScreenshot(follower, 'follower/unknown-code');

  await follower.goto(liveRoom.followUrl);
  await follower.getByText('You’re in the right place').waitFor();
  await saveScreenshot(follower, 'follower/idle');
  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await getCurrentSlide(follower).waitFor();
  await saveScreenshot(follower, 'follower/live');

  await follower.setViewportSize(viewports.smallPhone);
  await follower.getByRole('button', { name: 'Text size' }).click();
  await follower.getByRole('button', { name: 'Huge' }).click();
  await server.process.kill();
  await follower.getByText('Offline').waitFor();
  await saveScreenshot(follower, 'follower/offline-huge-text');
});

test('follower page with other kinds of slide', async ({ liveRoom, setlist, openPage }) => {
  const { room } = liveRoom;
  await liveRoom.sendRequest('PUT', `/rooms/${room.id}`, { ...room, name: LONG_NAME });
  const follower = await openPage(liveRoom.followUrl, { viewport: viewports.smallPhone });
  const captureScreen = createScreenshotSaver(follower, 'follower/');

  await (await setlist.addTimer({ durationSec: 5400 })).showItem();
  await captureScreen('timer', 'Service starts in');
  await (await setlist.addMedia(imageFile)).showItem();
  await follower.getByAltText('Notices').evaluate((image: HTMLImageElement) => image.decode());
  await saveScreenshot(follower, 'follower/image');
  for (const name of ['twelve-lines', 'long-word', 'arabic'] as const) {
    const text = fittingSamples[name];
    await (await setlist.addText({ title: LONG_NAME, text })).showItem();
    await captureScreen(name, text.slice(0, 8));
  }
  await liveRoom.sendRequest('DELETE', `/rooms/${room.id}`);
  await captureScreen('room-closed', 'This room has closed');
});

test('follower page before the first connection', async ({ liveRoom, openPage }) => {
  const follower = await openPage('about:blank', { viewport: viewports.phone });
  const captureScreen = createScreenshotSaver(follower, 'follower/');
  await follower.route(/socket\.io/, route => route.abort());
  await follower.routeWebSocket(/socket\.io/, () => {});
  await follower.goto(liveRoom.followUrl);
  await captureScreen('connecting', 'Connecting…');

  await follower.routeWebSocket(/socket\.io/, socket => socket.close());
  await follower.reload();
  await captureScreen('unreachable', 'Can’t connect yet');
});

captionTest(
  'captions on a follower and each output',
  async ({ liveRoom, phone, openPage, openDisplay }) => {
    await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
    const pagesByPrefix = {
      'follower/': await openPage(liveRoom.followUrl, { viewport: viewports.phone }),
    };
    for (const role of displayRoles) {
      await liveRoom.saveStyle(role, { showCaptions: true });
      pagesByPrefix[`outputs/${role}-`] = await openDisplay(role);
    }
    await startCaptions(await openCaptions(phone));

    for (const [prefix, page] of Object.entries(pagesByPrefix)) {
      await page
        .getByText(/go forward/)
        .first()
        .waitFor({ timeout: 60_000 });
      await saveScreenshot(page, `${prefix}captions`);
    }
  },
);
