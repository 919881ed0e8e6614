import { signIn } from '../pages/account';
import { openTab } from '../pages/live';
import { chooseFile, openLibrarySegment } from '../pages/media';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import { demoAccount, saveScreenshot, viewports } from '../support';
import { imageFile, test, videoFile } from '../support/mediaRoom';

const notice = {
  title: 'Harvest lunch and all-age craft afternoon in the hall',
  text: 'Harvest lunch\nNext Sunday at 12:30',
  autoAdvanceSec: 8,
};

for (const device of ['phone', 'smallPhone', 'tabletLandscape'] as const) {
  test(`Media, timers and pads on a ${device}`, async ({
    liveRoom,
    setlist,
    openPhone,
    openPage,
  }) => {
    const viewport = viewports[device];
    const phone = await openPhone({ viewport });
    const saveState = (name: string) =>
      saveScreenshot(phone, `phone/media-${name}-${viewport.width}`);
    await signIn(phone, demoAccount);

    await openLibrarySegment(phone, 'Timers');
    await saveState('timers-empty');
    await getButton(phone, 'New timer').click();
    await saveState('timer-editor');
    await phone.getByRole('tab', { name: 'To a time' }).click();
    await getButton(phone, 'Save').click();
    await saveState('timer-editor-error');
    await phone.getByRole('textbox', { name: 'Label' }).fill('Doors open');
    await getButton(phone, 'Save').click();
    const timer = await setlist.addTimer();
    await getButton(phone, /^Service starts in/).waitFor();
    await saveState('timers');

    await openLibrarySegment(phone, 'Media');
    await saveState('library-empty');
    await getButton(phone, 'Image or video').click();
    await chooseFile(phone, { ...imageFile, mimeType: 'image/svg+xml' });
    await phone.getByRole('alert').waitFor();
    await saveState('editor-error');
    await chooseFile(phone, { ...imageFile, name: 'Baptism photos.png' });
    await getButton(phone, 'Replace').waitFor();
    await saveState('editor');
    await phone.route('**/media?*', route => route.abort());
    await getButton(phone, 'Save').click();
    const video = await setlist.addMedia(videoFile, { autoAdvanceSec: 600 });
    await setlist.addText(notice);
    await setlist.addMedia(imageFile);
    await getButton(phone, /^Notices/)
      .locator('img')
      .waitFor({ state: 'attached' });
    await saveState('library');

    await openTab(phone, 'Live');
    await timer.showItem();
    await getButton(phone, 'Pause').waitFor();
    await saveState('live-timer');
    await openPage((await liveRoom.createDisplayLink('main', 'Sanctuary')).url);
    await liveRoom.sendCommand({ autoAdvance: true });
    await video.showItem();
    await phone.getByText('The video has no sound').waitFor();
    await saveState('live-video');
    await liveRoom.showSlide(0, 0);
    await getButton(phone, 'Pad').click();
    await phone.getByRole('switch', { name: 'Play pad' }).click();
    await saveState('pad');
  });
}

test('Media, timers and pads in the control panel', async ({ liveRoom, setlist, openPage }) => {
  const image = await setlist.addMedia(imageFile, { autoAdvanceSec: 10 });
  const video = await setlist.addMedia(videoFile);
  const timer = await setlist.addTimer();
  await setlist.addTimer({ label: 'Sermon', mode: 'up', durationSec: 1500 });
  await setlist.addText(notice);
  await liveRoom.createDisplayLink('main', 'Sanctuary');
  await video.showItem();
  const panel = await openPanel(openPage, demoAccount);
  await getButton(panel, /sound/i).waitFor();
  await saveScreenshot(panel, 'panel/media-live-video');
  await timer.showItem();
  await getButton(panel, 'Pause').waitFor();
  await getButton(panel, 'Pad').click();
  await saveScreenshot(panel, 'panel/media-live-timer-and-pad');

  for (const [name, path] of Object.entries({
    library: 'media',
    'editor-empty': 'media/new',
    editor: `media/${image.refId}`,
    timers: 'timers',
    'timer-editor': `timers/${timer.refId}`,
  })) {
    await panel.goto(`/app/library/${path}`, { waitUntil: 'networkidle' });
    await panel.getByRole('heading', { level: 1 }).waitFor();
    await saveScreenshot(panel, `panel/media-${name}`);
  }
});
