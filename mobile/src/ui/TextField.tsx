import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { commonInputProps, Field, fieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  leading,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          // iOS scrolls the caret above the keyboard only if a multiline input does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...commonInputProps}
          {...inputProps}
          style={[fieldStyles.input, inputProps.multiline && fieldStyles.multiline, inputStyle]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
