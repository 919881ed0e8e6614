import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { selectIsGuest, selectIsVolunteer, selectUser } from '../session';
import { useAppDispatch, useAppSelector, useAppStore, type RootState } from '../store';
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

export function useAccount(): Account {
  const { t } = useTranslation('account');
  const { confirm } = useFeedback();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const role = useAppSelector(selectAccountRole);
  const email = useAppSelector(state => selectUser(state)?.email ?? '');
  const action = role === 'volunteer' ? 'leaveRoom' : 'signOut';

  async function requestSignOut(): Promise<void> {
    const { writes, failedWrites } = store.getState().outbox;
    const count = writes.length + failedWrites.length;
    const isConfirmed = await confirm({
      title: t(`${action}Title`),
      message: count > 0 ? t('signOutUnsent', { count }) : t(`${action}Message`),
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
