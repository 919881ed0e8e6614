import { createEmptyOwnerData } from '../persistence/ownerData';
import { createId } from '../records/createId';
import { ownerOpened } from '../store/lifecycleActions';
import { localTablesSlice } from '../store/localTablesSlice';
import type { AppThunk } from '../store/types';
import { writesQueued } from '../sync/outboxSlice';
import { createAdoptionWrites } from './adoptRecords';
import { ownerRemoved } from './sessionSlice';

/** Deletes everything that this device stores for `ownerId`, which must not be open. */
export function removeOwner(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    dispatch(ownerRemoved(ownerId));
    await persistor.removeOwnerData(ownerId);
  };
}

function openNewGuest(replacedOwnerId?: string): AppThunk {
  return dispatch => {
    const data = createEmptyOwnerData();
    // A new guest has nothing to download.
    data.feed = { ...data.feed, firstSync: null };
    dispatch(ownerOpened({ ownerId: createId(), auth: null, data, replacedOwnerId }));
  };
}

/**
 * Handles Get Started without a connection; the sync engine registers the guest on first contact.
 * The device's previous guest is resumed, or its records are adopted if its session was revoked.
 */
export function startGuestSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor }) => {
    const { previousGuest } = getState().session;
    const data = previousGuest && (await persistor.loadOwnerData(previousGuest.ownerId));
    if (getState().session.ownerId !== null) {
      return;
    }
    if (previousGuest === null || data === null) {
      dispatch(openNewGuest());
    } else if (!previousGuest.isRevoked) {
      dispatch(ownerOpened({ ...previousGuest, data }));
    } else {
      dispatch(openNewGuest(previousGuest.ownerId));
      dispatch(writesQueued(createAdoptionWrites(data)));
      dispatch(localTablesSlice.actions.tablesMerged(data.localTables));
      await dispatch(removeOwner(previousGuest.ownerId));
    }
  };
}
