import { useDisplayList } from '@versicle/core/displays';
import { useShareSummary } from '@versicle/core/share';
import { AppWindow, ChevronRight, Keyboard, Link, QrCode, Tv } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button, Card, EmptyState, IconTile, ListRow, Notice, Page, Stack } from '../../ui';
import { CaptionsRow } from '../captions/CaptionsRow';
import { BrowserLinkDialog, type LinkTarget } from './BrowserLinkDialog';
import { DisplayRow } from './DisplayRow';

export function DisplaysPage(): ReactElement {
  const { t } = useTranslation(['displays', 'share']);
  const navigate = useNavigate();
  const { subtitle, entries, emptyState, isConnected, canManage } = useDisplayList();
  const shareSummary = useShareSummary();
  const [linkTarget, setLinkTarget] = useState<LinkTarget | null>(null);

  const actions = canManage && (
    <>
      <Button icon={Link} onClick={() => setLinkTarget('otherDevice')}>
        {t('link.title')}
      </Button>
      <Button variant="primary" icon={Keyboard} onClick={() => navigate(paths.pair)}>
        {t('pair.enterCode')}
      </Button>
    </>
  );
  return (
    <Page title={t('title')} subtitle={subtitle} actions={actions}>
      {!isConnected && <Notice tone="warning">{t('offlineNotice')}</Notice>}
      {emptyState && (
        <Card>
          <EmptyState illustration={<IconTile icon={Tv} />} {...emptyState} />
        </Card>
      )}
      <Stack gap="sm">
        {entries.map(entry => (
          <DisplayRow key={entry.display.id} entry={entry} canManage={canManage} />
        ))}
      </Stack>
      <Stack gap="sm">
        {canManage && (
          <ListRow
            title={t('local.title')}
            subtitle={t('local.summary')}
            leading={<IconTile icon={AppWindow} />}
            trailing={<ChevronRight size={20} />}
            onClick={() => setLinkTarget('thisComputer')}
          />
        )}
        <ListRow
          title={t('share:title')}
          subtitle={shareSummary}
          leading={<IconTile icon={QrCode} />}
          trailing={<ChevronRight size={20} />}
          onClick={() => navigate(paths.share)}
        />
        <CaptionsRow />
      </Stack>
      {linkTarget && <BrowserLinkDialog target={linkTarget} onClose={() => setLinkTarget(null)} />}
      {canManage && <Outlet />}
    </Page>
  );
}
