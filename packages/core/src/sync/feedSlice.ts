import { createSlice } from '@reduxjs/toolkit';
import type { ChangePage } from '../api';
import { collections } from '../records/collections';
import { changesPulled, snapshotPulled } from './actions';

/** This device's position in the owner's change feed. */
export interface FeedState {
  cursor: number;
  /** Ahead of `cursor` by the pages that were pulled while writes were pending. */
  provisionalCursor: number;
  syncEpoch: ChangePage['syncEpoch'] | null;
  /** Null once the device has reached the end of the feed for the first time. */
  firstSync: { receivedCount: number; totalCount: number | null } | null;
}

const initialState: FeedState = {
  cursor: 0,
  provisionalCursor: 0,
  syncEpoch: null,
  firstSync: { receivedCount: 0, totalCount: null },
};

function countChanges(page: ChangePage): number {
  return collections.reduce(
    (count, collection) => count + page[collection].length,
    page.deletions.length,
  );
}

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(changesPulled, (state, { payload: page }) => {
        state.syncEpoch = page.syncEpoch;
        state.provisionalCursor = page.cursor;
        if (!page.isProvisional) {
          state.cursor = page.cursor;
        }
        if (state.firstSync !== null && page.hasMore) {
          const receivedCount = state.firstSync.receivedCount + countChanges(page);
          state.firstSync = { receivedCount, totalCount: receivedCount + page.remainingCount };
        } else {
          state.firstSync = null;
        }
      })
      .addCase(snapshotPulled, (_state, { payload: { cursor, syncEpoch } }) => ({
        cursor,
        provisionalCursor: cursor,
        syncEpoch,
        firstSync: null,
      })),
});
