import { selectConnectionStatus, selectPendingCount } from '@versicle/core/live';
import { useAppSelector } from '@versicle/core/store';
import clsx from 'clsx';
import { WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusDot } from '../ui';
import styles from './ConnectionPill.module.css';

export function ConnectionPill(): ReactElement {
  const { t } = useTranslation('panel');
  const status = useAppSelector(selectConnectionStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  return (
    <div role="status" className={clsx(styles.pill, status === 'offline' && styles.offline)}>
      {status === 'offline' ? (
        <WifiOff size={18} />
      ) : (
        <StatusDot tone={status === 'connected' ? 'online' : 'primary'} />
      )}
      <span>
        {t(`connection.${status}`)}
        {status !== 'connected' && pendingCount > 0 && (
          <span className={styles.count}>
            {t('connection.pendingCount', { count: pendingCount })}
          </span>
        )}
      </span>
    </div>
  );
}
