import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { Song } from '../api';
import { rootReducer, type RootState } from '../store';
import type { ImportEntry, ImportProgress, SongEntry } from './entries';

/** It lives in the store, so leaving the screen loses neither a batch nor pasted lyrics. */
interface ImportState {
  /** The read in progress. A read whose id is no longer here has been cancelled. */
  reading: (ImportProgress & { id: string }) | null;
  entries: ImportEntry[];
  /** The entry whose preview the screen must open, after a read that found a single song. */
  pendingPreviewId: string | null;
  pastedText: string;
}

const initialState: ImportState = {
  reading: null,
  entries: [],
  pendingPreviewId: null,
  pastedText: '',
};

export function isSongEntry(entry: ImportEntry): entry is SongEntry {
  return entry.kind === 'song';
}

export function findSongEntry(entries: ImportEntry[], entryId: string): SongEntry | undefined {
  return entries.find((entry): entry is SongEntry => entry.id === entryId && isSongEntry(entry));
}

const importSlice = createSlice({
  name: 'songImport',
  initialState,
  reducers: {
    readingStarted(state, { payload }: PayloadAction<{ id: string; totalCount: number }>) {
      state.reading = { ...payload, readCount: 0 };
      state.entries = [];
      state.pendingPreviewId = null;
    },
    readingProgressed(state, { payload }: PayloadAction<ImportProgress & { id: string }>) {
      if (state.reading?.id === payload.id) {
        state.reading = payload;
      }
    },
    readingFinished(state, { payload: entries }: PayloadAction<ImportEntry[]>) {
      state.reading = null;
      state.entries = entries;
      state.pendingPreviewId =
        entries.length === 1 ? (entries.find(isSongEntry)?.id ?? null) : null;
    },
    previewOpened(state) {
      state.pendingPreviewId = null;
    },
    entryToggled(state, { payload: entryId }: PayloadAction<string>) {
      const entry = findSongEntry(state.entries, entryId);
      if (entry) {
        entry.isSelected = !entry.isSelected;
      }
    },
    allEntriesToggled(state, { payload: isSelected }: PayloadAction<boolean>) {
      for (const entry of state.entries.filter(isSongEntry)) {
        entry.isSelected = isSelected;
      }
    },
    entryEdited(state, { payload: song }: PayloadAction<Song>) {
      const entry = findSongEntry(state.entries, song.id);
      if (entry) {
        Object.assign(entry, { song, isSelected: true });
      }
    },
    pastedTextChanged(state, { payload }: PayloadAction<string>) {
      state.pastedText = payload;
    },
    screenClosed(state) {
      if (!state.entries.some(isSongEntry)) {
        state.entries = [];
      }
    },
    entriesCleared: state => ({ ...initialState, pastedText: state.pastedText }),
  },
}).injectInto(rootReducer);

export const importActions = importSlice.actions;

export function selectImportState(
  state: RootState & Partial<WithSlice<typeof importSlice>>,
): ImportState {
  return importSlice.selectSlice(state);
}
