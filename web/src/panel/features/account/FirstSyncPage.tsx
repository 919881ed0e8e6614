import { useAccount } from '@versicle/core/account';
import { useFirstSync } from '@versicle/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Text } from '../../ui';
import { OnboardingPage } from './OnboardingPage';

export function FirstSyncPage(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { signOutLabel, requestSignOut } = useAccount();
  const { fraction, progressText, errorMessage, retry } = useFirstSync();
  if (errorMessage !== undefined) {
    return (
      <OnboardingPage title={t('firstSyncFailed')} message={errorMessage}>
        <Button variant="primary" size="large" onClick={retry}>
          {t('common:retry')}
        </Button>
        <Button variant="text" onClick={requestSignOut}>
          {signOutLabel}
        </Button>
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage title={t('firstSyncTitle')} message={t('firstSyncMessage')}>
      <ProgressBar label={t('firstSyncTitle')} fraction={fraction} />
      <Text variant="caption">{progressText}</Text>
    </OnboardingPage>
  );
}
