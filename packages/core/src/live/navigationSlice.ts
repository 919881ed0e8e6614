import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LiveCommand, LiveMove } from '../api';
import { roomOpened } from '../rooms/roomSelectionSlice';
import { liveUpdateReceived, socketDisconnected } from './liveSlice';

export type BlankMode = NonNullable<LiveCommand['blank']>;
export type NavigationCommand = Pick<LiveCommand, 'id' | 'move' | 'blank' | 'offlineSinceRev'>;

export interface QueuedCommand {
  command: NavigationCommand;
  /** The number of taps that `command` combines. */
  tapCount: number;
  /** Set on acknowledgement. The command stays queued until the update with this rev arrives. */
  acknowledgedRev?: number;
}

/** The position and blank state. It is persisted, so that a restart offline resumes at its slide. */
export interface NavigationState {
  confirmed: { rev: number; itemId: string | null; slideIndex: number; blank: BlankMode };
  queue: QueuedCommand[];
}

const initialState: NavigationState = {
  confirmed: { rev: 0, itemId: null, slideIndex: 0, blank: 'none' },
  queue: [],
};

/** Leaves at most one command, with the final position and blank state, so no old tap flashes by. */
function collapseQueue(state: NavigationState): void {
  let offlineCommand: NavigationCommand | undefined;
  let offlineTapCount = 0;
  for (const { command, tapCount, acknowledgedRev } of state.queue) {
    if (acknowledgedRev === undefined) {
      offlineCommand = { offlineSinceRev: state.confirmed.rev, ...offlineCommand, ...command };
      offlineTapCount += tapCount;
    } else {
      const { itemId, slideIndex } = command.move ?? state.confirmed;
      state.confirmed = {
        rev: acknowledgedRev,
        itemId,
        slideIndex,
        blank: command.blank ?? state.confirmed.blank,
      };
    }
  }
  state.queue = offlineCommand ? [{ command: offlineCommand, tapCount: offlineTapCount }] : [];
}

function removeConfirmedCommands(state: NavigationState): void {
  state.queue = state.queue.filter(
    ({ acknowledgedRev }) => acknowledgedRev === undefined || acknowledgedRev > state.confirmed.rev,
  );
}

export const navigationSlice = createSlice({
  name: 'liveNavigation',
  initialState,
  reducers: {
    commandQueued(
      state,
      { payload }: PayloadAction<{ command: NavigationCommand; isConnected: boolean }>,
    ) {
      state.queue.push({ command: payload.command, tapCount: 1 });
      if (!payload.isConnected) {
        collapseQueue(state);
      }
    },
    commandAcknowledged(state, { payload }: PayloadAction<{ commandId: string; rev: number }>) {
      const entry = state.queue.find(({ command }) => command.id === payload.commandId);
      if (entry !== undefined) {
        entry.acknowledgedRev = payload.rev;
        removeConfirmedCommands(state);
      }
    },
    /** Replaces the current position after a local edit. Null means that its item was removed. */
    positionRemapped(state, { payload: move }: PayloadAction<LiveMove | null>) {
      const lastMoveEntry = state.queue.filter(({ command }) => command.move).at(-1);
      if (lastMoveEntry === undefined) {
        state.confirmed.itemId = move?.itemId ?? null;
        state.confirmed.slideIndex = move?.slideIndex ?? 0;
      } else if (move === null) {
        state.queue = state.queue.filter(entry => entry !== lastMoveEntry);
      } else {
        lastMoveEntry.command.move = move;
      }
    },
    /** Treats the queued taps as offline ones, because the server cannot apply them yet. */
    commandsDeferred: collapseQueue,
    commandRejected(state, { payload: commandId }: PayloadAction<string>) {
      state.queue = state.queue.filter(({ command }) => command.id !== commandId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(liveUpdateReceived, (state, { payload: update }) => {
        const { rev, itemId, slideIndex } = update;
        state.confirmed = {
          rev,
          itemId,
          slideIndex,
          blank: update.blanked ? update.blankMode : 'none',
        };
        removeConfirmedCommands(state);
      })
      .addCase(socketDisconnected, collapseQueue)
      .addCase(roomOpened, () => initialState),
});

export const {
  commandQueued,
  commandAcknowledged,
  commandsDeferred,
  commandRejected,
  positionRemapped,
} = navigationSlice.actions;
