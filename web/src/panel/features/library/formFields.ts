import type { TextBinding } from '@versicle/core/songEditor';
import type { ChangeEvent } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

interface InputProps {
  value: string;
  error: string | undefined;
  onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => void;
}

/** Converts `binding` to the props of a TextField or TextArea. */
export function toInputProps({ value, error, onChangeText }: TextBinding): InputProps {
  return { value, error, onChange: event => onChangeText(event.target.value) };
}

/** Returns the props of a TextField or TextArea for the form field `name`. */
export function useInputProps<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>,
): InputProps & { ref: RefCallBack } {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? '',
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
}
