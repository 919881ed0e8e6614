import { useNavigation } from '@react-navigation/native';
import { useRooms, type RoomRow } from '@versicle/core/rooms';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Header, IconButton, IconTile, ListRow, Screen, useSheet } from '../../ui';
import { Footnote } from './Footnote';
import { RoomNameSheet } from './RoomNameSheet';

function RoomListRow({ row }: { row: RoomRow }): ReactElement {
  const { t } = useTranslation();
  const menuSheet = useSheet();
  const { name } = row.room;
  return (
    <>
      <ListRow
        title={name}
        subtitle={row.subtitle}
        leading={<IconTile icon={DoorOpen} color={row.isCurrent ? 'primary' : 'textMuted'} />}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('optionsFor', { name })}
            variant="muted"
            onPress={() => menuSheet.open()}
          />
        }
        isHighlighted={row.isCurrent}
        onPress={row.open}
      />
      <ActionSheet
        isVisible={menuSheet.isVisible}
        title={name}
        actions={row.actions}
        icons={{ rename: Pencil, delete: Trash }}
        onClose={menuSheet.close}
      />
    </>
  );
}

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const newRoomSheet = useSheet();
  const { rows, roomToRename, closeRenameDialog } = useRooms(openLiveControl);

  function openLiveControl(): void {
    navigation.navigate('Tabs', { screen: 'Live' }, { pop: true });
  }

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          subtitle={t('roomCount', { count: rows.length })}
          onBack={navigation.goBack}
        >
          <IconButton
            icon={Plus}
            label={t('newRoom')}
            variant="primary"
            onPress={() => newRoomSheet.open()}
          />
        </Header>
      }
    >
      {rows.map(row => (
        <RoomListRow key={row.room.id} row={row} />
      ))}
      <Footnote>{t('explanation')}</Footnote>
      <RoomNameSheet
        isVisible={newRoomSheet.isVisible}
        title={t('newRoom')}
        onClose={newRoomSheet.close}
        onSaved={openLiveControl}
      />
      <RoomNameSheet
        isVisible={roomToRename !== undefined}
        title={t('renameRoom')}
        room={roomToRename}
        onClose={closeRenameDialog}
      />
    </Screen>
  );
}
