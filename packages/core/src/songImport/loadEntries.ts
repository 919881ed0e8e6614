import type { PickedDocument } from '../platform';
import { createId, recordSelectors } from '../records';
import {
  readDocuments,
  type FileResult,
  type ImportedSong,
  type SongDefaults,
} from '../songFormats';
import type { AppThunk } from '../store';
import { collectEntries } from './entries';
import { importActions, selectImportState } from './importSlice';
import { requestPdfText } from './requestPdfText';

function loadResults(
  results: AsyncIterable<FileResult> | FileResult[],
  totalCount: number,
  defaults: SongDefaults,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const id = createId();
    const isCancelled = (): boolean => selectImportState(getState()).reading?.id !== id;
    dispatch(importActions.readingStarted({ id, totalCount }));
    const entries = await collectEntries(results, {
      librarySongs: recordSelectors.songs.selectAll(getState()),
      defaults,
      onProgress: progress => dispatch(importActions.readingProgressed({ id, ...progress })),
      isCancelled,
    });
    if (!isCancelled()) {
      dispatch(importActions.readingFinished(entries));
    }
  };
}

/** Replaces the current entries with the contents of `documents`. It saves nothing. */
export function loadDocuments(
  documents: PickedDocument[],
  defaults: SongDefaults,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) => {
    const results = readDocuments(documents, bytes => requestPdfText(services, bytes));
    return dispatch(loadResults(results, documents.length, defaults));
  };
}

export function loadPastedSongs(
  songs: ImportedSong[],
  defaults: SongDefaults,
): AppThunk<Promise<void>> {
  return loadResults([{ fileName: '', songs, error: null, remainingCount: 0 }], 1, defaults);
}
