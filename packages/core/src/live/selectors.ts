import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { DisplayPresence, LiveUpdate } from '../api';
import type { RootState } from '../store/types';
import type { ConnectionStatus } from './liveSlice';
import type { BlankMode, NavigationCommand } from './navigationSlice';

export interface LivePosition {
  itemId: string;
  slideIndex: number;
  /** "pending" awaits the server's answer; "notSent" awaits the end of an outage. */
  status: 'confirmed' | 'pending' | 'notSent';
}

/** The last state that the server sent for the current room. */
export function selectLiveUpdate(state: RootState): LiveUpdate | null {
  return state.live.update;
}

export function selectPresence(state: RootState): DisplayPresence {
  return state.live.presence;
}

export function selectConnectionStatus(state: RootState): ConnectionStatus {
  return state.live.connectionStatus;
}

export function selectIsConnected(state: RootState): boolean {
  return state.live.connectionStatus === 'connected';
}

/** Add it to `Date.now()` to get the server's time. */
export function selectClockOffsetMs(state: RootState): number {
  return state.live.clockOffsetMs;
}

/** The live slide, including this device's moves that the server has not confirmed. */
export const selectLivePosition = createSelector(
  (state: RootState) => state.liveNavigation,
  selectIsConnected,
  ({ confirmed, queue }, isConnected): LivePosition | null => {
    const { move, offlineSinceRev } =
      queue.filter(({ command }) => command.move).at(-1)?.command ?? {};
    if (move !== undefined) {
      return {
        itemId: move.itemId,
        slideIndex: move.slideIndex,
        status: isConnected && offlineSinceRev === undefined ? 'pending' : 'notSent',
      };
    }
    const { itemId, slideIndex } = confirmed;
    return itemId === null ? null : { itemId, slideIndex, status: 'confirmed' };
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The blank state, including this device's changes that the server has not confirmed. */
export function selectBlankMode(state: RootState): BlankMode {
  const { confirmed, queue } = state.liveNavigation;
  return queue.reduce((blank, { command }) => command.blank ?? blank, confirmed.blank);
}

export function selectNextCommand(state: RootState): NavigationCommand | undefined {
  return state.liveNavigation.queue.find(entry => entry.acknowledgedRev === undefined)?.command;
}

/** The number of writes, moves and blank changes that wait for the server. */
export function selectPendingCount(state: RootState): number {
  return state.liveNavigation.queue.reduce(
    (count, { tapCount }) => count + tapCount,
    state.outbox.writes.filter(write => write.type !== 'request' || !write.isAutomatic).length,
  );
}
