import { selectIsSessionRevoked, startGuestSession } from '@versicle/core/session';
import { useAppDispatch, useAppSelector } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Button, Notice, Stack, Text } from '../../ui';
import { NavigationButton, OnboardingPage } from './OnboardingPage';
import type { SignInState } from './SignInPage';

export function WelcomePage(): ReactElement {
  const { t } = useTranslation(['welcome', 'account']);
  const dispatch = useAppDispatch();
  const isSessionRevoked = useAppSelector(selectIsSessionRevoked);
  const navigate = useNavigate();
  const { pathname, search, hash } = useLocation();
  const signInState: SignInState = { returnPath: pathname + search + hash };
  return (
    <OnboardingPage
      title={t('getStarted')}
      heading={
        <Trans
          t={t}
          i18nKey="account:panelHeadline"
          components={{ accent: <Text as="span" variant="display" tone="primary" /> }}
        />
      }
      message={t('tagline')}
    >
      {isSessionRevoked && <Notice>{t('sessionRevoked')}</Notice>}
      <Stack gap="sm">
        <Button variant="primary" size="large" onClick={() => dispatch(startGuestSession())}>
          {t('getStarted')}
        </Button>
        <Button size="large" onClick={() => navigate(paths.signIn, { state: signInState })}>
          {t('signIn')}
        </Button>
        <NavigationButton variant="text" to={paths.join}>
          {t('joinRoom')}
        </NavigationButton>
      </Stack>
    </OnboardingPage>
  );
}
