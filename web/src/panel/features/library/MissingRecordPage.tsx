import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button, EmptyState, IconTile, Page } from '../../ui';

/** Shown for the address of a song, text slide or playlist that does not exist. */
export function MissingRecordPage(): ReactElement {
  const { t } = useTranslation('library');
  const navigate = useNavigate();
  return (
    <Page title={t('title')}>
      <EmptyState
        illustration={<IconTile icon={SearchX} />}
        title={t('missingTitle')}
        message={t('missingMessage')}
      >
        <Button onClick={() => navigate(paths.library)}>{t('backToLibrary')}</Button>
      </EmptyState>
    </Page>
  );
}
