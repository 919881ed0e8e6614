import { useChangePasswordForm } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';
import { useCloseScreen } from './useCloseScreen';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const form = useChangePasswordForm(useCloseScreen());
  return (
    <FormScreen
      title={t('changePassword')}
      message={t('changePasswordIntro')}
      form={form}
      submitLabel={t('savePassword')}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
