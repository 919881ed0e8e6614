import type { MenuAction } from '@versicle/core/feedback';
import { openRoom, selectRoomsByLastUse } from '@versicle/core/rooms';
import { selectCurrentRoom, selectIsGuest, selectIsVolunteer } from '@versicle/core/session';
import { useAppDispatch, useAppSelector } from '@versicle/core/store';
import { ChevronDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { paths } from '../paths';
import { ActionMenu, Button } from '../ui';

export function RoomMenu(): ReactElement {
  const { t } = useTranslation('panel');
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const currentRoom = useAppSelector(selectCurrentRoom);
  const isAccountHolder = useAppSelector(
    state => !selectIsGuest(state) && !selectIsVolunteer(state),
  );

  const actions = useAppSelector(selectRoomsByLastUse).map((room): MenuAction => ({
    id: room.id,
    label: room.name,
    isSelected: room.id === currentRoom?.id,
    onSelect: () => dispatch(openRoom(room.id)),
  }));
  if (isAccountHolder) {
    actions.push(
      { id: 'rooms', label: t('sections.rooms'), onSelect: () => navigate(paths.rooms) },
      { id: 'team', label: t('sections.team'), onSelect: () => navigate(paths.team) },
    );
  }

  return (
    <ActionMenu actions={actions}>
      <Button trailingIcon={ChevronDown}>{currentRoom?.name}</Button>
    </ActionMenu>
  );
}
