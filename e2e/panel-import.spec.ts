import { signIn } from './pages/account';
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

const IMPORT_CHUNK_URL = /importChunk.*\.js$/;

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

test('reads a file when the connection dropped before Import was opened', async ({
  openPage,
  server,
}) => {
  const panel = await openPage('/');
  await panel.waitForLoadState('networkidle');
  await signIn(panel, demoAccount);
  await server.process.kill();

  await panel.getByRole('link', { name: 'Library' }).click();
  await getButton(panel, /^Import/)
    .first()
    .click();
  await chooseFiles(panel, songFiles.text);

  await expect(getPreviewSlides(panel)).toHaveCount(3);
});

test('offers a reload when the import chunk failed to download', async ({ openPage }) => {
  const panel = await openPanel(openPage, demoAccount);
  await panel.route(IMPORT_CHUNK_URL, route => route.abort());
  await panel.goto('/app/import');
  await expect(panel.getByText('Import didn’t finish loading')).toBeVisible();
  await panel.unroute(IMPORT_CHUNK_URL);

  await getButton(panel, 'Reload Versicle').click();

  await expect(getButton(panel, 'Choose files')).toBeVisible();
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
