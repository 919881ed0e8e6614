import { Compass } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../paths';
import { Button, EmptyState, IconTile, Page, StandalonePage, Text } from '../ui';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation('panel');
  const navigate = useNavigate();
  return (
    <Page title={t('notFound.title')}>
      <EmptyState illustration={<IconTile icon={Compass} />} title={t('notFound.message')}>
        <Button variant="primary" onClick={() => navigate(paths.live)}>
          {t('notFound.openLive')}
        </Button>
      </EmptyState>
    </Page>
  );
}

export function CrashPage(): ReactElement {
  const { t } = useTranslation('panel');
  return (
    <StandalonePage title={t('errorTitle')}>
      <Text as="h1" variant="display">
        {t('errorTitle')}
      </Text>
      <Text tone="muted">{t('crash.message')}</Text>
      <Button variant="primary" size="large" onClick={() => location.assign(paths.live)}>
        {t('crash.reload')}
      </Button>
    </StandalonePage>
  );
}
