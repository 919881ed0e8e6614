import { readFile } from 'node:fs/promises';
import {
  chooseFiles,
  createFile,
  getPreviewSlides,
  openImportScreen,
  songFiles,
  textBlocks,
} from './pages/import';
import { openTab, startAsGuest } from './pages/live';
import { getButton, getTextbox, saveEditor } from './pages/planning';
import { expect, test } from './support';

test.beforeEach(async ({ phone }) => {
  await startAsGuest(phone);
  await openImportScreen(phone);
});

test('previews a text file as one slide per block', async ({ phone }) => {
  await chooseFiles(phone, songFiles.text);
  await expect(getPreviewSlides(phone)).toHaveCount(textBlocks.length);
  await expect(getPreviewSlides(phone)).toContainText(textBlocks);
});

test('saving a preview adds the song to the library', async ({ phone }) => {
  await chooseFiles(phone, songFiles.text);

  await saveEditor(phone);

  await expect(getButton(phone, 'Add Abide with Me to setlist')).toBeVisible();
});

test('previews a ProPresenter 7 file in the order of its arrangement', async ({ phone }) => {
  await chooseFiles(phone, songFiles.proPresenter);

  await expect(getPreviewSlides(phone)).toHaveText([
    /^Verse 1.*Blessed assurance/,
    /^Verse 1.*Heir of salvation/,
    /^Chorus.*This is my story/,
    /^Chorus.*This is my story/,
  ]);
});

test('reads a two-column PDF column by column, without its chords', async ({ phone }) => {
  // The first PDF on a machine waits for PDFium to be compiled.
  test.slow();
  const response = phone.waitForResponse('**/import/pdf', { timeout: 0 });
  await chooseFiles(phone, songFiles.pdf);
  await response;

  await expect(getPreviewSlides(phone)).toContainText([
    'Amazing grace, how sweet the sound\nThat saved a wretch like me',
    'The Lord has promised good to me\nHis word my hope secures',
    'Through many dangers, toils and snares\nI have already come',
  ]);
});

test('explains that a PDF needs a connection', async ({ phone }) => {
  await phone.context().setOffline(true);

  await chooseFiles(phone, songFiles.pdf);

  await expect(phone.getByRole('heading', { name: 'Could not read file' })).toBeVisible();
  await expect(phone.getByText('PDFs need a connection')).toBeVisible();
});

test('saves pasted lyrics with the title corrected in the preview', async ({ phone }) => {
  await getTextbox(phone, 'Or paste lyrics').fill(textBlocks.join('\n\n'));
  await getButton(phone, 'Preview').click();
  await phone.getByRole('tab', { name: 'Edit' }).click();
  await getTextbox(phone, 'Title').fill('Eventide');

  await saveEditor(phone);

  await expect(getButton(phone, 'Add Eventide to setlist')).toBeVisible();
});

test('stores the readable songs of a batch on the server', async ({ phone, server }) => {
  await chooseFiles(phone, songFiles.empty, songFiles.text, songFiles.proPresenter);

  await getButton(phone, 'Import 2 songs').click();

  await expect
    .poll(() => server.runSql('SELECT title FROM songs ORDER BY title'))
    .toEqual([{ title: 'Abide with Me' }, { title: 'Blessed Assurance' }]);
});

test('recognises every song of its own export as a duplicate', async ({ phone }) => {
  await chooseFiles(phone, songFiles.text, songFiles.proPresenter);
  await getButton(phone, 'Import 2 songs').click();
  await openTab(phone, 'More');
  await getButton(phone, /^Settings/).click();
  const download = phone.waitForEvent('download');
  await getButton(phone, /^Export library/).click();
  const archive = await readFile(await (await download).path());

  await getButton(phone, 'Go back').click();
  await openImportScreen(phone);
  await chooseFiles(phone, createFile('library.zip', archive));

  await expect(
    phone.getByRole('checkbox', { name: 'Already in your library', checked: false }),
  ).toHaveCount(2);
});
