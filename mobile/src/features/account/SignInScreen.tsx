import { useNavigation } from '@react-navigation/native';
import { useSignInForm } from '@versicle/core/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { EmailField, PasswordField } from './CredentialFields';
import { FormScreen } from './FormScreen';
import { useCloseScreen } from './useCloseScreen';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const form = useSignInForm(useCloseScreen());
  return (
    <FormScreen
      title={t('signIn')}
      heading={t('signInHeading')}
      message={t('signInIntro')}
      form={form}
      submitLabel={t('signIn')}
      secondaryAction={
        <Button
          label={t('forgotPassword')}
          variant="link"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
