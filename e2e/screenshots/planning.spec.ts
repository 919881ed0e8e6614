import type { Page } from '@playwright/test';
import { signIn } from '../pages/account';
import { openItem, openTab, showSlide, startAsGuest } from '../pages/live';
import { getButton, getLyricsInput } from '../pages/planning';
import { seedLibrary } from '../pages/planningRecords';
import { createHymn, demoAccount, saveScreenshot, test, viewports } from '../support';

const setlistTitles = [
  'Service starts',
  'Blessed Assurance',
  'It Is Well',
  'Psalm 23',
  'Amazing Grace',
];
const longTitle = 'O for a Thousand Tongues to Sing My Great Redeemer’s Praise';

/** Waits until the button `buttonName` has stopped moving, then saves the screenshot. */
async function captureScreen(phone: Page, name: string, buttonName: string | RegExp) {
  await getButton(phone, buttonName).last().click({ trial: true });
  await saveScreenshot(phone, `phone/${name}`);
}

async function captureSheet(phone: Page, name: string) {
  await captureScreen(phone, name, 'Close');
  await getButton(phone.getByRole('dialog'), 'Close').click();
}

test('setlist', async ({ server, phone }) => {
  await seedLibrary(server.url, setlistTitles);
  await signIn(phone, demoAccount);
  await openItem(phone, 'Blessed Assurance');
  await showSlide(phone, 3);
  await getButton(phone, 'Find a song').click();
  await captureScreen(phone, 'find-song-empty', 'Go back');
  await phone.getByRole('searchbox').fill('grace');
  await captureScreen(phone, 'find-song', /^Amazing Grace/);
  await getButton(phone, 'Go back').click();

  await openTab(phone, 'Setlist');
  await captureScreen(phone, 'setlist', /^It Is Well/);
  await getButton(phone, /^It Is Well/).click();
  await captureScreen(phone, 'setlist-song-options', 'Close');
  await getButton(phone, /^Key this week/).click();
  await captureSheet(phone, 'setlist-key');
  await getButton(phone, /^Psalm 23/).click();
  await captureSheet(phone, 'setlist-text-options');
  await getButton(phone, 'Load playlist').click();
  await captureSheet(phone, 'setlist-load-playlist');
  await getButton(phone, 'Add item').click();
  await phone.getByRole('checkbox', { name: 'Come, Thou Fount' }).click();
  await phone.getByRole('checkbox', { name: 'Be Thou My Vision' }).click();
  await captureScreen(phone, 'setlist-add-items', 'Add 2 items');
  await getButton(phone, 'Go back').click();
  await getButton(phone, /^Psalm 23/).click();
  await getButton(phone, 'Edit').click();
  await captureScreen(phone, 'text-slide-editor', 'Save');
});

test('library and song editor', async ({ server, phone }) => {
  const { createRecord } = await seedLibrary(server.url, ['Blessed Assurance']);
  await createRecord('/songs', {
    ...createHymn('It Is Well'),
    title: longTitle,
    author: 'Charles Wesley',
  });
  await signIn(phone, demoAccount);
  await showSlide(phone, 3);
  await openTab(phone, 'Library');
  await captureScreen(phone, 'library', /^Amazing Grace/);
  await phone.getByRole('searchbox').fill('bless');
  await captureScreen(phone, 'library-search', /^Come, Thou Fount/);
  await getButton(phone, /^Blessed Assurance/).click();
  await captureScreen(phone, 'song-editor', 'Save');
  await captureScreen(phone, 'song-editor-arrangement', 'More options');
  await getButton(phone, /^Arrangement: /).click();
  await captureSheet(phone, 'song-editor-arrangements');
  await getButton(phone, 'More options').click();
  await getButton(phone, 'Delete').click();
  await captureScreen(phone, 'song-editor-delete', 'Cancel');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Go back').click();
  await phone.getByRole('tab', { name: 'Playlists' }).click();
  await captureScreen(phone, 'playlists', /^Communion/);
  await getButton(phone, /^Communion/).click();
  await captureScreen(phone, 'playlist', /^Be Thou My Vision/);
});

test('empty and error states on a small phone', async ({ openPhone }) => {
  const phone = await openPhone({ viewport: viewports.smallPhone });
  await startAsGuest(phone);
  await openTab(phone, 'Setlist');
  await getButton(phone, 'Add from Library').click();
  await captureScreen(phone, 'setlist-add-items-empty', 'Import songs');
  await getButton(phone, 'Go back').click();
  await openTab(phone, 'Library');
  await phone.getByRole('searchbox').fill('zzz');
  await captureScreen(phone, 'library-no-matches', 'New song');
  await getButton(phone, 'New song').click();
  await captureScreen(phone, 'song-editor-new', 'Save');
  await getButton(phone, 'Save').click();
  await captureScreen(phone, 'song-editor-errors', 'Save');
  await getButton(phone, 'Add section').click();
  await captureSheet(phone, 'song-editor-add-section');
  await getLyricsInput(phone, 'Verse 1').fill('Alleluia, alleluia\n'.repeat(7).trim());
  await getButton(phone, 'Options for Verse 1').click();
  await getButton(phone, 'Label, notes and auto-advance').click();
  await captureScreen(phone, 'song-editor-section-options', 'Add section');
});
