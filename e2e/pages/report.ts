import type { Locator, Page } from '@playwright/test';
import type { Song } from '@versicle/core/api';
import { readFile } from 'node:fs/promises';
import type { SeededRoom } from '../../dev/harness';
import { answerDialog } from './account';

const DAY_MS = 86_400_000;

export function getDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Logs past uses through the API, as a device does after being offline. */
export async function logUses(
  { sendRequest, room }: SeededRoom,
  { id: songId, title, author, copyright, ccliNumber }: Song,
  times: Date[],
): Promise<void> {
  for (const usedAt of times) {
    const use = { songId, title, author, copyright, ccliNumber, usedAt };
    await sendRequest('POST', `/rooms/${room.id}/usage-logs`, use);
  }
}

export function getReportRows(page: Page): Locator {
  return page.getByRole('button', { name: /, \d+ uses?$/ });
}

/** Resolves to the exported file's text. */
export async function exportCsv(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  return readFile(await (await download).path(), 'utf8');
}

export async function submitCcliNumber(page: Page, ccliNumber: string): Promise<void> {
  await page.getByRole('textbox', { name: 'CCLI song number' }).fill(ccliNumber);
  await answerDialog(page, 'Save');
}

/** Switches rehearsal mode from Live Control, and leaves its sheet or popover open. */
export async function toggleRehearsal(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Rehearsal mode' }).click();
  await page.getByRole('dialog').getByRole('switch', { name: 'Rehearsal mode' }).click();
}
