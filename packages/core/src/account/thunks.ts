import { ANONYMOUS_HEADERS, type AuthSession } from '../api';
import { selectIsVolunteer, selectOwnerId } from '../session';
import { getVisibleRecords } from '../session/adoptRecords';
import { closeSession } from '../session/closeSession';
import { removeOwner } from '../session/guestSession';
import { authReceived, getIdentityKey } from '../session/sessionSlice';
import { ownerOpened, type AppThunk } from '../store';
import { loadDeviceGuest, openAccountWithGuest } from './guestTransfer';
import { loadOwner } from './loadOwner';

export interface Credentials {
  email: string;
  password: string;
}

/** Upgrades the open guest in place, which keeps every record. */
export function signUp(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, sync }) => {
    await sync.waitForRecords([]);
    const response = await http.post<AuthSession>('/auth/upgrade', credentials);
    dispatch(authReceived(response.data));
  };
}

/** Resolves to whether the device has a guest with records that the user wants in the account. */
function confirmGuestTransfer(auth: AuthSession): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { feedback, i18n }) => {
    const guest = await dispatch(loadDeviceGuest());
    // After a sign-up whose response was lost, the guest is the account.
    if (
      guest === null ||
      guest.ownerId === getState().session.ownerIdsByIdentity[getIdentityKey(auth)]
    ) {
      return false;
    }
    const records = getVisibleRecords(guest.data);
    if (Object.values(records).every(entities => Object.keys(entities).length === 0)) {
      return false;
    }
    return feedback.confirm({
      title: i18n.t('account:transferTitle'),
      message: i18n.t('account:transferMessage', {
        songs: i18n.t('account:songCount', { count: Object.keys(records.songs).length }),
        rooms: i18n.t('rooms:roomCount', { count: Object.keys(records.rooms).length }),
      }),
      confirmLabel: i18n.t('account:transferConfirm'),
      cancelLabel: i18n.t('account:transferDecline'),
    });
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const { data: auth } = await http.post<AuthSession>('/auth/login', credentials, {
      headers: ANONYMOUS_HEADERS,
    });
    // The sign-in page is reachable from a volunteer's session, whose final uses must be sent.
    if (selectIsVolunteer(getState())) {
      dispatch(signOut());
    }
    // The guest is loaded again, because it may have synced while the dialog was open.
    const guest = (await dispatch(confirmGuestTransfer(auth)))
      ? await dispatch(loadDeviceGuest())
      : null;
    if (guest === null) {
      dispatch(ownerOpened(await dispatch(loadOwner(auth))));
    } else {
      await dispatch(openAccountWithGuest(auth, guest));
    }
  };
}

/** Returns to Welcome. The owner's data, with its unsent writes, stays for the next sign-in. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { http }) => {
    // Signing out must work offline, so the session closes whatever the response.
    http.post('/auth/logout').catch(() => {});
    dispatch(closeSession({ isRevoked: false }));
  };
}

/** Deletes the owner on the server and on this device. A guest has no `password`. */
export function deleteAccount(password: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const ownerId = selectOwnerId(getState());
    if (getState().session.auth !== null) {
      await http.post('/account/deletion', { password });
    }
    dispatch(closeSession({ isRevoked: false }));
    if (ownerId !== null) {
      await dispatch(removeOwner(ownerId));
    }
  };
}
