import { useTimerLibrary } from '@versicle/core/timers';
import { Timer } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile } from '../../ui';
import { ContentGrid } from './ContentGrid';
import { NewButton } from './NewButton';

export function TimersSegment({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('timers');
  const rows = useTimerLibrary(query);
  return rows.length === 0 && query.trim() === '' ? (
    <EmptyState
      illustration={<IconTile icon={Timer} />}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    >
      <NewButton kind="timer">{t('addFirst')}</NewButton>
    </EmptyState>
  ) : (
    <ContentGrid rows={rows} />
  );
}
