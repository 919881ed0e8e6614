import { openPanel } from '../pages/panel';
import { getButton, getLyricsInput } from '../pages/planning';
import { seedLibrary } from '../pages/planningRecords';
import { createScreenshotSaver, demoAccount, test } from '../support';

test('panel planning pages', async ({ server, openPage }) => {
  await seedLibrary(server.url, ['Blessed Assurance', 'It Is Well', 'Psalm 23', 'Service starts']);
  const panel = await openPanel(openPage, demoAccount);
  const captureScreen = createScreenshotSaver(panel, 'panel/');

  await panel.keyboard.press('ArrowRight');
  await captureScreen('setlist', 'slide 1 of 9');
  await panel.keyboard.type('/bless');
  await captureScreen('find-song', '3 results');
  await panel.keyboard.press('Escape');
  await getButton(panel, 'Options for It Is Well').click();
  await captureScreen('setlist-options', 'Key this week');
  await panel.keyboard.press('Escape');
  await getButton(panel, 'Add item').click();
  await panel.getByRole('checkbox', { name: 'Be Thou My Vision' }).click();
  await captureScreen('setlist-add-items', 'Add 1 item');
  await panel.keyboard.press('Escape');
  await panel.getByRole('link', { name: 'Playlists' }).click();
  await captureScreen('playlists', 'Communion');
  await getButton(panel, /^Communion/).click();
  await captureScreen('playlist', 'Be Thou My Vision');
  await panel.getByRole('link', { name: 'Library' }).click();
  await captureScreen('library', 'John Newton');
  await getButton(panel, /^Blessed Assurance/).click();
  await getLyricsInput(panel, 'Verse 1').click();
  await captureScreen('song-editor', 'Preview');
  await panel.setViewportSize({ width: 768, height: 860 });
  await captureScreen('song-editor-narrow', 'Preview');
  await panel.goto('/app/library/text/new');
  await getButton(panel, 'Save').click();
  await captureScreen('text-slide-errors', 'Give it a title.');
  await panel.goto('/app/library/songs/deleted');
  await captureScreen('song-missing', 'Back to Library');
});
