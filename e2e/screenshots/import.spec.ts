import type { Page } from '@playwright/test';
import {
  chooseFiles,
  createFile,
  dragPaths,
  getPreviewSlides,
  openImportScreen,
  songFiles,
  textBlocks,
  writeFiles,
} from '../pages/import';
import { startAsGuest } from '../pages/live';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import { demoAccount, saveScreenshot, seedRoom, test, viewports } from '../support';

const batch = [
  songFiles.empty,
  songFiles.text,
  songFiles.proPresenter,
  createFile('assurance copy.pro', songFiles.proPresenter.buffer),
  createFile('O for a Thousand Tongues to Sing My Great Redeemer’s Praise.txt', textBlocks[0]!),
];

async function captureImport(page: Page, prefix: string) {
  await getButton(page, 'Choose files').waitFor();
  await saveScreenshot(page, `${prefix}-choose`);

  await chooseFiles(page, songFiles.empty);
  await getButton(page, 'Choose another file').waitFor();
  await saveScreenshot(page, `${prefix}-failure`);

  // An unanswered request holds the screen in its reading state.
  await page.route('**/import/pdf', () => {});
  await chooseFiles(page, ...batch, songFiles.pdf);
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot(page, `${prefix}-reading`);
  await getButton(page, 'Cancel').click();

  await chooseFiles(page, ...batch);
  await page.getByRole('checkbox').first().waitFor();
  await saveScreenshot(page, `${prefix}-review`);

  await getButton(page, 'Preview Blessed Assurance').first().click();
  await getPreviewSlides(page).first().waitFor();
  await saveScreenshot(page, `${prefix}-preview`);

  await page.getByText('Edit', { exact: true }).click();
  await saveScreenshot(page, `${prefix}-edit`);
}

for (const viewport of [viewports.smallPhone, viewports.phone]) {
  test(`phone import at ${viewport.width}`, async ({ openPhone }) => {
    const phone = await openPhone({ viewport });
    await startAsGuest(phone);
    await openImportScreen(phone);
    await captureImport(phone, `phone/import-${viewport.width}`);
  });
}

test('panel import', async ({ openPage, server }, testInfo) => {
  await seedRoom(server.url, [], demoAccount);
  const panel = await openPanel(openPage, demoAccount, '/app/import');
  await captureImport(panel, 'panel/import');
  await dragPaths(panel, await writeFiles(testInfo.outputPath('songs'), [songFiles.text]));
  await saveScreenshot(panel, 'panel/import-drop');
});
