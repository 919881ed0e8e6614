import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import decodeQr from 'qr/decode.js';
import { openTab } from './live';

export type RoleName = 'Main' | 'Stage' | 'Stream';

/** Returns a named layer of a display or a follower page, such as "Next slide". */
export function getLayer(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function getCurrentSlide(page: Page): Locator {
  return getLayer(page, 'Current slide');
}

/** Returns the new display's URL, and leaves the phone on the Displays tab. */
export async function createBrowserLink(phone: Page, role: RoleName = 'Main'): Promise<string> {
  await openTab(phone, 'Displays');
  await phone.getByRole('button', { name: 'Browser link' }).click();
  await phone.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await phone.getByRole('button', { name: 'Create link' }).click();
  const url = await phone.getByText('/display#token=').innerText();
  await phone.getByRole('button', { name: 'Done' }).click();
  return url;
}

/** Opens Scan QR on the Displays tab and shows `image`, a PNG, to the camera's stand-in. */
export async function scanPairingCode(phone: Page, image: Buffer): Promise<void> {
  await openTab(phone, 'Displays');
  await phone.getByRole('button', { name: 'Scan QR' }).click();
  await phone
    .getByLabel('Choose an image of a QR code')
    .setInputFiles({ name: 'screen.png', mimeType: 'image/png', buffer: image });
}

/** Decodes the QR code in a screenshot of `page`. */
export async function readQrCode(page: Page): Promise<string> {
  return decodeQr(PNG.sync.read(await page.screenshot()), { timeLimit: 10_000 });
}
