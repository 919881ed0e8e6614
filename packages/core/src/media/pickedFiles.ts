import { millisecondsInDay } from 'date-fns/constants';
import type { LocalMediaFile } from '../platform';
import { defineLocalTable, type AppThunk, type RootState } from '../store';
import { deleteLocalFile, uploadsTable } from './uploads';

interface PickedFileEntry {
  file: LocalMediaFile;
  pickedAtMs: number;
}

/** The files that editors hold, by storageKey. An entry remains if the app is killed. */
const pickedFilesTable = defineLocalTable<PickedFileEntry>('pickedFiles');

export function retainPickedFile(file: LocalMediaFile): AppThunk {
  return dispatch => {
    dispatch(pickedFilesTable.setEntry(file.storageKey, { file, pickedAtMs: Date.now() }));
  };
}

/** Deletes the device's copy of `file`, unless it is queued for upload. */
export function releasePickedFile(file: LocalMediaFile): AppThunk {
  return (dispatch, getState) => {
    dispatch(pickedFilesTable.removeEntry(file.storageKey));
    const uploads = Object.values(uploadsTable.selectEntries(getState()));
    if (!uploads.some(upload => upload.file.storageKey === file.storageKey)) {
      dispatch(deleteLocalFile(file));
    }
  };
}

/** Ignores files picked within a day of the launch, which an editor in another tab can hold. */
export function findAbandonedFile(
  state: RootState,
  launchedAtMs: number,
): LocalMediaFile | undefined {
  const entries = Object.values(pickedFilesTable.selectEntries(state));
  return entries.find(entry => entry.pickedAtMs < launchedAtMs - millisecondsInDay)?.file;
}
