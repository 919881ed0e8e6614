import { selectConnectionStatus } from '@versicle/core/live';
import { useAppSelector } from '@versicle/core/store';
import { CloudAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '../../paths';
import { Button, EmptyState, IconTile, Page } from '../../ui';

/** A browser may cache a failed module request, so the retry is a reload, which needs the server. */
export function ImportUnavailablePage(): ReactElement {
  const { t } = useTranslation(['import', 'panel']);
  const isConnected = useAppSelector(selectConnectionStatus) === 'connected';
  return (
    <Page title={t('title')} parentPath={paths.library}>
      <EmptyState
        illustration={<IconTile icon={CloudAlert} />}
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
      >
        <Button variant="primary" disabled={!isConnected} onClick={() => location.reload()}>
          {t('panel:crash.reload')}
        </Button>
      </EmptyState>
    </Page>
  );
}
