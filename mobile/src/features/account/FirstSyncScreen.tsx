import { useAccount } from '@versicle/core/account';
import { useFirstSync } from '@versicle/core/sync';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, ProgressBar, Screen, Text } from '../../ui';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { signOutLabel, requestSignOut } = useAccount();
  const { fraction, progressText, errorMessage, retry } = useFirstSync();
  if (errorMessage !== undefined) {
    return (
      <Screen footer={<Button label={signOutLabel} variant="muted" onPress={requestSignOut} />}>
        <ErrorState title={t('firstSyncFailed')} message={errorMessage} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState icon={CloudDownload} title={t('firstSyncTitle')} message={t('firstSyncMessage')}>
        <ProgressBar label={t('firstSyncTitle')} fraction={fraction} />
        <Text variant="caption" color="textMuted" isCentered>
          {progressText}
        </Text>
      </EmptyState>
    </Screen>
  );
}
