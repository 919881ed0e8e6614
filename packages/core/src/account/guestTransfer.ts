import { createAuthorizationHeader, toRequestError, type AuthSession } from '../api';
import type { Write } from '../records/writes';
import { selectIsGuest } from '../session';
import { createAdoptionWrites } from '../session/adoptRecords';
import { removeOwner } from '../session/guestSession';
import type { GuestSession } from '../session/sessionSlice';
import { ownerOpened, type AppThunk } from '../store';
import type { OwnerData } from '../store/lifecycleActions';
import { localTablesSlice } from '../store/localTablesSlice';
import { writesQueued } from '../sync/outboxSlice';
import { loadOwner } from './loadOwner';

export interface DeviceGuest extends Pick<GuestSession, 'ownerId' | 'auth'> {
  data: OwnerData;
}

/** Resolves to the open guest, or else to the device's previous guest. */
export function loadDeviceGuest(): AppThunk<Promise<DeviceGuest | null>> {
  return async (_dispatch, getState, { persistor }) => {
    const state = getState();
    const { ownerId, auth, previousGuest } = state.session;
    if (ownerId !== null && selectIsGuest(state)) {
      return { ownerId, auth, data: state };
    }
    return (
      previousGuest && {
        ...previousGuest,
        data: await persistor.loadOwnerData(previousGuest.ownerId),
      }
    );
  };
}

/** Moves the guest's records on the server. Resolves to the writes that the account must send. */
function mergeGuest(guest: DeviceGuest, accountAuth: AuthSession): AppThunk<Promise<Write[]>> {
  return async (_dispatch, _getState, { http }) => {
    try {
      if (guest.auth !== null) {
        await http.post(
          '/auth/merge-guest',
          { guestToken: guest.auth.token },
          { headers: createAuthorizationHeader(accountAuth.token) },
        );
      }
      return [...guest.data.outbox.failedWrites, ...guest.data.outbox.writes];
    } catch (error) {
      if (toRequestError(error).code === 'not_found') {
        // The guest's session was revoked, so only this device's copies can be transferred.
        return createAdoptionWrites(guest.data);
      }
      throw error;
    }
  };
}

/** Opens the account of `auth` with the guest's records, unsent writes, drafts and uploads. */
export function openAccountWithGuest(
  auth: AuthSession,
  guest: DeviceGuest,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const account = await dispatch(loadOwner(auth));
    const writes = await dispatch(mergeGuest(guest, auth));
    dispatch(ownerOpened({ ...account, replacedOwnerId: guest.ownerId }));
    dispatch(writesQueued(writes));
    dispatch(localTablesSlice.actions.tablesMerged(guest.data.localTables));
    await dispatch(removeOwner(guest.ownerId));
  };
}
