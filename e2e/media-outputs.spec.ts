import { signIn } from './pages/account';
import { getCurrentSlide, getLayer } from './pages/displays';
import { readVideoPositionSec } from './pages/media';
import { demoAccount, expect } from './support';
import { CHORUS_LINE, CHORUS_SLIDE_INDEX, VERSE_LINE } from './support/liveRoom';
import { IMAGE_WIDTH, imageFile, test, videoFile } from './support/mediaRoom';

test('a display preloads the next item’s media', async ({ liveRoom, setlist, openDisplay }) => {
  await setlist.addMedia(imageFile);
  const display = await openDisplay('main');
  const mediaResponse = display.waitForResponse(
    response => response.url().includes('/media/') && response.request().resourceType() === 'image',
  );

  await liveRoom.showSlide(1, 0);

  expect((await mediaResponse).status()).toBe(200);
});

test('a display fades from the lyrics to a video', async ({ liveRoom, setlist, openDisplay }) => {
  await liveRoom.showSlide(0, 0);
  const display = await openDisplay('main');

  await (await setlist.addMedia(videoFile)).showItem();

  await expect(display.getByText(VERSE_LINE)).toBeHidden();
  await expect(getCurrentSlide(display)).toHaveCSS('opacity', '1');
});

test('a display that joins late starts the video part-way through', async ({
  setlist,
  openDisplay,
}) => {
  const firstVideo = getCurrentSlide(await openDisplay('main')).locator('video');
  await (await setlist.addMedia(videoFile)).showItem();
  await expect.poll(() => readVideoPositionSec(firstVideo)).toBeGreaterThan(3);

  const lateVideo = getCurrentSlide(await openDisplay('main')).locator('video');

  await expect
    .poll(() =>
      lateVideo.evaluate(({ played }: HTMLVideoElement) => played.length && played.start(0)),
    )
    .toBeGreaterThan(2);
});

test('only the chosen display plays sound', async ({
  liveRoom,
  setlist,
  openDisplay,
  openPage,
}) => {
  const otherDisplay = await openDisplay('main');
  const link = await liveRoom.createDisplayLink('main', 'Hall');
  const chosenDisplay = await openPage(link.url);
  await liveRoom.sendCommand({ soundDisplayId: link.display.id });
  await Promise.all([otherDisplay, chosenDisplay].map(display => display.keyboard.press('a')));

  await (await setlist.addMedia(videoFile)).showItem();

  await expect(getCurrentSlide(chosenDisplay).locator('video')).toHaveJSProperty('muted', false);
  await expect(getCurrentSlide(otherDisplay).locator('video')).toHaveJSProperty('paused', false);
  await expect(getCurrentSlide(otherDisplay).locator('video')).toHaveJSProperty('muted', true);
});

test('the operator is warned while a browser blocks sound', async ({
  liveRoom,
  setlist,
  phone,
  openPage,
}) => {
  await signIn(phone, demoAccount);
  // Querying a page counts as a user gesture, so the display is left untouched until the warning.
  const display = await openPage((await liveRoom.createDisplayLink('main', 'Hall')).url);
  const warning = phone.getByText('The browser on Hall blocked it');

  await (await setlist.addMedia(videoFile)).showItem();

  await expect(warning).toBeVisible();
  await expect(getCurrentSlide(display).locator('video')).toHaveJSProperty('paused', false);
  await display.keyboard.press('a');
  await expect(warning).toBeHidden();
});

test('a follower sees an image, and the idle state for a video', async ({
  liveRoom,
  setlist,
  openPage,
}) => {
  const follower = await openPage(liveRoom.followUrl);

  await (await setlist.addMedia(imageFile)).showItem();
  await expect(follower.locator('img[src*="/media/"]')).toHaveJSProperty(
    'naturalWidth',
    IMAGE_WIDTH,
  );

  await (await setlist.addMedia(videoFile)).showItem();
  await expect(follower.getByText('You’re in the right place')).toBeVisible();
});

test('a background video does not restart between slides', async ({
  liveRoom,
  setlist,
  openDisplay,
}) => {
  await liveRoom.saveStyle('main', { bg: `media:${(await setlist.addMedia(videoFile)).refId}` });
  await liveRoom.showSlide(1, 0);
  const display = await openDisplay('main');
  const video = getLayer(display, 'Background').locator('video');
  await expect.poll(() => readVideoPositionSec(video)).toBeGreaterThan(3);

  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);

  await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
  expect(await readVideoPositionSec(video)).toBeGreaterThan(3);
});

test('the stage shows a timer’s overtime while a song is live', async ({
  liveRoom,
  setlist,
  openDisplay,
}) => {
  const stage = await openDisplay('stage');
  await (await setlist.addTimer({ durationSec: 1 })).showItem();

  await liveRoom.showSlide(0, 0);

  await expect(getCurrentSlide(stage)).toContainText(VERSE_LINE);
  await expect(getLayer(stage, 'Song and time')).toContainText(/\+0:\d\d/);
});

test('a display with a wrong clock shows the right time remaining', async ({
  setlist,
  openDisplay,
}) => {
  const display = await openDisplay('main');
  await display.clock.setSystemTime(Date.now() + 3 * 3600_000);
  await display.reload();

  await (await setlist.addTimer({ durationSec: 300 })).showItem();

  await expect(getCurrentSlide(display)).toContainText(/4:\d\d/);
});

test('a run of announcements loops', async ({ liveRoom, setlist, openDisplay }) => {
  const slide = getCurrentSlide(await openDisplay('main'));
  await setlist.addText({ text: 'Harvest lunch', autoAdvanceSec: 600 }, { loop: true });
  const lastOfRun = await setlist.addText(
    { text: 'Choir practice', autoAdvanceSec: 1 },
    { loop: true },
  );
  await setlist.addText({ text: 'Call to worship' });
  await lastOfRun.showItem();

  await liveRoom.sendCommand({ autoAdvance: true });

  await expect(slide).toContainText('Harvest lunch');
});
