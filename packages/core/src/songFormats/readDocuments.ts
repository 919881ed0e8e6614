import type { PickedDocument } from '../platform';
import { openArchive, type ExpansionTotals } from './archive';
import { checkFileSize, detectFileFormat } from './fileFormat';
import { ImportError, toImportError } from './importError';
import { MAX_ARCHIVE_DEPTH } from './limits';
import type { ImportedSong } from './normalizeSong';
import { parseSongFile, parseSongText } from './parseSongFile';

/** Returns a PDF's text in reading order. Throws ImportError. */
export type PdfTextExtractor = (bytes: Uint8Array) => Promise<string>;

export interface FileResult {
  fileName: string;
  /** Empty when `error` is set. */
  songs: ImportedSong[];
  error: ImportError | null;
  /** The number of files still to read. It grows when an archive is opened. */
  remainingCount: number;
}

interface QueuedDocument {
  source: PickedDocument;
  archiveDepth: number;
  totals: ExpansionTotals;
}

async function readBytes(source: PickedDocument): Promise<Uint8Array> {
  // The format is not known yet, so the highest limit applies.
  checkFileSize('zip', source.sizeBytes ?? 0);
  try {
    return await source.readBytes();
  } catch (error) {
    throw toImportError(error, 'unreadable_file');
  }
}

function expandArchive(bytes: Uint8Array, archive: QueuedDocument): QueuedDocument[] {
  const archiveDepth = archive.archiveDepth + 1;
  if (archiveDepth > MAX_ARCHIVE_DEPTH) {
    throw new ImportError('expansion_limit', `archive depth exceeds ${MAX_ARCHIVE_DEPTH}`);
  }
  const { totals } = archive;
  return openArchive(bytes, totals).map(source => ({ source, archiveDepth, totals }));
}

async function parseDocument(
  bytes: Uint8Array,
  fileName: string,
  extractPdfText: PdfTextExtractor,
): Promise<ImportedSong[]> {
  if (detectFileFormat(bytes) !== 'pdf') {
    return parseSongFile(bytes, fileName);
  }
  checkFileSize('pdf', bytes.length);
  return parseSongText(await extractPdfText(bytes), fileName);
}

/** Yields one result per file, including each file inside an archive. It never throws. */
export async function* readDocuments(
  sources: PickedDocument[],
  extractPdfText: PdfTextExtractor,
): AsyncGenerator<FileResult> {
  const stack: QueuedDocument[] = sources
    .map(source => ({
      source,
      archiveDepth: 0,
      totals: { byteCount: 0, entryCount: 0, undeclaredByteCount: 0 },
    }))
    .reverse();

  for (let queued = stack.pop(); queued; queued = stack.pop()) {
    const result = { fileName: queued.source.name, remainingCount: stack.length };
    try {
      const bytes = await readBytes(queued.source);
      if (detectFileFormat(bytes) === 'zip') {
        stack.push(...expandArchive(bytes, queued).reverse());
      } else {
        const songs = await parseDocument(bytes, result.fileName, extractPdfText);
        yield { ...result, songs, error: null };
      }
    } catch (error) {
      yield { ...result, songs: [], error: toImportError(error, 'malformed_file') };
    }
  }
}
