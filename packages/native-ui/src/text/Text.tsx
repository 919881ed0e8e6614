import { colors, fontSizes } from '@versicle/core/theme';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamilies } from './fontFamilies';

export const textStyles = StyleSheet.create({
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: fontSizes.display,
    lineHeight: 44,
    letterSpacing: -1.2,
  },
  title: {
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.title,
    lineHeight: 29,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.heading,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  label: { fontFamily: fontFamilies.bold, fontSize: fontSizes.body + 1, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: fontSizes.body, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: fontSizes.body, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: fontSizes.caption, lineHeight: 17 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: fontSizes.caption + 1, lineHeight: 18 },
  small: { fontFamily: fontFamilies.bold, fontSize: fontSizes.overline, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.overline,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fontFamilies.mono, fontSize: fontSizes.caption, lineHeight: 18 },
  code: {
    fontFamily: fontFamilies.mono,
    fontSize: fontSizes.title + 4,
    lineHeight: 36,
    letterSpacing: 4,
  },
});

export type TextVariant = keyof typeof textStyles;
export type ColorName = keyof typeof colors;

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      {...textProps}
      style={[textStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
