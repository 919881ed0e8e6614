import { useMediaLibrary } from '@versicle/core/media';
import { Images } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconTile } from '../../ui';
import { ContentGrid } from './ContentGrid';
import { NewButton } from './NewButton';

export function MediaSegment({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('media');
  const rows = useMediaLibrary(query);
  return rows.length === 0 && query.trim() === '' ? (
    <EmptyState
      illustration={<IconTile icon={Images} />}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    >
      <NewButton kind="media">{t('addFirst')}</NewButton>
    </EmptyState>
  ) : (
    <ContentGrid rows={rows} />
  );
}
