import { MIN_PASSWORD_LENGTH } from '@versicle/core/account';
import { Eye, EyeOff } from 'lucide-react';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../ui';

interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  autoFocus?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: BoundFieldProps<Values> & ComponentProps<typeof TextField>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <TextField {...textFieldProps} {...field} error={fieldState.error?.message} />;
}

export function EmailField<Values extends FieldValues>(
  props: BoundFieldProps<Values>,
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

interface PasswordFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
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
