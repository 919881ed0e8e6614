import type { PickedDocument } from '../platform';
import { checkFileSize, detectFileFormat, isSongCandidate } from './fileFormat';
import { ImportError, toImportError } from './importError';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_EXPANDED_BYTES, MAX_UNDECLARED_BYTES } from './limits';
import { listPlaylistPaths, PLAYLIST_INDEX_NAME } from './proPresenter/playlistIndex';
import { inflateZipEntry, readZipEntries, type ZipEntry } from './zipEntries';

/** Running totals that an archive shares with the archives inside it. */
export interface ExpansionTotals {
  byteCount: number;
  entryCount: number;
  /** Bytes inflated beyond the entries' declared sizes. */
  undeclaredByteCount: number;
}

// Word, PowerPoint, OpenDocument and Pages files are ZIP archives too.
const OFFICE_ENTRY = /^(?:\[Content_Types\]\.xml|mimetype|Index\/Document\.iwa)$/;
const MAX_PLAYLIST_INDEX_BYTES = 256 * 1024;
const MAX_DEFLATE_OVERHEAD_BYTES = 1024;

function listEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (const entry of readZipEntries(bytes)) {
    if (entries.push(entry) > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError('expansion_limit', `entry count exceeds ${MAX_ARCHIVE_ENTRY_COUNT}`);
    }
  }
  return entries;
}

/** Checks the declared sizes before anything is inflated. */
function reserveExpansion(entries: ZipEntry[], totals: ExpansionTotals): void {
  for (const { name, compressedBytes, originalSize } of entries) {
    if (compressedBytes.length > originalSize * 1.1 + MAX_DEFLATE_OVERHEAD_BYTES) {
      throw new ImportError(
        'malformed_file',
        `"${name}" declares ${originalSize} of ${compressedBytes.length} bytes`,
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

/** Stops at the first chunk that exceeds the declared size or shows that the file is too large. */
function readEntry(entry: ZipEntry, totals: ExpansionTotals): Uint8Array {
  if (totals.undeclaredByteCount > MAX_UNDECLARED_BYTES) {
    throw new ImportError(
      'expansion_limit',
      `entries exceed their declared sizes by ${totals.undeclaredByteCount} bytes`,
    );
  }
  const sizeMessage = `size of "${entry.name}" is not the declared ${entry.originalSize} bytes`;
  const content = new Uint8Array(entry.originalSize);
  let byteCount = 0;
  try {
    inflateZipEntry(entry, chunk => {
      const excessByteCount = byteCount + chunk.length - content.length;
      if (excessByteCount > 0) {
        totals.undeclaredByteCount += excessByteCount;
        throw new ImportError('malformed_file', sizeMessage);
      }
      if (byteCount === 0 && chunk.length > 0) {
        checkFileSize(detectFileFormat(chunk), entry.originalSize);
      }
      content.set(chunk, byteCount);
      byteCount += chunk.length;
    });
  } catch (error) {
    throw toImportError(error, 'malformed_file');
  }
  if (byteCount < content.length) {
    throw new ImportError('malformed_file', sizeMessage);
  }
  return content;
}

function getBaseName(path: string): string {
  return (path.split(/[/\\]/).at(-1) ?? '').normalize('NFC');
}

/** Returns the file names of a ProPresenter playlist in service order, or none for other archives. */
function listPlaylistNames(entries: ZipEntry[], totals: ExpansionTotals): string[] {
  const indexEntry = entries.find(
    entry => entry.name === PLAYLIST_INDEX_NAME && entry.originalSize <= MAX_PLAYLIST_INDEX_BYTES,
  );
  if (!indexEntry) {
    return [];
  }
  reserveExpansion([indexEntry], totals);
  try {
    return listPlaylistPaths(readEntry(indexEntry, totals)).map(getBaseName);
  } catch {
    // The songs are complete without the index, so a damaged one only loses their order.
    return [];
  }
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

  const playlistNames = listPlaylistNames(allEntries, totals);
  return entries
    .map(entry => ({
      name: getBaseName(entry.name),
      sizeBytes: entry.originalSize,
      readBytes: async () => readEntry(entry, totals),
    }))
    .sort(
      (first, second) => playlistNames.indexOf(first.name) - playlistNames.indexOf(second.name),
    );
}
