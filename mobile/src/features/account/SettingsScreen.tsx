import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@versicle/core/account';
import { selectCurrentRoom, selectIsVolunteer } from '@versicle/core/session';
import { useSettings } from '@versicle/core/settings';
import { useAppSelector } from '@versicle/core/store';
import Copyright from 'lucide-react-native/icons/copyright';
import DoorOpen from 'lucide-react-native/icons/door-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button, Header, Notice, Screen, SectionLabel } from '../../ui';
import { ExportLibraryRow } from '../import/ExportLibraryRow';
import { Footnote } from './Footnote';
import { NavigationRow } from './NavigationRow';
import { RoomNameSheet } from './RoomNameSheet';

function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { role, signOutLabel, requestSignOut } = useAccount();
  if (role === 'guest') {
    return (
      <>
        <Notice tone="warning" message={t('guestNotice')} />
        <NavigationRow
          icon={UserPlus}
          title={t('signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <NavigationRow
          icon={LogIn}
          title={t('signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </>
    );
  }
  return (
    <>
      {role === 'account' && (
        <NavigationRow
          icon={KeyRound}
          title={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <NavigationRow
        icon={LogOut}
        title={signOutLabel}
        hasChevron={false}
        onPress={requestSignOut}
      />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'rooms']);
  const navigation = useNavigation();
  const { displayName, deleteLabel } = useAccount();
  const settings = useSettings();
  const isOwner = !useAppSelector(selectIsVolunteer);
  const room = useAppSelector(selectCurrentRoom) ?? undefined;
  const [openSheet, setOpenSheet] = useState<'roomName' | 'language' | null>(null);

  return (
    <Screen
      header={<Header title={t('settings')} subtitle={displayName} onBack={navigation.goBack} />}
    >
      <SectionLabel>{t('account')}</SectionLabel>
      <AccountRows />
      {isOwner && (
        <>
          <SectionLabel>{t('church')}</SectionLabel>
          <NavigationRow
            icon={DoorOpen}
            title={t('rooms:roomName')}
            subtitle={room?.name}
            onPress={() => setOpenSheet('roomName')}
          />
          <NavigationRow
            icon={Copyright}
            title={t('licence')}
            subtitle={settings.licenceSummary}
            onPress={() => navigation.navigate('Licence')}
          />
          <ExportLibraryRow />
        </>
      )}
      <SectionLabel>{t('device')}</SectionLabel>
      <NavigationRow
        icon={Languages}
        title={t('language')}
        subtitle={settings.languageName}
        onPress={() => setOpenSheet('language')}
      />
      <NavigationRow
        icon={Server}
        title={t('serverAddress')}
        subtitle={settings.serverUrl}
        onPress={() => navigation.navigate('ServerAddress')}
      />
      {isOwner && (
        <Button
          label={deleteLabel}
          variant="destructive"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
      <Footnote>{t('version', { version: settings.appVersion })}</Footnote>
      <RoomNameSheet
        isVisible={openSheet === 'roomName'}
        title={t('rooms:renameRoom')}
        room={room}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        isVisible={openSheet === 'language'}
        title={t('language')}
        actions={settings.languageOptions}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
