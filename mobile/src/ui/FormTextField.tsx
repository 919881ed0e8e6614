import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of react-hook-form. Error messages are shown verbatim. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      error={fieldState.error?.message}
      {...textFieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
