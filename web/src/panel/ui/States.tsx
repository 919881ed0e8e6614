import { CloudAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Layout';
import { Spinner } from './Spinner';
import styles from './States.module.css';
import { Text } from './Text';
import { IconTile } from './Tile';

interface EmptyStateProps {
  /** An IconTile or a SongTile. */
  illustration: ReactNode;
  title: string;
  message?: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className={styles.state}>
      {illustration}
      <Text as="h2" variant="title">
        {title}
      </Text>
      {message && <Text tone="muted">{message}</Text>}
      {children && (
        <Row justify="center" className={styles.actions}>
          {children}
        </Row>
      )}
    </div>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['common', 'panel']);
  return (
    <EmptyState
      illustration={<IconTile icon={CloudAlert} />}
      title={t('panel:errorTitle')}
      message={message}
    >
      <Button variant="primary" onClick={() => onRetry()}>
        {t('retry')}
      </Button>
    </EmptyState>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t('loading')} className={styles.state}>
      <Spinner size={28} />
    </div>
  );
}
