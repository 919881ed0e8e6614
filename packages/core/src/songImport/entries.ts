import type { Song } from '../api';
import { createId } from '../records';
import {
  createLibrarySong,
  type FileResult,
  type ImportErrorCode,
  type SongDefaults,
} from '../songFormats';
import { songSchema } from '../songs';
import { createYielder } from './createYielder';
import { DuplicateIndex } from './duplicates';

export interface SongEntry {
  kind: 'song';
  id: string;
  /** Empty for pasted lyrics. */
  fileName: string;
  song: Song;
  duplicateSource: 'library' | 'batch' | null;
  isSelected: boolean;
}

export interface FailureEntry {
  kind: 'failure';
  id: string;
  fileName: string;
  errorCode: ImportErrorCode;
}

export type ImportEntry = SongEntry | FailureEntry;

export interface ImportProgress {
  readCount: number;
  totalCount: number;
}

interface CollectOptions {
  librarySongs: Song[];
  defaults: SongDefaults;
  onProgress: (progress: ImportProgress) => void;
  isCancelled: () => boolean;
}

function createFailure(fileName: string, errorCode: ImportErrorCode): FailureEntry {
  return { kind: 'failure', id: createId(), fileName, errorCode };
}

/** Returns what needs attention first: failures, likely duplicates, and then the new songs. */
export async function collectEntries(
  results: AsyncIterable<FileResult> | FileResult[],
  { librarySongs, defaults, onProgress, isCancelled }: CollectOptions,
): Promise<ImportEntry[]> {
  const yieldIfDue = createYielder();
  const libraryIndex = new DuplicateIndex();
  for (const song of librarySongs) {
    libraryIndex.addSong(song);
    await yieldIfDue();
  }

  const batchIndex = new DuplicateIndex();
  const failures: FailureEntry[] = [];
  const duplicates: SongEntry[] = [];
  const newSongs: SongEntry[] = [];

  function addEntry(fileName: string, song: Song): void {
    const entry = { kind: 'song', id: song.id, fileName, song } as const;
    // The parsers clean every field, so only an exceeded limit makes a song invalid.
    if (!songSchema.safeParse(song).success) {
      failures.push(createFailure(fileName, 'song_too_large'));
    } else if (libraryIndex.hasDuplicate(song)) {
      duplicates.push({ ...entry, duplicateSource: 'library', isSelected: false });
    } else if (batchIndex.hasDuplicate(song)) {
      duplicates.push({ ...entry, duplicateSource: 'batch', isSelected: false });
    } else {
      newSongs.push({ ...entry, duplicateSource: null, isSelected: true });
      batchIndex.addSong(song);
    }
  }

  let readCount = 0;
  for await (const { fileName, songs, error, remainingCount } of results) {
    if (error) {
      failures.push(createFailure(fileName, error.code));
    }
    for (const song of songs) {
      addEntry(fileName, createLibrarySong(song, defaults));
    }
    readCount += 1;
    await yieldIfDue(() => onProgress({ readCount, totalCount: readCount + remainingCount }));
    if (isCancelled()) {
      break;
    }
  }
  return [...failures, ...duplicates, ...newSongs];
}
