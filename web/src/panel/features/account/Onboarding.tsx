import { selectAppPhase } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { LoadingState } from '../../ui';
import { FirstSyncPage } from './FirstSyncPage';
import { NameRoomPage } from './NameRoomPage';
import { WelcomePage } from './WelcomePage';

/** Shown in place of any page while the operator has no open room. */
export function Onboarding(): ReactElement {
  switch (useAppSelector(selectAppPhase)) {
    case 'welcome':
      return <WelcomePage />;
    case 'firstSync':
      return <FirstSyncPage />;
    case 'nameRoom':
      return <NameRoomPage />;
    default:
      return <LoadingState />;
  }
}

/** Holds back the public pages until the stored session has loaded. */
export function PublicLayout(): ReactElement {
  return useAppSelector(selectAppPhase) === 'loading' ? <LoadingState /> : <Outlet />;
}
