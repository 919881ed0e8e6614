import { useNavigation } from '@react-navigation/native';
import { useForgotPasswordForm } from '@versicle/core/account';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import { Button, EmptyState, Header, Screen } from '../../ui';
import { EmailField } from './CredentialFields';
import { FormScreen } from './FormScreen';
import type { AccountParamList } from './screens';

export function ForgotPasswordScreen({
  route,
}: ScreenProps<AccountParamList, 'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const form = useForgotPasswordForm(route.params.email);

  if (form.requestedEmail !== null) {
    return (
      <Screen header={<Header title={t('resetPassword')} onBack={navigation.goBack} />}>
        <EmptyState
          icon={MailCheck}
          title={t('resetSentTitle')}
          message={t('resetSentMessage', { email: form.requestedEmail })}
        >
          <Button label={t('backToSignIn')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('resetPassword')}
      heading={t('forgotPassword')}
      message={t('forgotIntro')}
      form={form}
      submitLabel={t('sendResetLink')}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
