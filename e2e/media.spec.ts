import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { signIn } from './pages/account';
import { getCurrentSlide } from './pages/displays';
import { openItem, openTab, pressForward, showSlide } from './pages/live';
import {
  createMediaSlide,
  monitorAudioOutput,
  openLibrarySegment,
  readVideoPositionSec,
} from './pages/media';
import { getButton } from './pages/planning';
import { demoAccount, expect } from './support';
import { IMAGE_WIDTH, imageFile, test, videoFile } from './support/mediaRoom';
import { waitUntilStored } from './support/storage';

async function addAndShowItem(phone: Page, title: string) {
  await getButton(phone, `Add ${title} to setlist`).click();
  await openTab(phone, 'Live');
  await openItem(phone, title);
  await showSlide(phone, 1);
}

/** Lets the phone's next upload reach the server's disk in part, and then drops its connection. */
async function interruptNextUpload(phone: Page, mediaDirectory: string) {
  await phone.route(
    '**/media?*',
    async route => {
      const { authorization } = route.request().headers();
      const headers = { authorization, 'content-type': 'multipart/form-data; boundary=b' };
      const upload = createHttpRequest(route.request().url(), { method: 'POST', headers });
      upload.write('--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n');
      upload.write(imageFile.buffer.subarray(0, imageFile.buffer.length / 2));
      await expect.poll(() => readdir(mediaDirectory)).toHaveLength(1);
      await once(upload.destroy(), 'error');
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

test.beforeEach(async ({ liveRoom, phone }) => {
  await signIn(phone, demoAccount);
  await expect(phone.getByRole('heading', { name: liveRoom.room.name })).toBeVisible();
});

test('uploads an image and shows it on a display', async ({ phone, openDisplay }) => {
  const display = await openDisplay('main');
  await openLibrarySegment(phone, 'Media');

  await createMediaSlide(phone, imageFile);
  await addAndShowItem(phone, 'Notices');

  await expect(getCurrentSlide(display).locator('img')).toHaveJSProperty(
    'naturalWidth',
    IMAGE_WIDTH,
  );
});

test('uploads a video and plays it on a display', async ({ phone, openDisplay }) => {
  const video = getCurrentSlide(await openDisplay('main')).locator('video');
  await openLibrarySegment(phone, 'Media');

  await createMediaSlide(phone, videoFile);
  await addAndShowItem(phone, 'Youth camp');

  await expect(video).toHaveJSProperty('paused', false);
  await expect.poll(() => readVideoPositionSec(video)).toBeGreaterThan(0.5);
});

test('retries a cut-off upload after a restart of the app', async ({ phone, server }) => {
  await interruptNextUpload(phone, server.mediaDirectory);
  await openLibrarySegment(phone, 'Media');
  await createMediaSlide(phone, imageFile);
  await expect(getButton(phone, /Notices.*Upload failed/)).toBeVisible();
  await expect.poll(() => readdir(server.mediaDirectory)).toEqual([]);

  await waitUntilStored(phone, 'interrupted');
  await phone.reload();
  await openLibrarySegment(phone, 'Media');
  await getButton(phone, 'Retry').click();

  await expect(getButton(phone, /Notices.*Image/)).toBeVisible();
  expect(await readdir(server.mediaDirectory)).toHaveLength(1);
});

test('deleting an image removes its file', async ({ phone, setlist, server }) => {
  await setlist.addMedia(imageFile);
  await openLibrarySegment(phone, 'Media');

  await getButton(phone, /Notices.*Image/).click();
  await getButton(phone, 'Delete').click();
  await phone.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => readdir(server.mediaDirectory)).toEqual([]);
});

test('pauses a timer at the same time on the phone and the display', async ({
  phone,
  openDisplay,
}) => {
  const slide = getCurrentSlide(await openDisplay('main'));
  await openLibrarySegment(phone, 'Timers');
  await getButton(phone, 'New timer').click();
  await phone.getByRole('textbox', { name: 'Label' }).fill('Doors open');
  await getButton(phone, 'Save').click();
  await addAndShowItem(phone, 'Doors open');
  await expect(slide).toContainText(/4:\d\d/);

  await getButton(phone, 'Pause').click();

  await expect(getButton(phone, 'Resume')).toBeVisible();
  await expect(slide).toContainText(await phone.getByText(/^4:\d\d$/).innerText());
});

test('auto-advances with the phone closed and across a server restart', async ({
  phone,
  setlist,
  server,
  openDisplay,
}) => {
  const slide = getCurrentSlide(await openDisplay('main'));
  const notices = await setlist.addMedia(imageFile, { autoAdvanceSec: 10 });
  await setlist.addText({ text: 'Coffee after the service' });
  await notices.showItem();
  await phone.getByRole('switch', { name: 'Auto off' }).click();
  await expect(phone.getByRole('switch', { name: /Auto \d+:\d\d/ })).toBeVisible();

  await phone.close();
  await server.process.kill();
  await expect(slide.locator('img')).toBeVisible();
  await server.restart();

  await expect(slide).toContainText('Coffee after the service', { timeout: 40_000 });
});

test('a manual move cancels the pending advance', async ({ phone, setlist }) => {
  const notices = await setlist.addText({ text: 'Welcome', autoAdvanceSec: 600 });
  await setlist.addText({ text: 'Call to worship' });
  await notices.showItem();
  await phone.getByRole('switch', { name: 'Auto off' }).click();
  await expect(phone.getByRole('switch', { name: /Auto \d+:\d\d/ })).toBeVisible();

  await pressForward(phone);

  await expect(phone.getByRole('switch', { name: 'Auto on' })).toBeVisible();
});

test('the pad sounds on one device at a time', async ({ phone, openPhone }) => {
  const secondPhone = await openPhone();
  await signIn(secondPhone, demoAccount);
  const readFirstLevel = await monitorAudioOutput(phone);
  const readSecondLevel = await monitorAudioOutput(secondPhone);
  await showSlide(phone, 1);
  await getButton(phone, 'Pad').click();
  await phone.getByRole('switch', { name: 'Play pad' }).click();
  await expect.poll(readFirstLevel).toBeGreaterThan(0.02);
  expect(await readSecondLevel()).toBe(0);

  await getButton(secondPhone, 'Pad · D').click();
  await getButton(secondPhone, 'Play on this device').click();

  await expect.poll(readSecondLevel).toBeGreaterThan(0.02);
  await expect.poll(readFirstLevel).toBe(0);
});
