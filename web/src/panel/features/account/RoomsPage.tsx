import { useRooms } from '@versicle/core/rooms';
import { DoorOpen, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button, IconTile, ListRow, OverflowMenu, Page, Stack } from '../../ui';
import { RoomNameDialog } from './RoomNameDialog';

export function RoomsPage(): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const navigate = useNavigate();
  const [isCreating, setIsCreating] = useState(false);
  const { rows, roomToRename, closeRenameDialog } = useRooms(() => navigate(paths.live));
  return (
    <Page
      title={t('title')}
      subtitle={t('explanation')}
      parentPath={paths.settings}
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setIsCreating(true)}>
          {t('newRoom')}
        </Button>
      }
    >
      <Stack gap="sm">
        {rows.map(({ room, subtitle, isCurrent, open, actions }) => (
          <ListRow
            key={room.id}
            title={room.name}
            subtitle={subtitle}
            leading={<IconTile icon={DoorOpen} />}
            trailing={
              <OverflowMenu label={t('common:optionsFor', { name: room.name })} actions={actions} />
            }
            highlight={isCurrent ? 'live' : undefined}
            onClick={open}
          />
        ))}
      </Stack>
      {isCreating && (
        <RoomNameDialog onClose={() => setIsCreating(false)} onSaved={() => navigate(paths.live)} />
      )}
      {roomToRename && <RoomNameDialog room={roomToRename} onClose={closeRenameDialog} />}
    </Page>
  );
}
