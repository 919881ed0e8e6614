import { useNavigation } from '@react-navigation/native';
import { useShareLink } from '@versicle/core/displays';
import { formatAddress } from '@versicle/core/output';
import { useShare } from '@versicle/core/share';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  EmptyState,
  Header,
  IconButton,
  Notice,
  QrCard,
  Screen,
  Text,
  useIsShortWindow,
} from '../../ui';
import { CaptionsSwitch } from '../captions/CaptionsSwitch';
import { TranslationSwitchRow } from '../translation/TranslationSwitchRow';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation('share');
  const navigation = useNavigation();
  const share = useShare();
  const shareLink = useShareLink();
  const isShortWindow = useIsShortWindow();
  const { link, followerCount, isConnected, isCodeOnScreen } = share;
  const header = (
    <Header title={t('title')} subtitle={share.roomName} onBack={navigation.goBack}>
      {link && (
        <IconButton icon={Share2} label={t('shareLink')} onPress={() => shareLink(link.url)} />
      )}
    </Header>
  );

  if (link === null) {
    return (
      <Screen header={header}>
        <EmptyState icon={QrCode} title={t('unavailableTitle')} message={t('unavailableMessage')} />
      </Screen>
    );
  }
  const actions = (
    <View>
      <Button
        label={t(isCodeOnScreen ? 'hideCode' : 'showCode')}
        icon={isCodeOnScreen ? MonitorOff : Monitor}
        variant={isCodeOnScreen ? 'secondary' : 'primary'}
        isDisabled={!isConnected}
        onPress={share.toggleCodeOnScreen}
      />
      {share.canReplaceCode && (
        <Button
          label={t('newCode.action')}
          variant="muted"
          isDisabled={!isConnected}
          isLoading={share.isReplacingCode}
          onPress={share.replaceCode}
        />
      )}
    </View>
  );
  // In a short window, a footer would cover part of the QR code.
  return (
    <Screen header={header} footer={!isShortWindow && actions}>
      {!isConnected && <Notice tone="warning" message={t('offlineNotice')} />}
      <QrCard value={link.url} label={t('qrCode')} code={link.code} caption={t('explanation')}>
        <Text variant="caption" color="textSecondary" isCentered selectable>
          {formatAddress(link.url)}
        </Text>
        {isConnected && (
          <Chip label={t('followerCount', { followerCount })} icon={Users} isSelected />
        )}
      </QrCard>
      <TranslationSwitchRow />
      <CaptionsSwitch />
      {isShortWindow && actions}
    </Screen>
  );
}
