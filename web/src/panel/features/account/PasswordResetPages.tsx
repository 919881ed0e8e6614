import { useForgotPasswordForm, useResetPasswordForm } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { paths } from '../../paths';
import { Form } from '../../ui';
import { EmailField, PasswordField } from './CredentialFields';
import { NavigationButton, OnboardingPage } from './OnboardingPage';

export function ForgotPasswordPage(): ReactElement {
  const { t } = useTranslation('account');
  const form = useForgotPasswordForm();
  if (form.requestedEmail !== null) {
    return (
      <OnboardingPage
        title={t('resetSentTitle')}
        message={t('resetSentMessage', { email: form.requestedEmail })}
      >
        <NavigationButton size="large" to={paths.signIn}>
          {t('backToSignIn')}
        </NavigationButton>
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage title={t('forgotPassword')} message={t('forgotIntro')}>
      <Form form={form} submitLabel={t('sendResetLink')}>
        <EmailField control={form.control} name="email" />
      </Form>
      <NavigationButton variant="text" to={paths.signIn}>
        {t('backToSignIn')}
      </NavigationButton>
    </OnboardingPage>
  );
}

export function ResetPasswordPage(): ReactElement {
  const { t } = useTranslation('account');
  const form = useResetPasswordForm(useLocation().hash.slice(1));
  if (form.status === 'invalidLink') {
    return (
      <OnboardingPage title={t('resetInvalidTitle')} message={t('resetInvalidMessage')}>
        <NavigationButton variant="primary" size="large" to={paths.forgotPassword}>
          {t('requestNewLink')}
        </NavigationButton>
      </OnboardingPage>
    );
  }
  if (form.status === 'done') {
    return (
      <OnboardingPage title={t('passwordChanged')} message={t('resetDoneMessage')}>
        <NavigationButton variant="primary" size="large" to={paths.signIn}>
          {t('signIn')}
        </NavigationButton>
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage title={t('resetTitle')} message={t('resetIntro')}>
      <Form form={form} submitLabel={t('savePassword')}>
        <PasswordField
          control={form.control}
          name="password"
          label={t('newPassword')}
          isNew
          autoFocus
        />
      </Form>
    </OnboardingPage>
  );
}
