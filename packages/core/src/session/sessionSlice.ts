import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { AuthSession, User } from '../api';
import { ownerClosed, ownerOpened } from '../store/lifecycleActions';
import { changesPulled, snapshotPulled } from '../sync/actions';

export interface GuestSession {
  ownerId: string;
  auth: AuthSession | null;
  isRevoked: boolean;
}

export interface SessionState {
  /**
   * Names the open owner's data on this device. It is not the server's user id, which a guest who
   * starts offline does not have yet. Null on the Welcome screen.
   */
  ownerId: string | null;
  /** Null until a new guest first reaches the server. */
  auth: AuthSession | null;
  /** The `ownerId` of each user who has data on this device, by `getIdentityKey`. */
  ownerIdsByIdentity: Record<string, string>;
  /** A guest whose data is on this device but not open. */
  previousGuest: GuestSession | null;
  /** Whether the server ended the last session. */
  isRevoked: boolean;
}

const initialState: SessionState = {
  ownerId: null,
  auth: null,
  ownerIdsByIdentity: {},
  previousGuest: null,
  isRevoked: false,
};

/** A volunteer has the owner's user id but sees one room, so their data is kept apart. */
export function getIdentityKey({ user, volunteerRoomId }: AuthSession): string {
  return volunteerRoomId === null ? user.id : `${user.id}/${volunteerRoomId}`;
}

export function isGuestSession({ ownerId, auth }: Pick<SessionState, 'ownerId' | 'auth'>): boolean {
  return (
    ownerId !== null && (auth === null || (auth.user.isGuest && auth.volunteerRoomId === null))
  );
}

function setAuth(state: SessionState, auth: AuthSession | null): void {
  state.auth = auth;
  if (auth !== null && state.ownerId !== null) {
    state.ownerIdsByIdentity[getIdentityKey(auth)] = state.ownerId;
  }
}

function closeOwner(state: SessionState): void {
  if (state.ownerId !== null && isGuestSession(state)) {
    state.previousGuest = { ownerId: state.ownerId, auth: state.auth, isRevoked: state.isRevoked };
  }
  state.ownerId = null;
  state.auth = null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    authReceived(state, action: PayloadAction<AuthSession>) {
      setAuth(state, action.payload);
    },
    /** Applies a change to the user ahead of the change feed. */
    userUpdated(state, action: PayloadAction<Partial<User>>) {
      if (state.auth !== null) {
        Object.assign(state.auth.user, action.payload);
      }
    },
    ownerRemoved(state, { payload: ownerId }: PayloadAction<string>) {
      state.ownerIdsByIdentity = Object.fromEntries(
        Object.entries(state.ownerIdsByIdentity).filter(([, id]) => id !== ownerId),
      );
      if (state.previousGuest?.ownerId === ownerId) {
        state.previousGuest = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(ownerOpened, (state, { payload: { ownerId, auth, replacedOwnerId } }) => {
        state.isRevoked = false;
        closeOwner(state);
        state.ownerId = ownerId;
        setAuth(state, auth);
        if (
          state.previousGuest &&
          [ownerId, replacedOwnerId].includes(state.previousGuest.ownerId)
        ) {
          state.previousGuest = null;
        }
      })
      .addCase(ownerClosed, (state, action) => {
        state.isRevoked = action.payload.isRevoked;
        closeOwner(state);
      })
      .addCase(changesPulled, (state, { payload: { user } }) => {
        // A page requested before a sign-up can arrive after it.
        const isOutdated = user.isGuest && state.auth?.user.isGuest === false;
        if (state.auth !== null && !isOutdated && !shallowEqual(state.auth.user, user)) {
          state.auth.user = user;
        }
      })
      .addCase(snapshotPulled, (state, { payload: { user } }) => {
        // A backup from before the sign-up makes the account a guest, who must sign up again.
        if (state.auth !== null) {
          state.auth.user = user;
        }
      }),
});

export const { authReceived, userUpdated, ownerRemoved } = sessionSlice.actions;
