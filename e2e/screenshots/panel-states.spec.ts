import { submitSignIn } from '../pages/account';
import { createMediaSlide } from '../pages/media';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import {
  createScreenshotSaver,
  demoAccount,
  saveScreenshot,
  seedRoom,
  viewports,
} from '../support';
import { imageFile, test } from '../support/mediaRoom';

test('panel pages with no records', async ({ server, openPage }) => {
  await seedRoom(server.url, [], demoAccount);
  const panel = await openPanel(openPage, demoAccount);
  const captureScreen = createScreenshotSaver(panel, 'panel/empty-');

  for (const [name, path, expectedText] of [
    ['library', 'library', 'Add or import your first song'],
    ['media', 'library/media', 'Add notices, photos and videos'],
    ['timers', 'library/timers', 'Start on time'],
    ['playlists', 'playlists', 'New playlist'],
    ['team', 'team', 'No volunteers yet'],
    ['unsent-changes', 'settings/unsent-changes', 'Unsent changes'],
    ['song-editor', 'library/songs/new', 'Preview'],
  ]) {
    await panel.goto(`/app/${path}`);
    await captureScreen(name, expectedText);
  }
  await getButton(panel, 'Save').click();
  await panel.getByRole('alert').first().waitFor();
  await saveScreenshot(panel, 'panel/song-editor-errors');
});

test('panel sign-in and first sync failures', async ({ server, openPage }) => {
  await seedRoom(server.url, [], demoAccount);
  const panel = await openPage('/', { viewport: viewports.desktop });
  const captureScreen = createScreenshotSaver(panel, 'panel/account-');

  await submitSignIn(panel, { ...demoAccount, password: 'incorrect password' });
  await panel.getByRole('alert').first().waitFor();
  await saveScreenshot(panel, 'panel/account-sign-in-error');

  await panel.goto('/');
  await panel.route('**/changes?*', route => route.abort());
  await submitSignIn(panel, demoAccount);
  await captureScreen('first-sync-error', 'Couldn’t get your library');
  await panel.route('**/changes?*', () => {});
  await getButton(panel, 'Retry').click();
  await captureScreen('first-sync', 'Getting your library');
});

test('panel library failures and confirmations', async ({ liveRoom, openPage }) => {
  await liveRoom.showSlide(0, 0);
  const panel = await openPanel(openPage, demoAccount, '/app/library');
  const captureScreen = createScreenshotSaver(panel, 'panel/');

  await getButton(panel, 'Options for Amazing Grace').click();
  await captureScreen('library-menu', 'Duplicate');
  await panel.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen('library-delete', 'Cancel');
  await getButton(panel, 'Cancel').click();
  await panel.getByRole('searchbox').fill('zzzz');
  await captureScreen('library-no-matches', 'Nothing found');

  await panel.goto('/app/library/media');
  await createMediaSlide(panel, { ...imageFile, buffer: Buffer.from('not an image') });
  await captureScreen('media-upload-failed', 'Upload failed');

  await panel.route(/importChunk.*\.js$/, route => route.abort());
  await panel.goto('/app/import');
  await captureScreen('import-unavailable', 'Import didn’t finish loading');
});

test('panel pages without a connection', async ({ liveRoom, server, openPage }) => {
  await liveRoom.createDisplayLink('main', 'Sanctuary');
  await liveRoom.showSlide(0, 0);
  const panel = await openPanel(openPage, demoAccount);
  const captureScreen = createScreenshotSaver(panel, 'panel/offline-');
  await panel.getByRole('link', { name: 'Displays' }).click();
  await panel.getByText('Sanctuary').waitFor();

  await server.process.kill();
  await captureScreen('displays', 'You’re offline');
  await getButton(panel, /^Share/).click();
  await captureScreen('share', 'No app');
  await getButton(panel, 'Settings').click();
  await getButton(panel, /^Team/).click();
  await captureScreen('team', 'Retry');
  await panel.getByRole('link', { name: 'Live' }).click();
  await getButton(panel, 'Black').click();
  await captureScreen('black', 'waiting to be sent');
});
