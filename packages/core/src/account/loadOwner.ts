import type { AuthSession } from '../api';
import { createId } from '../records';
import { getIdentityKey } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import type { OpenedOwner } from '../store/lifecycleActions';

/** Loads what this device has stored for the user of `auth`, which is nothing on a first sign-in. */
export function loadOwner(auth: AuthSession): AppThunk<Promise<OpenedOwner>> {
  return async (_dispatch, getState, { persistor }) => {
    const ownerId = getState().session.ownerIdsByIdentity[getIdentityKey(auth)] ?? createId();
    return { ownerId, auth, data: await persistor.loadOwnerData(ownerId) };
  };
}
