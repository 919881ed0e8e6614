import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ANONYMOUS_HEADERS, toRequestError } from '../api';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { useOperator } from '../store';
import {
  createCurrentPasswordSchema,
  createEmailSchema,
  createNewPasswordSchema,
} from './credentialSchemas';

export interface ForgotPasswordForm extends ValidatedForm<{ email: string }> {
  /** The address for which a link was requested, or null before the request. */
  requestedEmail: string | null;
}

export function useForgotPasswordForm(initialEmail = ''): ForgotPasswordForm {
  const { t } = useTranslation('account');
  const { http } = useOperator().services;
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const form = useValidatedForm({
    schema: z.object({ email: createEmailSchema(t) }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await http.post('/auth/password-reset', { email }, { headers: ANONYMOUS_HEADERS });
      setRequestedEmail(email);
    },
  });
  return { ...form, requestedEmail };
}

export interface ResetPasswordForm extends ValidatedForm<{ password: string }> {
  status: 'editing' | 'done' | 'invalidLink';
}

/** `token` is the fragment of the link in the reset mail. */
export function useResetPasswordForm(token: string): ResetPasswordForm {
  const { t } = useTranslation('account');
  const { http } = useOperator().services;
  const [status, setStatus] = useState<ResetPasswordForm['status']>(
    token === '' ? 'invalidLink' : 'editing',
  );
  const form = useValidatedForm({
    schema: z.object({ password: createNewPasswordSchema(t) }),
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      try {
        await http.post(
          '/auth/password-reset/confirm',
          { token, password },
          { headers: ANONYMOUS_HEADERS },
        );
        setStatus('done');
      } catch (error) {
        if (!['code_expired', 'code_unknown'].includes(toRequestError(error).code)) {
          throw error;
        }
        setStatus('invalidLink');
      }
    },
  });
  return { ...form, status };
}

export function useChangePasswordForm(
  onChanged: () => void,
): ValidatedForm<{ currentPassword: string; newPassword: string }> {
  const { t } = useTranslation('account');
  const { http, feedback } = useOperator().services;
  return useValidatedForm({
    schema: z.object({
      currentPassword: createCurrentPasswordSchema(t),
      newPassword: createNewPasswordSchema(t),
    }),
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldErrors: { invalid_credentials: { name: 'currentPassword', message: t('passwordWrong') } },
    async onSubmit(passwords) {
      await http.post('/auth/password', passwords);
      feedback.showToast({ message: t('passwordChanged') });
      onChanged();
    },
  });
}
