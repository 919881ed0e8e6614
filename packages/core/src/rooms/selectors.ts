import { createSelector } from '@reduxjs/toolkit';
import type { Room } from '../api';
import { recordSelectors } from '../records';

/** A room has no `lastUsedAt` until the server has stored it, so it is the newest. */
function getLastUsedTime(room: Room): number {
  return room.lastUsedAt ? Date.parse(room.lastUsedAt) : Number.MAX_SAFE_INTEGER;
}

export const selectRoomsByLastUse = createSelector(recordSelectors.rooms.selectAll, rooms =>
  [...rooms].sort((first, second) => getLastUsedTime(second) - getLastUsedTime(first)),
);
