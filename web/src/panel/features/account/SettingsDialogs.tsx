import { useChangePasswordForm, useDeleteAccountForm, useSignUpForm } from '@versicle/core/account';
import { useLicenceForm } from '@versicle/core/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Form, FormTextField } from '../../ui';
import { EmailField, PasswordField } from './CredentialFields';

interface SettingsDialogProps {
  onClose: () => void;
}

export function SignUpDialog({ onClose }: SettingsDialogProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useSignUpForm(onClose);
  return (
    <Dialog title={t('upgradeTitle')} description={t('upgradeMessage')} onClose={onClose}>
      <Form form={form} submitLabel={t('signUp')}>
        <EmailField control={form.control} name="email" />
        <PasswordField control={form.control} name="password" isNew />
      </Form>
    </Dialog>
  );
}

export function ChangePasswordDialog({ onClose }: SettingsDialogProps): ReactElement {
  const { t } = useTranslation('account');
  const form = useChangePasswordForm(onClose);
  return (
    <Dialog title={t('changePassword')} description={t('changePasswordIntro')} onClose={onClose}>
      <Form form={form} submitLabel={t('savePassword')}>
        <PasswordField control={form.control} name="currentPassword" label={t('currentPassword')} />
        <PasswordField control={form.control} name="newPassword" label={t('newPassword')} isNew />
      </Form>
    </Dialog>
  );
}

export function DeleteAccountDialog({ onClose }: SettingsDialogProps): ReactElement {
  const form = useDeleteAccountForm();
  return (
    <Dialog title={form.title} description={form.warning} onClose={onClose}>
      <Form form={form} submitLabel={form.title} isDestructive>
        {form.needsPassword && <PasswordField control={form.control} name="password" />}
      </Form>
    </Dialog>
  );
}

export function LicenceDialog({ onClose }: SettingsDialogProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useLicenceForm(onClose);
  return (
    <Dialog title={t('licence')} description={t('licenceIntro')} onClose={onClose}>
      <Form form={form} submitLabel={t('common:save')}>
        <FormTextField
          control={form.control}
          name="ccliLicenceNumber"
          label={t('ccliLicenceNumber')}
          inputMode="numeric"
        />
        <FormTextField
          control={form.control}
          name="streamingLicenceNumber"
          label={t('streamingLicenceNumber')}
          hint={t('streamingLicenceHint')}
          inputMode="numeric"
        />
      </Form>
    </Dialog>
  );
}
