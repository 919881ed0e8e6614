import { useAccount } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { Navigate, Outlet, type RouteObject } from 'react-router';
import { paths } from '../../paths';
import { JoinRoomPage } from './JoinRoomPage';
import { PublicLayout } from './Onboarding';
import { ForgotPasswordPage, ResetPasswordPage } from './PasswordResetPages';
import { RoomsPage } from './RoomsPage';
import { SettingsPage } from './SettingsPage';
import { SignInPage } from './SignInPage';
import { TeamPage } from './TeamPage';
import { UnsentChangesPage } from './UnsentChangesPage';

function AccountHolderLayout(): ReactElement {
  return useAccount().role === 'account' ? <Outlet /> : <Navigate to={paths.settings} replace />;
}

export const accountRoutes: RouteObject[] = [
  { path: paths.settings, Component: SettingsPage },
  { path: paths.unsentChanges, Component: UnsentChangesPage },
  {
    Component: AccountHolderLayout,
    children: [
      { path: paths.rooms, Component: RoomsPage },
      { path: paths.team, Component: TeamPage },
    ],
  },
];

/** Pages that need no session and have no top bar. */
export const publicRoutes: RouteObject[] = [
  {
    Component: PublicLayout,
    children: [
      { path: paths.signIn, Component: SignInPage },
      { path: paths.forgotPassword, Component: ForgotPasswordPage },
      { path: paths.resetPassword, Component: ResetPasswordPage },
      { path: paths.join, Component: JoinRoomPage },
    ],
  },
];
