import { MIN_PASSWORD_LENGTH } from '@versicle/core/account';
import { Eye, EyeOff } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, IconButton, type FormFieldProps } from '../../ui';

interface CredentialFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  autoFocus?: boolean;
}

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      label={t('email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      spellCheck={false}
      autoFocus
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
  isNew,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      type={isVisible ? 'text' : 'password'}
      label={t('password')}
      hint={isNew ? t('passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      spellCheck={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
