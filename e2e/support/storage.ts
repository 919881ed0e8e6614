import { expect, type Page } from '@playwright/test';

/** Waits until `text` is in the device's storage, which is written asynchronously. */
export async function waitUntilStored(phone: Page, text: string): Promise<void> {
  const readStorage = async () =>
    JSON.stringify(await phone.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain(text);
}
