import { strToU8, zipSync, type Zippable } from 'fflate';
import type { Song } from '../api';
import { formatOpenLyrics } from '../songFormats';
import { createYielder } from '../songImport/createYielder';
import type { SectionTypeNames } from '../songs';

// 60 characters of four bytes, with a suffix, fit the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 60;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns `title` as a file name, without an extension, that every operating system accepts. */
export function formatBaseName(title: string): string {
  const characters = Array.from(title.replace(/[^\p{L}\p{M}\p{N}'’(),-]+/gu, ' ').trim());
  const baseName = characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return baseName === '' || WINDOWS_DEVICE_NAME.test(baseName) ? `${baseName}_` : baseName;
}

/** Returns a ZIP archive with one OpenLyrics file per song. */
export async function buildLibraryArchive(
  songs: Song[],
  typeNames: SectionTypeNames,
): Promise<Uint8Array> {
  const yieldIfDue = createYielder();
  const files: Zippable = {};
  const countsByName = new Map<string, number>();
  for (const song of songs) {
    const baseName = formatBaseName(song.title);
    const count = (countsByName.get(baseName.toLowerCase()) ?? 0) + 1;
    countsByName.set(baseName.toLowerCase(), count);
    // A base name never contains brackets, so the suffix cannot collide with another title.
    const fileName = count === 1 ? `${baseName}.xml` : `${baseName} [${count}].xml`;
    files[fileName] = strToU8(formatOpenLyrics(song, typeNames));
    await yieldIfDue();
  }
  // Entries are stored, because deflating thousands of files would block the interface.
  return zipSync(files, { level: 0 });
}
