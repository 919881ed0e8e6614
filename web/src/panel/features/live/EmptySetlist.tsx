import { Plus } from 'lucide-react';
import { VisuallyHidden } from 'radix-ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button, EmptyState, SongTile } from '../../ui';

const ILLUSTRATION_SECTIONS = [
  { type: 'verse' },
  { type: 'chorus' },
  { type: 'bridge' },
  { type: 'tag' },
] as const;

export function EmptySetlist(): ReactElement {
  const { t } = useTranslation('live');
  const navigate = useNavigate();
  return (
    <>
      <VisuallyHidden.Root asChild>
        <h1>{t('tabs.Live')}</h1>
      </VisuallyHidden.Root>
      <EmptyState
        illustration={<SongTile sections={ILLUSTRATION_SECTIONS} />}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button variant="primary" size="large" icon={Plus} onClick={() => navigate(paths.library)}>
          {t('empty.add')}
        </Button>
        <Button variant="text" onClick={() => navigate(paths.displays)}>
          {t('empty.connectDisplay')}
        </Button>
      </EmptyState>
    </>
  );
}
