import { colors } from '@versicle/core/theme';
import { fontFamilies } from '@versicle/native-ui/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { TvText } from './TvText';

interface AddressInputProps {
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A URL field that opens the system keyboard when it mounts. */
export function AddressInput({
  label,
  value,
  error,
  onChangeText,
  onSubmit,
}: AddressInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <TextInput
        aria-label={label}
        value={value}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        style={[styles.input, isFocused && styles.focused]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
      />
      {error !== undefined && (
        <TvText role="alert" color="error">
          {error}
        </TvText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 92,
    paddingHorizontal: 28,
    borderRadius: 28,
    borderWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 32,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.primary },
});
