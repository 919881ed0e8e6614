import { useJoinRoomForm } from '@versicle/core/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { paths } from '../../paths';
import { Form, FormTextField } from '../../ui';
import { NavigationButton, OnboardingPage } from './OnboardingPage';

export function JoinRoomPage(): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const navigate = useNavigate();
  const linkCode = useLocation().hash.slice(1);
  const form = useJoinRoomForm(() => navigate(paths.live, { replace: true }), linkCode);
  return (
    <OnboardingPage
      title={t('joinTitle')}
      message={linkCode === '' ? t('joinIntro') : t('joinLinkIntro')}
    >
      <Form form={form} submitLabel={t('join')}>
        <FormTextField
          control={form.control}
          name="code"
          label={t('code')}
          autoCapitalize="characters"
          spellCheck={false}
          autoFocus={linkCode === ''}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('name')}
          hint={t('nameHint')}
          autoComplete="name"
          autoFocus={linkCode !== ''}
        />
      </Form>
      <NavigationButton variant="text" to={paths.live}>
        {t('common:cancel')}
      </NavigationButton>
    </OnboardingPage>
  );
}
