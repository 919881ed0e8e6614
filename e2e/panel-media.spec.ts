import { readdir } from 'node:fs/promises';
import { getCurrentSlide } from './pages/displays';
import { chooseFile, createMediaSlide, monitorAudioOutput } from './pages/media';
import { openPanel } from './pages/panel';
import { getButton } from './pages/planning';
import { demoAccount, expect, findAccessibilityViolations } from './support';
import { imageFile, test, videoFile } from './support/mediaRoom';

test.beforeEach(({ liveRoom }) => liveRoom.showSlide(0, 0));

test('replaces the file of a live slide', async ({ setlist, openPage, openDisplay }) => {
  const display = await openDisplay('main');
  const { refId, showItem } = await setlist.addMedia(imageFile);
  await showItem();
  const panel = await openPanel(openPage, demoAccount, `/app/library/media/${refId}`);

  await chooseFile(panel, videoFile);
  await getButton(panel, 'Save').click();

  await expect(getCurrentSlide(display).locator('video')).toHaveJSProperty('paused', false);
});

test('explains why a web page named like an image is refused', async ({ openPage, server }) => {
  const panel = await openPanel(openPage, demoAccount, '/app/library/media');

  await createMediaSlide(panel, { ...imageFile, buffer: Buffer.from('<!DOCTYPE html><p>Notices') });

  await panel.getByRole('link', { name: 'Upload failed' }).click();
  await expect(panel.getByRole('alert')).toContainText('Screens can’t show that file');
  expect(await readdir(server.mediaDirectory)).toEqual([]);
});

test('resets a live timer', async ({ setlist, openPage, openDisplay }) => {
  const slide = getCurrentSlide(await openDisplay('main'));
  const panel = await openPanel(openPage, demoAccount);
  await (await setlist.addTimer()).showItem();
  await expect(slide).toContainText(/4:\d\d/);

  await getButton(panel, 'Reset').click();

  await expect(slide).toContainText('5:00');
});

test('plays the pad in the key of the live song', async ({ liveRoom, openPage }) => {
  const panel = await openPanel(openPage, demoAccount);
  const readLevel = await monitorAudioOutput(panel);
  await getButton(panel, 'Pad').click();
  await panel.getByRole('switch', { name: 'Play pad' }).click();

  await liveRoom.showSlide(1, 0);

  await expect(panel.getByText('Playing in G on this device')).toBeVisible();
  await expect.poll(readLevel).toBeGreaterThan(0.02);
});

test('the media and timer pages have no accessibility violation', async ({ setlist, openPage }) => {
  const { refId } = await setlist.addMedia(videoFile);
  await setlist.addTimer();
  const panel = await openPanel(openPage, demoAccount);

  for (const path of ['media', 'media/new', `media/${refId}`, 'timers', 'timers/new']) {
    await panel.goto(`/app/library/${path}`);
    await panel.getByRole('heading', { level: 1 }).waitFor();

    expect(await findAccessibilityViolations(panel), path).toEqual([]);
  }
});
