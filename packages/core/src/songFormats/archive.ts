import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import type { PickedDocument } from '../platform';
import { decodeUtf8 } from './decodeText';
import { isSongCandidate } from './fileFormat';
import { ImportError, toImportError } from './importError';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_EXPANDED_BYTES, MAX_SONG_FILE_BYTES } from './limits';
import { listPlaylistPaths, PLAYLIST_INDEX_NAME } from './proPresenter/playlistIndex';

/** Running totals that an archive shares with the archives inside it. */
export interface ExpansionTotals {
  byteCount: number;
  entryCount: number;
}

// Word, PowerPoint, OpenDocument and Pages files are ZIP archives too.
const OFFICE_ENTRY = /^(?:\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;
const MAX_BATCH_ENTRY_COUNT = 250;
const MAX_PLAYLIST_INDEX_BYTES = 256 * 1024;
const MAX_DEFLATE_OVERHEAD_BYTES = 1024;

function unzipEntries(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  // Mac archives store UTF-8 names without setting the flag that says so.
  return unzipSync(bytes, { filter, filenameDecoder: decodeUtf8 });
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(bytes, entry => {
    if (entries.push(entry) > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError('expansion_limit', `entry count exceeds ${MAX_ARCHIVE_ENTRY_COUNT}`);
    }
    return false;
  });
  return entries;
}

/** Checks the declared sizes before anything is inflated. fflate never writes past them. */
function reserveExpansion(entries: UnzipFileInfo[], totals: ExpansionTotals): void {
  for (const { name, size, originalSize } of entries) {
    if (size > originalSize * 1.1 + MAX_DEFLATE_OVERHEAD_BYTES) {
      throw new ImportError(
        'malformed_file',
        `"${name}" declares ${originalSize} of ${size} bytes`,
      );
    }
    totals.byteCount += originalSize;
  }
  totals.entryCount += entries.length;
  if (totals.byteCount > MAX_EXPANDED_BYTES || totals.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ImportError(
      'expansion_limit',
      `archive expands to ${totals.byteCount} bytes in ${totals.entryCount} entries`,
    );
  }
}

/** Each unzipSync call scans the whole directory, so consecutive entries are inflated together. */
function inflateBatch(bytes: Uint8Array, entries: UnzipFileInfo[]): Unzipped {
  const names = new Set<string>();
  let byteCount = 0;
  for (const entry of entries) {
    byteCount += entry.originalSize;
    if (names.size > 0 && byteCount > MAX_SONG_FILE_BYTES) break;
    names.add(entry.name);
  }
  try {
    return unzipEntries(bytes, entry => names.has(entry.name));
  } catch (error) {
    // A corrupt entry must not fail the entries that share its batch.
    if (names.size > 1) return inflateBatch(bytes, entries.slice(0, names.size / 2));
    throw toImportError(error, 'malformed_file');
  }
}

function getBaseName(path: string): string {
  return (path.split(/[/\\]/).at(-1) ?? '').normalize('NFC');
}

function sortInPlaylistOrder(bytes: Uint8Array, entries: UnzipFileInfo[]): void {
  const indexBytes = unzipEntries(
    bytes,
    entry =>
      entry.name === PLAYLIST_INDEX_NAME &&
      Math.max(entry.size, entry.originalSize) <= MAX_PLAYLIST_INDEX_BYTES,
  )[PLAYLIST_INDEX_NAME];
  if (!indexBytes) return;
  const names = listPlaylistPaths(indexBytes).map(getBaseName);
  entries.sort(
    (first, second) =>
      names.indexOf(getBaseName(first.name)) - names.indexOf(getBaseName(second.name)),
  );
}

/** Lists the entries of a ZIP archive that can hold songs. They are inflated when they are read. */
export function openArchive(bytes: Uint8Array, totals: ExpansionTotals): PickedDocument[] {
  const allEntries = listEntries(bytes);
  if (allEntries.some(entry => OFFICE_ENTRY.test(entry.name))) {
    throw new ImportError('office_document', 'archive is an office document');
  }
  const entries = allEntries.filter(entry => isSongCandidate(entry.name));
  if (entries.length === 0) {
    throw new ImportError(
      'archive_without_songs',
      `none of ${allEntries.length} entries is a song`,
    );
  }
  reserveExpansion(entries, totals);
  sortInPlaylistOrder(bytes, entries);

  let batch: Unzipped = {};
  return entries.map((entry, index) => ({
    name: getBaseName(entry.name),
    sizeBytes: entry.originalSize,
    readBytes: async () => {
      if (!Object.hasOwn(batch, entry.name)) {
        batch = inflateBatch(bytes, entries.slice(index, index + MAX_BATCH_ENTRY_COUNT));
      }
      return batch[entry.name] ?? new Uint8Array();
    },
  }));
}
