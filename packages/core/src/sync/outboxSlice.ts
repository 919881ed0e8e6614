import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestError } from '../api';
import { isPutWrite, type Write } from '../records/writes';
import { snapshotPulled, writesAcknowledged, type Acknowledgement } from './actions';
import {
  extendVersionRange,
  markSongConflict,
  rebaseSongWrite,
  redirectSongWrite,
  type VersionRange,
} from './songRebase';

/** `sequence` restores the order of the outbox, whose writes are stored under separate keys. */
export type QueuedWrite = Write & { sequence: number };
export type FailedWrite = QueuedWrite & { error: RequestError };

export interface OutboxState {
  writes: QueuedWrite[];
  failedWrites: FailedWrite[];
  ownSongVersions: Record<string, VersionRange>;
}

const initialState: OutboxState = { writes: [], failedWrites: [], ownSongVersions: {} };

/** Reading thousands of writes through an Immer draft would create a proxy for each. */
function unwrapDraft(draft: OutboxState): OutboxState {
  return original(draft) ?? draft;
}

function numberWrites(writes: Write[], firstSequence: number): QueuedWrite[] {
  return writes.map((write, index) => ({ ...write, sequence: firstSequence + index }));
}

function removeAcknowledgedWrites(
  state: OutboxState,
  acknowledgements: Acknowledgement[],
): OutboxState {
  const acknowledgedIds = new Set(acknowledgements.map(({ write }) => write.id));
  const ownSongVersions = { ...state.ownSongVersions };
  let writes = state.writes.filter(write => !acknowledgedIds.has(write.id));
  for (const { write: sentWrite, songResult } of acknowledgements) {
    if (songResult === undefined || !isPutWrite(sentWrite, 'songs')) {
      continue;
    }
    const { song, conflictCopy } = songResult;
    if (conflictCopy) {
      writes = writes.map(write => redirectSongWrite(write, sentWrite.record, conflictCopy));
    } else {
      ownSongVersions[song.id] = extendVersionRange(
        ownSongVersions[song.id],
        sentWrite.record,
        song,
      );
    }
  }
  return {
    ...state,
    ownSongVersions,
    writes: writes.map(write => rebaseSongWrite(write, ownSongVersions)),
  };
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writesQueued(draft, action: PayloadAction<Write[]>) {
      const state = unwrapDraft(draft);
      const rebasedWrites = action.payload.map(write =>
        rebaseSongWrite(write, state.ownSongVersions),
      );
      const nextSequence = (state.writes.at(-1)?.sequence ?? 0) + 1;
      return { ...state, writes: [...state.writes, ...numberWrites(rebasedWrites, nextSequence)] };
    },
    writesRemoved(draft, { payload: writeIds }: PayloadAction<string[]>) {
      const state = unwrapDraft(draft);
      return { ...state, writes: state.writes.filter(write => !writeIds.includes(write.id)) };
    },
    writeFailed(draft, { payload: failedWrite }: PayloadAction<FailedWrite>) {
      const state = unwrapDraft(draft);
      return {
        ...state,
        writes: state.writes.filter(write => write.id !== failedWrite.id),
        failedWrites: [...state.failedWrites, failedWrite],
      };
    },
    failedWriteDiscarded(state, { payload: writeId }: PayloadAction<string>) {
      state.failedWrites = state.failedWrites.filter(write => write.id !== writeId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writesAcknowledged, (draft, action) =>
        removeAcknowledgedWrites(unwrapDraft(draft), action.payload),
      )
      .addCase(snapshotPulled, (draft, { payload: { recoveryWrites, divergedSongIds } }) => {
        const state = unwrapDraft(draft);
        // Recovered records go first, because pending writes may refer to them.
        const firstSequence = (state.writes[0]?.sequence ?? 0) - recoveryWrites.length;
        const writes = [...numberWrites(recoveryWrites, firstSequence), ...state.writes];
        return {
          ...state,
          ownSongVersions: {},
          writes: writes.map(write => markSongConflict(write, divergedSongIds)),
        };
      }),
});

export const { writesQueued, writesRemoved, writeFailed, failedWriteDiscarded } =
  outboxSlice.actions;
