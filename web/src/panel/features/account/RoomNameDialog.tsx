import { useRoomNameForm, type RoomNameFormOptions } from '@versicle/core/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Form, FormTextField } from '../../ui';

export function RoomNameDialog({
  room,
  onClose,
  onSaved = onClose,
}: RoomNameFormOptions & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const form = useRoomNameForm({ room, onSaved });
  return (
    <Dialog title={room ? t('renameRoom') : t('newRoom')} onClose={onClose}>
      <Form form={form} submitLabel={room ? t('common:save') : t('createRoom')}>
        <FormTextField control={form.control} name="name" label={t('roomName')} />
      </Form>
    </Dialog>
  );
}
