import { useAccount } from '@versicle/core/account';
import { useSettings } from '@versicle/core/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Page, Stack, Text } from '../../ui';
import { AccountRows, ChurchRows, DeviceRows } from './SettingsRows';

function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack as="section" gap="sm">
      <Text as="h2" variant="overline">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function SettingsPage(): ReactElement {
  const { t } = useTranslation('account');
  const { role, displayName } = useAccount();
  const { appVersion } = useSettings();
  return (
    <Page title={t('settings')} subtitle={displayName}>
      {role === 'guest' && <Notice tone="warning">{t('guestNotice')}</Notice>}
      {role === 'volunteer' && <Notice>{t('volunteerNotice')}</Notice>}
      <SettingsSection title={t('account')}>
        <AccountRows />
      </SettingsSection>
      {role !== 'volunteer' && (
        <SettingsSection title={t('church')}>
          <ChurchRows />
        </SettingsSection>
      )}
      <SettingsSection title={t('device')}>
        <DeviceRows />
      </SettingsSection>
      <Text variant="caption">{t('version', { version: appVersion })}</Text>
    </Page>
  );
}
