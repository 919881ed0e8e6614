import { MIN_PASSWORD_LENGTH } from '@versicle/core/account';
import { spacing } from '@versicle/core/theme';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, IconButton, type TextFieldProps } from '../../ui';

interface CredentialFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'enterKeyHint' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

interface PasswordFieldProps<Values extends FieldValues> extends CredentialFieldProps<Values> {
  label?: string;
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('password')}
      hint={isNew ? t('passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          variant="muted"
          style={styles.toggle}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.md } });
