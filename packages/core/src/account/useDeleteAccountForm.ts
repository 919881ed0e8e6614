import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFeedback } from '../feedback';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { selectSongCount } from '../library';
import { recordSelectors } from '../records';
import { useAppDispatch, useAppSelector } from '../store';
import { createCurrentPasswordSchema } from './credentialSchemas';
import { deleteAccount } from './thunks';
import { useAccount } from './useAccount';

export interface DeleteAccountForm extends ValidatedForm<{ password: string }> {
  title: string;
  /** Names what will be deleted. */
  warning: string;
  needsPassword: boolean;
}

export function useDeleteAccountForm(): DeleteAccountForm {
  const { t, i18n } = useTranslation('account');
  const { confirm, showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const { role, deleteLabel } = useAccount();
  const needsPassword = role !== 'guest';
  const songCount = useAppSelector(selectSongCount);
  const roomCount = useAppSelector(state => recordSelectors.rooms.selectAll(state).length);

  const form = useValidatedForm({
    schema: z.object({ password: needsPassword ? createCurrentPasswordSchema(t) : z.string() }),
    defaultValues: { password: '' },
    fieldErrors: { invalid_credentials: { name: 'password', message: t('passwordWrong') } },
    async onSubmit({ password }) {
      const isConfirmed = await confirm({
        title: t('deleteConfirmTitle'),
        message: t('deleteConfirmMessage'),
        confirmLabel: t('deleteConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await dispatch(deleteAccount(needsPassword ? password : undefined));
        showToast({ message: t('deleted') });
      }
    },
  });

  return {
    ...form,
    needsPassword,
    title: deleteLabel,
    warning: t('deleteWarning', {
      songs: t('songCount', { count: songCount }),
      rooms: i18n.t('rooms:roomCount', { count: roomCount }),
    }),
  };
}
