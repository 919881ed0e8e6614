import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { formatPairingCode } from '../output';
import { useAppDispatch } from '../store';
import { parseInvitationLink, type InvitationLink } from './invitationLink';
import { joinRoom } from './joinRoom';

const MAX_NAME_LENGTH = 60;

export interface JoinRoomForm extends ValidatedForm<{ code: string; name: string }> {
  /** Fills in the code from a scanned QR code. Returns false if `text` is not an invitation. */
  applyScan: (text: string) => boolean;
}

export function useJoinRoomForm(onJoined: () => void, initialCode = ''): JoinRoomForm {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const [scannedLink, setScannedLink] = useState<InvitationLink | null>(null);
  const form = useValidatedForm({
    schema: z.object({
      code: z.string().trim().min(1, t('codeRequired')),
      name: z
        .string()
        .trim()
        .min(1, t('nameRequired'))
        .max(MAX_NAME_LENGTH, t('nameTooLong', { maxLength: MAX_NAME_LENGTH })),
    }),
    defaultValues: { code: formatPairingCode(initialCode), name: '' },
    fieldErrors: {
      code_unknown: { name: 'code', message: t('codeUnknown') },
      code_expired: { name: 'code' },
    },
    async onSubmit({ code, name }) {
      const serverUrl =
        scannedLink && formatPairingCode(scannedLink.code) === code
          ? scannedLink.serverUrl
          : undefined;
      if (await dispatch(joinRoom({ code, name, serverUrl }))) {
        onJoined();
      }
    },
  });

  function applyScan(text: string): boolean {
    const link = parseInvitationLink(text);
    if (link !== null) {
      setScannedLink(link);
      form.setValue('code', formatPairingCode(link.code), { shouldValidate: true });
    }
    return link !== null;
  }

  return { ...form, applyScan };
}
