import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Room } from '../api';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { saveRecord } from '../records';
import { useAppDispatch } from '../store/hooks';
import { createRoom } from './thunks';

const MAX_ROOM_NAME_LENGTH = 60;

export interface RoomNameFormOptions {
  /** The room to rename. Without it, the form creates a room and opens it. */
  room?: Room;
  onSaved?: () => void;
}

export function useRoomNameForm({ room, onSaved }: RoomNameFormOptions = {}): ValidatedForm<{
  name: string;
}> {
  const { t } = useTranslation('rooms');
  const dispatch = useAppDispatch();
  return useValidatedForm({
    schema: z.object({
      name: z
        .string()
        .trim()
        .min(1, t('nameRequired'))
        // The server counts code points, whereas `max` counts UTF-16 code units.
        .refine(
          name => [...name].length <= MAX_ROOM_NAME_LENGTH,
          t('nameTooLong', { maxLength: MAX_ROOM_NAME_LENGTH }),
        ),
    }),
    defaultValues: { name: room?.name ?? '' },
    onSubmit({ name }) {
      dispatch(room === undefined ? createRoom(name) : saveRecord('rooms', { ...room, name }));
      onSaved?.();
    },
  });
}
