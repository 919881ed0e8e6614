import { useSignUpForm } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';
import { useCloseScreen } from './useCloseScreen';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('account');
  const form = useSignUpForm(useCloseScreen());
  return (
    <FormScreen
      title={t('signUp')}
      heading={t('upgradeTitle')}
      message={t('upgradeMessage')}
      form={form}
      submitLabel={t('signUp')}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
