import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFeedback } from '../feedback';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { formatPairingCode, normalizeCode, PAIRING_CODE_LENGTH } from '../output';
import { usePlatform } from '../platform';
import { selectCurrentRoomId } from '../session';
import { useAppSelector } from '../store';
import { displaysApi } from './displaysApi';

const PAIRING_URL_PATTERN = /\/app\/pair#([\w-]+)$/;

interface PairingForm extends ValidatedForm<{ code: string }> {
  /** Submits the code in a scanned QR code. */
  handleScan: (text: string) => void;
}

export function usePairingForm(onPaired: () => void, initialCode = ''): PairingForm {
  const { t } = useTranslation('displays');
  const { showToast } = useFeedback();
  const { triggerHaptic } = usePlatform();
  const roomId = useAppSelector(selectCurrentRoomId) ?? '';
  const [claimDisplay] = displaysApi.useClaimDisplayMutation();
  const lastScannedText = useRef<string | null>(null);

  const form = useValidatedForm({
    schema: z.object({
      code: z
        .string()
        .overwrite(normalizeCode)
        .length(PAIRING_CODE_LENGTH, t('pair.wrongLength', { length: PAIRING_CODE_LENGTH })),
    }),
    defaultValues: { code: formatPairingCode(initialCode) },
    fieldErrors: {
      code_expired: { name: 'code', message: t('pair.expired') },
      code_unknown: { name: 'code' },
    },
    async onSubmit({ code }) {
      const { name } = await claimDisplay({ roomId, code }).unwrap();
      showToast({ message: t('pair.connected', { name }) });
      onPaired();
    },
  });

  function handleScan(text: string): void {
    // The camera reports a QR code on every frame, and a pairing code can be claimed only once.
    if (text === lastScannedText.current || form.isSubmitting) {
      return;
    }
    lastScannedText.current = text;
    const code = PAIRING_URL_PATTERN.exec(text)?.[1];
    if (code === undefined) {
      showToast({ tone: 'error', message: t('pair.foreignQrCode') });
      return;
    }
    triggerHaptic?.();
    form.setValue('code', formatPairingCode(code));
    void form.submit();
  }

  return { ...form, handleScan };
}
