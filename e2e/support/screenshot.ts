import type { Page } from '@playwright/test';
import { resolveProjectPath } from '../../dev/harness';

/** Writes `screenshots/<name>.png`, where `name` is like "phone/library-empty". */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({
    path: resolveProjectPath(`screenshots/${name}.png`),
    animations: 'disabled',
  });
}

/** Returns a function that saves a screenshot of `page` once `expectedText` is visible. */
export function createScreenshotSaver(page: Page, namePrefix: string) {
  return async (name: string, expectedText: string | RegExp): Promise<void> => {
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    await saveScreenshot(page, namePrefix + name);
  };
}
