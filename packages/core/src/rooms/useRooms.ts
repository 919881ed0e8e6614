import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '../api';
import { useDateFormatter } from '../dates';
import { useFeedback, type MenuAction } from '../feedback';
import { deleteRecord } from '../records';
import { selectCurrentRoomId } from '../session';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectRoomsByLastUse } from './selectors';
import { openRoom } from './thunks';

export interface RoomRow {
  room: Room;
  subtitle: string;
  isCurrent: boolean;
  open: () => void;
  actions: MenuAction[];
}

export interface RoomList {
  rows: RoomRow[];
  /** The room whose name dialog is open. */
  roomToRename: Room | undefined;
  closeRenameDialog: () => void;
}

export function useRooms(onOpened: () => void): RoomList {
  const { t } = useTranslation(['rooms', 'common']);
  const { confirm } = useFeedback();
  const formatDate = useDateFormatter();
  const dispatch = useAppDispatch();
  const rooms = useAppSelector(selectRoomsByLastUse);
  const currentRoomId = useAppSelector(selectCurrentRoomId);
  const [roomToRename, setRoomToRename] = useState<Room>();

  async function confirmDeletion({ id, name }: Room): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteRecord('rooms', id));
    }
  }

  function buildRow(room: Room): RoomRow {
    const isCurrent = room.id === currentRoomId;
    const lastUse = room.lastUsedAt
      ? t('lastUsed', { date: formatDate(room.lastUsedAt) })
      : t('notUsedYet');
    return {
      room,
      isCurrent,
      subtitle: isCurrent ? `${t('openNow')} · ${lastUse}` : lastUse,
      open() {
        dispatch(openRoom(room.id));
        onOpened();
      },
      actions: [
        { id: 'rename', label: t('common:rename'), onSelect: () => setRoomToRename(room) },
        {
          id: 'delete',
          label: t('common:delete'),
          isDestructive: true,
          onSelect: () => void confirmDeletion(room),
        },
      ],
    };
  }

  return {
    rows: rooms.map(buildRow),
    roomToRename,
    closeRenameDialog: () => setRoomToRename(undefined),
  };
}
