import type { AuthSession, Room, User } from '../api';
import { recordSelectors } from '../records/selectors';
import type { RootState } from '../store/types';
import { isGuestSession } from './sessionSlice';

export type AppPhase = 'loading' | 'welcome' | 'firstSync' | 'nameRoom' | 'ready';

/** Null on the Welcome screen, and for a new guest who has not reached the server yet. */
export function selectSession(state: RootState): AuthSession | null {
  return state.session.auth;
}

export function selectUser(state: RootState): User | null {
  return state.session.auth?.user ?? null;
}

/** The open owner's device-local id. It stays the same when a guest registers or signs up. */
export function selectOwnerId(state: RootState): string | null {
  return state.session.ownerId;
}

export function selectIsGuest(state: RootState): boolean {
  return isGuestSession(state.session);
}

export function selectIsVolunteer(state: RootState): boolean {
  return state.session.auth?.volunteerRoomId != null;
}

/** Whether Welcome is showing because the server ended the session. */
export function selectIsSessionRevoked(state: RootState): boolean {
  return state.session.isRevoked;
}

export function selectServerUrl(state: RootState): string {
  return state.settings.customServerUrl ?? state.startup.defaultServerUrl;
}

export function selectCurrentRoom(state: RootState): Room | null {
  const { currentRoomId } = state.roomSelection;
  return currentRoomId === null
    ? null
    : (recordSelectors.rooms.selectById(state, currentRoomId) ?? null);
}

export function selectCurrentRoomId(state: RootState): string | null {
  return selectCurrentRoom(state)?.id ?? null;
}

export function selectAppPhase(state: RootState): AppPhase {
  if (!state.startup.isLoaded) {
    return 'loading';
  }
  if (state.session.ownerId === null) {
    return 'welcome';
  }
  if (state.feed.firstSync !== null) {
    return 'firstSync';
  }
  return recordSelectors.rooms.selectAll(state).length === 0 ? 'nameRoom' : 'ready';
}
