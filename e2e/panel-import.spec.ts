import {
  chooseFiles,
  createFile,
  dragPaths,
  getPreviewSlides,
  songFiles,
  writeFiles,
} from './pages/import';
import { openPanel } from './pages/panel';
import { getButton } from './pages/planning';
import { demoAccount, expect, findAccessibilityViolations, seedRoom, test } from './support';

test.beforeEach(({ server }) => seedRoom(server.url, [], demoAccount));

test('imports several files dropped on Live Control', async ({ openPage }, testInfo) => {
  const panel = await openPanel(openPage, demoAccount);
  const paths = await writeFiles(testInfo.outputPath('songs'), [
    songFiles.text,
    songFiles.proPresenter,
  ]);

  const dropFiles = await dragPaths(panel, paths);
  await dropFiles();
  await getButton(panel, 'Import 2 songs').click();

  await expect(getButton(panel, 'Add Abide with Me to setlist')).toBeVisible();
  await expect(getButton(panel, 'Add Blessed Assurance to setlist')).toBeVisible();
});

test('reads a dropped directory at every depth and skips its media', async ({
  openPage,
}, testInfo) => {
  const panel = await openPanel(openPage, demoAccount);
  await writeFiles(testInfo.outputPath('library'), [songFiles.text, createFile('sky.jpg', '')]);
  await writeFiles(testInfo.outputPath('library/hymns'), [songFiles.proPresenter]);

  const dropDirectory = await dragPaths(panel, [testInfo.outputPath('library')]);
  await dropDirectory();

  await expect(panel.getByRole('main').getByRole('status')).toHaveText('2 songs found');
});

test('has no accessibility violation at any step', async ({ openPage }) => {
  const panel = await openPanel(openPage, demoAccount, '/app/import');
  await expect(getButton(panel, 'Choose files')).toBeVisible();
  expect(await findAccessibilityViolations(panel)).toEqual([]);

  await chooseFiles(panel, songFiles.empty, songFiles.proPresenter);
  await expect(getButton(panel, 'Import 1 song')).toBeVisible();
  expect(await findAccessibilityViolations(panel)).toEqual([]);

  await getButton(panel, 'Preview Blessed Assurance').click();
  await expect(getPreviewSlides(panel)).toHaveCount(4);
  expect(await findAccessibilityViolations(panel)).toEqual([]);
});
