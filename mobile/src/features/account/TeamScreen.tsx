import { useNavigation } from '@react-navigation/native';
import { useTeam, type Team } from '@versicle/core/team';
import Share2 from 'lucide-react-native/icons/share-2';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  IconTile,
  ListRow,
  LoadingState,
  QrCard,
  Screen,
} from '../../ui';
import { Footnote } from './Footnote';

function VolunteerList({ team: { rows, loadError, reload } }: { team: Team }): ReactElement {
  const { t } = useTranslation('team');
  if (rows === undefined) {
    return loadError ? (
      <ErrorState title={t('loadFailed')} message={loadError} onRetry={reload} />
    ) : (
      <LoadingState />
    );
  }
  if (rows.length === 0) {
    return <EmptyState icon={Users} title={t('emptyTitle')} message={t('explanation')} />;
  }
  return (
    <>
      {rows.map(({ id, name, subtitle, removeVolunteer }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={subtitle}
          leading={<IconTile icon={User} />}
          trailing={
            <IconButton
              icon={UserMinus}
              label={t('removeVolunteer', { name })}
              onPress={removeVolunteer}
            />
          }
        />
      ))}
      <Footnote>{t('explanation')}</Footnote>
    </>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const team = useTeam();
  const { invitation } = team;
  return (
    <Screen
      header={<Header title={t('title')} subtitle={team.roomName} onBack={navigation.goBack} />}
      footer={
        team.rows && (
          <Button
            label={t('invite')}
            icon={UserPlus}
            isLoading={team.isInviting}
            onPress={team.inviteVolunteer}
          />
        )
      }
    >
      <VolunteerList team={team} />
      <BottomSheet
        isVisible={invitation !== null}
        title={t('invite')}
        subtitle={t('invitationHint')}
        onClose={team.closeInvitation}
      >
        {invitation && (
          <>
            <QrCard
              value={invitation.url}
              label={t('invitationQr')}
              code={invitation.code}
              caption={invitation.caption}
            />
            <Button
              label={t('shareLink')}
              variant="secondary"
              icon={Share2}
              onPress={invitation.share}
            />
          </>
        )}
      </BottomSheet>
    </Screen>
  );
}
