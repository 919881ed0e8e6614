import type { Room } from '@versicle/core/api';
import { useRoomNameForm, type RoomNameFormOptions } from '@versicle/core/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, FormTextField } from '../../ui';

function RoomNameForm(options: RoomNameFormOptions): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const { control, submit } = useRoomNameForm(options);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('roomName')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={options.room ? t('common:save') : t('createRoom')} onPress={submit} />
    </>
  );
}

interface RoomNameSheetProps {
  isVisible: boolean;
  title: string;
  /** The room to rename. Without it, the sheet creates a room. */
  room?: Room;
  onClose: () => void;
  /** Defaults to `onClose`. */
  onSaved?: () => void;
}

export function RoomNameSheet({ room, onSaved, ...sheetProps }: RoomNameSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <RoomNameForm room={room} onSaved={onSaved ?? sheetProps.onClose} />
    </BottomSheet>
  );
}
