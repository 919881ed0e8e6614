import { colors, fontSizes, radii, spacing } from '@versicle/core/theme';
import { fontFamilies } from '@versicle/native-ui/text';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_FONT_SCALE } from './fontScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A translated message. It replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const commonInputProps = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textMuted,
  // Android paints selectionColor opaque behind the text; its theme supplies a translucent amber.
  selectionColor: Platform.select({ ios: colors.primary }),
} as const;

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  // Makes a box around a Text as high as one around an input, at every font scale.
  selectBox: { paddingVertical: 9 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // The box shows the focus state, so the input has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: fontSizes.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
