import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFeedback } from '../feedback';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { useAppDispatch } from '../store';
import {
  createCurrentPasswordSchema,
  createEmailSchema,
  createNewPasswordSchema,
} from './credentialSchemas';
import { signIn, signUp, type Credentials } from './thunks';

const emptyCredentials: Credentials = { email: '', password: '' };

export function useSignInForm(onSignedIn: () => void): ValidatedForm<Credentials> {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  return useValidatedForm({
    schema: z.object({ email: createEmailSchema(t), password: createCurrentPasswordSchema(t) }),
    defaultValues: emptyCredentials,
    fieldErrors: { invalid_credentials: { name: 'password' } },
    async onSubmit(credentials) {
      await dispatch(signIn(credentials));
      onSignedIn();
    },
  });
}

export function useSignUpForm(onSignedUp: () => void): ValidatedForm<Credentials> {
  const { t } = useTranslation('account');
  const { showToast } = useFeedback();
  const dispatch = useAppDispatch();
  return useValidatedForm({
    schema: z.object({ email: createEmailSchema(t), password: createNewPasswordSchema(t) }),
    defaultValues: emptyCredentials,
    fieldErrors: {
      email_taken: { name: 'email' },
      validation_failed: { name: 'email', message: t('emailInvalid') },
    },
    async onSubmit(credentials) {
      await dispatch(signUp(credentials));
      showToast({ message: t('accountCreated') });
      onSignedUp();
    },
  });
}
