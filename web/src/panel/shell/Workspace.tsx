import { selectAppPhase } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { Onboarding } from '../features/account/Onboarding';
import { DropToImport } from '../features/import/DropToImport';
import { TopBar } from './TopBar';
import styles from './Workspace.module.css';

/** The frame of every page that needs an open room. */
export function Workspace(): ReactElement {
  if (useAppSelector(selectAppPhase) !== 'ready') {
    return <Onboarding />;
  }
  return (
    <div className={styles.workspace}>
      <TopBar />
      <main className={styles.content}>
        <Outlet />
      </main>
      <DropToImport />
    </div>
  );
}
