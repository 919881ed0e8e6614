import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextArea, TextField } from './TextField';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of react-hook-form. Error messages are shown verbatim. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values> & ComponentProps<typeof TextField>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <TextField {...textFieldProps} {...field} error={fieldState.error?.message} />;
}

/** The multi-line variant of FormTextField. */
export function FormTextArea<Values extends FieldValues>({
  control,
  name,
  ...textAreaProps
}: FormFieldProps<Values> & ComponentProps<typeof TextArea>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <TextArea {...textAreaProps} {...field} error={fieldState.error?.message} />;
}
