import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { selectIsGuest, selectIsVolunteer, selectUser } from '../session';
import { useAppDispatch, useAppSelector, useAppStore, type RootState } from '../store';
import { listSongUses } from '../usage/songUseWrites';
import { signOut } from './thunks';

export type AccountRole = 'guest' | 'volunteer' | 'account';

export interface Account {
  role: AccountRole;
  /** The email address, or the name of the role. */
  displayName: string;
  signOutLabel: string;
  deleteLabel: string;
  /** Signs out after a confirmation that warns about unsent changes. */
  requestSignOut: () => Promise<void>;
}

function selectAccountRole(state: RootState): AccountRole {
  if (selectIsVolunteer(state)) {
    return 'volunteer';
  }
  return selectIsGuest(state) ? 'guest' : 'account';
}

/** Counts the writes that wait for the next session on this device. A volunteer's uses do not. */
function selectUnsentCount(state: RootState): number {
  const { writes, failedWrites } = state.outbox;
  const finalUseCount = selectIsVolunteer(state) ? listSongUses(writes).length : 0;
  return writes.length + failedWrites.length - finalUseCount;
}

export function useAccount(): Account {
  const { t } = useTranslation('account');
  const { confirm } = useFeedback();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const role = useAppSelector(selectAccountRole);
  const email = useAppSelector(state => selectUser(state)?.email ?? '');
  const action = role === 'volunteer' ? 'leaveRoom' : 'signOut';

  async function requestSignOut(): Promise<void> {
    const count = selectUnsentCount(store.getState());
    const isConfirmed = await confirm({
      title: t(`${action}Title`),
      message: count > 0 ? t(`${action}Unsent`, { count }) : t(`${action}Message`),
      confirmLabel: t(action),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      dispatch(signOut());
    }
  }

  return {
    role,
    requestSignOut,
    displayName: role === 'account' ? email : t(role),
    signOutLabel: t(action),
    deleteLabel: t(role === 'guest' ? 'deleteGuestData' : 'deleteAccount'),
  };
}
