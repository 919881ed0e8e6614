import { Search } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { Field, type FieldProps } from './Field';

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Field
      {...{ label, isLabelHidden, hint, error, leading, trailing }}
      renderControl={controlProps => (
        <input dir="auto" autoComplete="off" {...controlProps} {...inputProps} />
      )}
    />
  );
}

export function TextArea({
  label,
  isLabelHidden,
  hint,
  error,
  ...textAreaProps
}: Omit<FieldProps, 'leading' | 'trailing'> & ComponentProps<'textarea'>): ReactElement {
  return (
    <Field
      {...{ label, isLabelHidden, hint, error }}
      renderControl={controlProps => <textarea dir="auto" {...controlProps} {...textAreaProps} />}
    />
  );
}

export function SearchField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      type="search"
      isLabelHidden
      placeholder={props.label}
      leading={<Search size={20} />}
      {...props}
    />
  );
}
