import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalMediaFile } from '../platform';
import { defineLocalTable, rootReducer, type AppThunk } from '../store';
import type { FileProblem } from './fileValidation';

export type UploadFailure =
  FileProblem | 'quotaExceeded' | 'storageFull' | 'unreadable' | 'interrupted';

export interface Upload {
  mediaSlideId: string;
  file: LocalMediaFile;
  /** A failed upload waits for Retry. */
  failure: UploadFailure | null;
}

/** The files that the server does not have yet, by media slide id. It survives a restart. */
export const uploadsTable = defineLocalTable<Upload>('uploads');

interface UploadProgress {
  mediaSlideId: string | null;
  percent: number;
}

const initialState: UploadProgress = { mediaSlideId: null, percent: 0 };

const progressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    uploadProgressed: (_state, action: PayloadAction<UploadProgress>) => action.payload,
    uploadEnded: () => initialState,
  },
});
const injectedReducer = rootReducer.inject(progressSlice);

export const { uploadProgressed, uploadEnded } = progressSlice.actions;

/** Returns null unless the slide's file is being sent. */
export const selectUploadPercent = injectedReducer.selector(
  ({ uploadProgress }, mediaSlideId: string) =>
    uploadProgress.mediaSlideId === mediaSlideId ? uploadProgress.percent : null,
);

export function deleteLocalFile(file: LocalMediaFile): AppThunk {
  return (_dispatch, _getState, { platform }) => {
    // A copy that cannot be deleted only occupies space, and the user cannot act on the error.
    platform.mediaFiles.deleteFile(file).catch(() => undefined);
  };
}

/** Removes the slide's upload, if it has one, and the device's copy of its file. */
export function removeUpload(mediaSlideId: string): AppThunk {
  return (dispatch, getState) => {
    const upload = uploadsTable.selectByKey(getState(), mediaSlideId);
    if (upload !== undefined) {
      dispatch(uploadsTable.removeEntry(mediaSlideId));
      dispatch(deleteLocalFile(upload.file));
    }
  };
}

/** Queues `file` for a saved slide, replacing the slide's earlier upload. */
export function queueUpload(mediaSlideId: string, file: LocalMediaFile): AppThunk {
  return (dispatch, getState) => {
    if (uploadsTable.selectByKey(getState(), mediaSlideId)?.file.storageKey !== file.storageKey) {
      dispatch(removeUpload(mediaSlideId));
    }
    dispatch(uploadsTable.setEntry(mediaSlideId, { mediaSlideId, file, failure: null }));
  };
}
