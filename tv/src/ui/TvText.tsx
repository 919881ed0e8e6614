import { Text, type TextProps } from '@versicle/native-ui/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const sizeStyles = StyleSheet.create({
  title: { fontSize: 48, lineHeight: 56 },
  label: { fontSize: 32, lineHeight: 40 },
  body: { fontSize: 28, lineHeight: 36 },
  caption: { fontSize: 24, lineHeight: 30 },
});

interface TvTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof sizeStyles;
}

/** Text that is readable across a room, in the units of ScaledOverlay. */
export function TvText({ variant = 'body', ...textProps }: TvTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      variant={variant}
      maxFontSizeMultiplier={1.2}
      style={sizeStyles[variant]}
    />
  );
}
