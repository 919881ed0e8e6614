import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { buildProPresenter7 } from '../../packages/core/src/songFormats/testing/songFiles';
import { openTab } from './live';
import { getButton } from './planning';

export function createFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

type SongFile = ReturnType<typeof createFile>;

export const textBlocks = [
  'Abide with me, fast falls the eventide\nThe darkness deepens, Lord with me abide',
  'When other helpers fail and comforts flee\nHelp of the helpless, O abide with me',
  'Change and decay in all around I see\nO Thou who changest not, abide with me',
];

export const songFiles = {
  text: createFile('Abide with Me.txt', textBlocks.join('\n\n')),
  proPresenter: createFile('assurance.pro', buildProPresenter7({ arrangements: [[0, 1, 1]] })),
  pdf: createFile(
    'chart.pdf',
    await readFile(new URL('../fixtures/two-column-chart.pdf', import.meta.url)),
  ),
  empty: createFile('Notices.pro', ''),
};

export async function openImportScreen(phone: Page) {
  await openTab(phone, 'Library');
  await getButton(phone, /^Import/)
    .first()
    .click();
}

export async function chooseFiles(page: Page, ...files: SongFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (files|another file)$/).click();
  await (await fileChooser).setFiles(files);
}

export function getPreviewSlides(page: Page) {
  return page.getByRole('list', { name: 'Slides' }).getByRole('listitem');
}

/** Writes `files` into `directory` and returns their paths. */
export async function writeFiles(directory: string, files: SongFile[]) {
  await mkdir(directory, { recursive: true });
  await Promise.all(files.map(file => writeFile(path.join(directory, file.name), file.buffer)));
  return files.map(file => path.join(directory, file.name));
}

/** Drags files or directories over the panel, as a file manager does. Returns the drop. */
export async function dragPaths(panel: Page, paths: string[]) {
  const session = await panel.context().newCDPSession(panel);
  const event = { x: 400, y: 400, data: { items: [], files: paths, dragOperationsMask: 1 } };
  await session.send('Input.dispatchDragEvent', { ...event, type: 'dragEnter' });
  await expect(panel.getByRole('heading', { name: 'Drop to import' })).toBeVisible();
  await session.send('Input.dispatchDragEvent', { ...event, type: 'dragOver' });
  return () => session.send('Input.dispatchDragEvent', { ...event, type: 'drop' });
}
