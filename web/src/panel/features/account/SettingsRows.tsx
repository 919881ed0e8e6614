import { useAccount } from '@versicle/core/account';
import { selectCurrentRoom, selectIsGuest } from '@versicle/core/session';
import { useSettings } from '@versicle/core/settings';
import { useAppSelector } from '@versicle/core/store';
import { useSyncSummary } from '@versicle/core/sync';
import {
  ChevronDown,
  CloudUpload,
  Copyright,
  DoorOpen,
  KeyRound,
  Languages,
  LogIn,
  LogOut,
  Ticket,
  Trash,
  UserPlus,
  Users,
  type LucideIcon,
} from 'lucide-react';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { ActionMenu, Button, IconTile, ListRow } from '../../ui';
import { ExportLibraryRow } from '../import/ExportLibraryRow';
import { RoomNameDialog } from './RoomNameDialog';
import {
  ChangePasswordDialog,
  DeleteAccountDialog,
  LicenceDialog,
  SignUpDialog,
} from './SettingsDialogs';

type SettingsRowProps = ComponentProps<typeof ListRow> & { icon: LucideIcon };

function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactElement {
  return <ListRow leading={<IconTile icon={icon} />} {...rowProps} />;
}

function DialogRow({
  renderDialog,
  ...rowProps
}: SettingsRowProps & { renderDialog: (onClose: () => void) => ReactElement }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} onClick={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

export function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const navigate = useNavigate();
  const { role, signOutLabel, deleteLabel, requestSignOut } = useAccount();
  return (
    <>
      {role === 'guest' && (
        <>
          <DialogRow
            icon={UserPlus}
            title={t('signUp')}
            subtitle={t('upgradeTitle')}
            renderDialog={onClose => <SignUpDialog onClose={onClose} />}
          />
          <SettingsRow
            icon={LogIn}
            title={t('signIn')}
            subtitle={t('haveAccount')}
            onClick={() => navigate(paths.signIn)}
          />
        </>
      )}
      {role === 'account' && (
        <DialogRow
          icon={KeyRound}
          title={t('changePassword')}
          renderDialog={onClose => <ChangePasswordDialog onClose={onClose} />}
        />
      )}
      {role !== 'guest' && (
        <SettingsRow icon={LogOut} title={signOutLabel} onClick={requestSignOut} />
      )}
      {role !== 'volunteer' && (
        <DialogRow
          icon={Trash}
          title={deleteLabel}
          renderDialog={onClose => <DeleteAccountDialog onClose={onClose} />}
        />
      )}
    </>
  );
}

export function ChurchRows(): ReactElement {
  const { t } = useTranslation(['account', 'rooms', 'team']);
  const navigate = useNavigate();
  const { licenceSummary } = useSettings();
  const isGuest = useAppSelector(selectIsGuest);
  const room = useAppSelector(selectCurrentRoom) ?? undefined;
  return (
    <>
      {isGuest ? (
        <DialogRow
          icon={DoorOpen}
          title={t('rooms:roomName')}
          subtitle={room?.name}
          renderDialog={onClose => <RoomNameDialog room={room} onClose={onClose} />}
        />
      ) : (
        <>
          <SettingsRow
            icon={DoorOpen}
            title={t('rooms:title')}
            subtitle={room?.name}
            onClick={() => navigate(paths.rooms)}
          />
          <SettingsRow
            icon={Users}
            title={t('team:title')}
            subtitle={t('team:summary')}
            onClick={() => navigate(paths.team)}
          />
        </>
      )}
      <DialogRow
        icon={Copyright}
        title={t('licence')}
        subtitle={licenceSummary}
        renderDialog={onClose => <LicenceDialog onClose={onClose} />}
      />
      <ExportLibraryRow />
    </>
  );
}

export function DeviceRows(): ReactElement {
  const { t } = useTranslation(['account', 'sync', 'team']);
  const navigate = useNavigate();
  const { languageName, languageOptions } = useSettings();
  const syncSummary = useSyncSummary();
  return (
    <>
      <SettingsRow
        icon={Languages}
        title={t('language')}
        trailing={
          <ActionMenu actions={languageOptions}>
            <Button trailingIcon={ChevronDown} aria-label={`${t('language')}: ${languageName}`}>
              {languageName}
            </Button>
          </ActionMenu>
        }
      />
      <SettingsRow
        icon={CloudUpload}
        title={t('sync:title')}
        subtitle={syncSummary.text}
        onClick={() => navigate(paths.unsentChanges)}
      />
      <SettingsRow
        icon={Ticket}
        title={t('team:joinTitle')}
        subtitle={t('team:joinSummary')}
        onClick={() => navigate(paths.join)}
      />
    </>
  );
}
