import { useDisplayAddress, usePairingForm } from '@versicle/core/displays';
import { selectCurrentRoom } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Dialog, Form, FormTextField } from '../../ui';

/**
 * A display's QR code opens this dialog, with the pairing code as the URL fragment. It never
 * submits by itself: an untrusted link must not attach a display to a room.
 */
export function PairDialog(): ReactElement {
  const { t } = useTranslation('displays');
  const navigate = useNavigate();
  const roomName = useAppSelector(state => selectCurrentRoom(state)?.name);
  const address = useDisplayAddress();
  const closeDialog = (): void => void navigate(paths.displays, { replace: true });
  const form = usePairingForm(closeDialog, useLocation().hash.slice(1));

  return (
    <Dialog
      title={t('pair.title')}
      description={t('pair.description', { roomName })}
      onClose={closeDialog}
    >
      <Form form={form} submitLabel={t('pair.submit')}>
        <FormTextField
          control={form.control}
          name="code"
          label={t('pair.code')}
          hint={t('pair.hint', { address })}
          spellCheck={false}
        />
      </Form>
    </Dialog>
  );
}
