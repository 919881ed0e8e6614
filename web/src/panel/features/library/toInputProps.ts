import type { TextBinding } from '@versicle/core/songEditor';
import type { ChangeEvent } from 'react';

interface InputProps {
  value: string;
  error: string | undefined;
  onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) => void;
}

/** Converts `binding` to the props of a TextField or TextArea. */
export function toInputProps({ value, error, onChangeText }: TextBinding): InputProps {
  return { value, error, onChange: event => onChangeText(event.target.value) };
}
