import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './FollowerHeader.module.css';

interface FollowerHeaderProps {
  /** Undefined until the first update arrives. */
  roomName: string | undefined;
  isOffline: boolean;
  children: ReactNode;
}

export function FollowerHeader({
  roomName,
  isOffline,
  children,
}: FollowerHeaderProps): ReactElement {
  const { t } = useTranslation('output');
  const onlineStatus = roomName === undefined ? 'connecting' : 'live';
  const status = isOffline ? 'offline' : onlineStatus;

  return (
    <header className={styles.header}>
      <div className={styles.titles}>
        <h1 className={styles.roomName}>{roomName ?? 'Versicle'}</h1>
        <p role="status" className={clsx(styles.status, styles[status])}>
          {t(`follower.${status}`)}
        </p>
      </div>
      {children}
    </header>
  );
}
