import { useDeleteAccountForm } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const form = useDeleteAccountForm();
  return (
    <FormScreen
      title={form.title}
      heading={t('deleteConfirmMessage')}
      message={form.warning}
      form={form}
      submitLabel={form.title}
      isDestructive
    >
      {form.needsPassword && (
        <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      )}
    </FormScreen>
  );
}
