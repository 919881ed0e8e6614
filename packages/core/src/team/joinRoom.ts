import { signOut } from '../account';
import { loadOwner } from '../account/loadOwner';
import { ANONYMOUS_HEADERS, type AuthSession } from '../api';
import { selectIsGuest, selectServerUrl, selectSession } from '../session';
import { closeSession } from '../session/closeSession';
import { settingsChanged } from '../settings';
import { ownerOpened, type AppThunk } from '../store';

export interface JoinRequest {
  code: string;
  name: string;
  /** The server named by a scanned invitation. Defaults to the device's server. */
  serverUrl?: string;
}

/** Accepts an invitation and opens its room as a volunteer. Resolves to false if the user cancels. */
export function joinRoom({ code, name, serverUrl }: JoinRequest): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { http, feedback, i18n }) => {
    const isSignedIn = selectSession(getState()) !== null && !selectIsGuest(getState());
    const isOtherServer = serverUrl !== undefined && serverUrl !== selectServerUrl(getState());
    const warnings = [
      ...(isOtherServer ? [i18n.t('team:joinOtherServer', { serverUrl })] : []),
      ...(isSignedIn ? [i18n.t('team:joinSignsOut')] : []),
    ];
    const isConfirmed =
      warnings.length === 0 ||
      (await feedback.confirm({
        title: i18n.t('team:joinConfirmTitle'),
        message: warnings.join(' '),
        confirmLabel: i18n.t('team:join'),
      }));
    if (!isConfirmed) {
      return false;
    }

    const response = await http.post<AuthSession>(
      '/invitations/accept',
      { code, name },
      { baseURL: serverUrl, headers: ANONYMOUS_HEADERS },
    );
    const volunteer = await dispatch(loadOwner(response.data));
    // The previous session closes first, so that its token is never sent to the other server.
    if (isSignedIn) {
      dispatch(signOut());
    } else {
      dispatch(closeSession({ isRevoked: false }));
    }
    if (isOtherServer) {
      dispatch(settingsChanged({ customServerUrl: serverUrl }));
    }
    dispatch(ownerOpened(volunteer));
    return true;
  };
}
