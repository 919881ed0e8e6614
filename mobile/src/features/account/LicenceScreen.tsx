import { useLicenceForm } from '@versicle/core/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, useUnsavedChangesGuard } from '../../ui';
import { FormScreen } from './FormScreen';

export function LicenceScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useLicenceForm(() => leaveScreen());
  const { leaveScreen } = useUnsavedChangesGuard(form.isDirty);
  return (
    <FormScreen
      title={t('licence')}
      message={t('licenceIntro')}
      form={form}
      submitLabel={t('common:save')}
    >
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
    </FormScreen>
  );
}
