import { useRoomNameForm } from '@versicle/core/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, FormTextField } from '../../ui';
import { OnboardingPage } from './OnboardingPage';

export function NameRoomPage(): ReactElement {
  const { t } = useTranslation('welcome', { keyPrefix: 'nameRoom' });
  const form = useRoomNameForm();
  return (
    <OnboardingPage title={t('title')} message={t('message')}>
      <Form form={form} submitLabel={t('submit')}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('label')}
          placeholder={t('placeholder')}
          autoFocus
        />
      </Form>
    </OnboardingPage>
  );
}
