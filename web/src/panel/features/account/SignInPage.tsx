import { useSignInForm } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Form, Row } from '../../ui';
import { EmailField, PasswordField } from './CredentialFields';
import { NavigationButton, OnboardingPage } from './OnboardingPage';

export interface SignInState {
  /** The page to open after signing in, such as a TV's pairing link. */
  returnPath: string;
}

export function SignInPage(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigate = useNavigate();
  const returnPath = (useLocation().state as SignInState | null)?.returnPath ?? paths.live;
  const form = useSignInForm(() => navigate(returnPath, { replace: true }));
  return (
    <OnboardingPage title={t('signIn')} heading={t('signInHeading')} message={t('signInIntro')}>
      <Form form={form} submitLabel={t('signIn')}>
        <EmailField control={form.control} name="email" />
        <PasswordField control={form.control} name="password" />
      </Form>
      <Row justify="space-between">
        <NavigationButton variant="text" to={returnPath}>
          {t('common:back')}
        </NavigationButton>
        <NavigationButton variant="text" to={paths.forgotPassword}>
          {t('forgotPassword')}
        </NavigationButton>
      </Row>
    </OnboardingPage>
  );
}
