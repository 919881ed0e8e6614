import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@versicle/core/account';
import { selectCurrentRoom } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import { useSyncSummary } from '@versicle/core/sync';
import { colors, spacing } from '@versicle/core/theme';
import ChartBar from 'lucide-react-native/icons/chart-bar-decreasing';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Header, Notice, Screen, Text } from '../../ui';
import { RehearsalSwitchRow } from '../report/RehearsalSwitchRow';
import { NavigationRow } from './NavigationRow';

const syncColors = { synced: colors.online, pending: colors.primary, failed: colors.error };

function UpgradeCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card style={styles.upgrade}>
      <Text role="heading" variant="title">
        {t('upgradeTitle')}
      </Text>
      <Text color="textMuted">{t('upgradeMessage')}</Text>
      <Button
        label={t('signUp')}
        style={styles.signUp}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        label={t('haveAccount')}
        variant="link"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['account', 'rooms', 'team', 'report', 'sync']);
  const navigation = useNavigation();
  const { role, displayName } = useAccount();
  const syncSummary = useSyncSummary();
  const roomName = useAppSelector(state => selectCurrentRoom(state)?.name);
  const isGuest = role === 'guest';

  return (
    <Screen header={<Header title={t('more')} subtitle={displayName} />}>
      {isGuest && <UpgradeCard />}
      {role === 'volunteer' ? (
        <Notice message={t('volunteerNotice')} />
      ) : (
        <>
          <NavigationRow
            icon={DoorOpen}
            title={t('rooms:title')}
            subtitle={isGuest ? t('needsAccount') : roomName}
            onPress={() => navigation.navigate(isGuest ? 'SignUp' : 'Rooms')}
          />
          <NavigationRow
            icon={Users}
            title={t('team:title')}
            subtitle={isGuest ? t('needsAccount') : t('team:summary')}
            onPress={() => navigation.navigate(isGuest ? 'SignUp' : 'Team')}
          />
          <NavigationRow
            icon={ChartBar}
            title={t('report:title')}
            subtitle={t('report:summary')}
            onPress={() => navigation.navigate('Report')}
          />
        </>
      )}
      <RehearsalSwitchRow />
      <NavigationRow
        icon={Settings}
        title={t('settings')}
        subtitle={t('settingsSummary')}
        onPress={() => navigation.navigate('Settings')}
      />
      <NavigationRow
        icon={CloudUpload}
        title={t('sync:title')}
        subtitle={syncSummary.text}
        dotColor={syncColors[syncSummary.status]}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
      <NavigationRow
        icon={Ticket}
        title={t('team:joinTitle')}
        subtitle={t('team:joinSummary')}
        onPress={() => navigation.navigate('JoinRoom')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  upgrade: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surfaceLive,
  },
  signUp: { marginTop: spacing.md },
});
