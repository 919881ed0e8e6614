import { useShareLink } from '@versicle/core/displays';
import { useShare } from '@versicle/core/share';
import { Copy, Monitor, MonitorOff, Printer, QrCode, Users } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '../../paths';
import { Button, Card, EmptyState, IconTile, Notice, Page, Row, Stack, Text } from '../../ui';
import { CaptionsSwitch } from '../captions/CaptionsSwitch';
import { TranslationSwitchRow } from '../translation/TranslationSwitchRow';
import { Poster } from './Poster';
import styles from './SharePage.module.css';

export function SharePage(): ReactElement {
  const { t } = useTranslation('share');
  const share = useShare();
  const shareLink = useShareLink();
  const { link, roomName, followerCount, isConnected, isCodeOnScreen } = share;
  const pageProps = { title: t('title'), subtitle: roomName, parentPath: paths.displays };

  if (link === null) {
    return (
      <Page {...pageProps}>
        <EmptyState
          illustration={<IconTile icon={QrCode} />}
          title={t('unavailableTitle')}
          message={t('unavailableMessage')}
        />
      </Page>
    );
  }
  const actions = (
    <>
      <Button icon={Copy} onClick={() => shareLink(link.url)}>
        {t('copyLink')}
      </Button>
      <Button icon={Printer} onClick={() => window.print()}>
        {t('poster.print')}
      </Button>
    </>
  );
  return (
    <Page {...pageProps} actions={actions}>
      {!isConnected && <Notice tone="warning">{t('offlineNotice')}</Notice>}
      <Card>
        <Row gap="xxl">
          <QRCodeSVG
            className={styles.qrCode}
            value={link.url}
            level="M"
            aria-label={t('qrCode')}
          />
          <Stack gap="lg" className={styles.details}>
            <Stack gap="xs">
              <Text variant="code">{link.code}</Text>
              <Text>{link.url}</Text>
            </Stack>
            <Text tone="muted">{t('explanation')}</Text>
            {isConnected && (
              <Row role="status" className={styles.followerCount}>
                <Users size={18} />
                {t('followerCount', { followerCount })}
              </Row>
            )}
            <Row>
              <Button
                variant={isCodeOnScreen ? 'secondary' : 'primary'}
                icon={isCodeOnScreen ? MonitorOff : Monitor}
                disabled={!isConnected}
                onClick={share.toggleCodeOnScreen}
              >
                {t(isCodeOnScreen ? 'hideCode' : 'showCode')}
              </Button>
              {share.canReplaceCode && (
                <Button
                  disabled={!isConnected}
                  isLoading={share.isReplacingCode}
                  onClick={share.replaceCode}
                >
                  {t('newCode.action')}
                </Button>
              )}
            </Row>
          </Stack>
        </Row>
      </Card>
      <Card>
        <TranslationSwitchRow />
        <CaptionsSwitch />
      </Card>
      <Poster link={link} roomName={roomName} />
    </Page>
  );
}
