import { useTeam, type Team } from '@versicle/core/team';
import { Link, User, UserMinus, UserPlus, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { paths } from '../../paths';
import {
  Button,
  Dialog,
  EmptyState,
  ErrorState,
  IconButton,
  IconTile,
  ListRow,
  LoadingState,
  Page,
  QrCard,
  Stack,
  Text,
} from '../../ui';

function VolunteerList({ team: { rows, loadError, reload } }: { team: Team }): ReactElement {
  const { t } = useTranslation('team');
  if (rows === undefined) {
    return loadError ? <ErrorState message={loadError} onRetry={reload} /> : <LoadingState />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        illustration={<IconTile icon={Users} />}
        title={t('emptyTitle')}
        message={t('explanation')}
      />
    );
  }
  return (
    <Stack gap="sm">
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
              onClick={removeVolunteer}
            />
          }
        />
      ))}
      <Text variant="caption">{t('explanation')}</Text>
    </Stack>
  );
}

export function TeamPage(): ReactElement {
  const { t } = useTranslation('team');
  const team = useTeam();
  const { invitation } = team;
  return (
    <Page
      title={t('title')}
      subtitle={team.roomName}
      parentPath={paths.settings}
      actions={
        team.rows && (
          <Button
            variant="primary"
            icon={UserPlus}
            isLoading={team.isInviting}
            onClick={team.inviteVolunteer}
          >
            {t('invite')}
          </Button>
        )
      }
    >
      <VolunteerList team={team} />
      {invitation && (
        <Dialog
          title={t('invite')}
          description={t('invitationHint')}
          onClose={team.closeInvitation}
        >
          <QrCard
            value={invitation.url}
            label={t('invitationQr')}
            code={invitation.code}
            caption={invitation.caption}
          />
          <Button size="large" icon={Link} onClick={invitation.share}>
            {t('copyLink')}
          </Button>
        </Dialog>
      )}
    </Page>
  );
}
