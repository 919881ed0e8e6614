import type { DisplayLink } from '@versicle/core/api';
import { useDisplayAddress, useShareLink } from '@versicle/core/displays';
import { formatPairingCode } from '@versicle/core/output';
import { AppWindow, Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, Notice, Row, Text, TextField } from '../../ui';
import { openDisplayWindow } from './openDisplayWindow';

interface LinkDetailsDialogProps {
  link: DisplayLink;
  onClose: () => void;
}

export function LinkDetailsDialog({ link, onClose }: LinkDetailsDialogProps): ReactElement {
  const { t } = useTranslation('displays');
  const shareLink = useShareLink();
  const address = useDisplayAddress();

  return (
    <Dialog title={t('link.title')} description={link.display.name} onClose={onClose}>
      <TextField
        label={t('link.openHeading')}
        hint={t('link.openHint')}
        value={link.url}
        readOnly
        onFocus={event => event.target.select()}
      />
      <Row>
        <Button variant="primary" icon={Copy} onClick={() => shareLink(link.url)}>
          {t('link.copy')}
        </Button>
        <Button icon={AppWindow} onClick={() => openDisplayWindow(link)}>
          {t('local.submit')}
        </Button>
      </Row>
      {link.display.role === 'stream' && <Notice>{t('link.obsHint')}</Notice>}
      <Card>
        <Text as="h3" variant="overline">
          {t('link.codeHeading')}
        </Text>
        <Text variant="code" tone="primary">
          {formatPairingCode(link.code)}
        </Text>
        <Text variant="caption">{t('link.codeHint', { address })}</Text>
      </Card>
    </Dialog>
  );
}
