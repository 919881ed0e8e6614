import { useServerAddressForm } from '@versicle/core/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField } from '../../ui';
import { FormScreen } from './FormScreen';
import { useCloseScreen } from './useCloseScreen';

export function ServerAddressScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useServerAddressForm(useCloseScreen());
  return (
    <FormScreen
      title={t('serverAddress')}
      message={t('serverIntro')}
      form={form}
      submitLabel={t('common:save')}
      secondaryAction={
        form.fillDefaultAddress && (
          <Button label={t('serverDefault')} variant="link" onPress={form.fillDefaultAddress} />
        )
      }
    >
      <FormTextField
        control={form.control}
        name="address"
        label={t('serverAddress')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
