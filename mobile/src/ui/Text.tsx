import {
  Text as BaseText,
  textStyles,
  type TextProps,
  type TextVariant,
} from '@versicle/native-ui/text';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './fontScale';

// Text that is already large grows less, so that a long word still fits a line.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.8,
};

/** Android limits fontSize but not lineHeight, so above the limit this scales both itself. */
function AndroidText(props: TextProps & { variant: TextVariant }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = props.maxFontSizeMultiplier;
  if (props.allowFontScaling === false || !maxFontScale || fontScale <= maxFontScale) {
    return <BaseText {...props} />;
  }
  const { fontSize, lineHeight } = {
    ...textStyles[props.variant],
    ...StyleSheet.flatten(props.style),
  };
  const scaledStyle = { fontSize: fontSize * maxFontScale, lineHeight: lineHeight * maxFontScale };
  return <BaseText {...props} allowFontScaling={false} style={[props.style, scaledStyle]} />;
}

/** Text that follows the system's font scale, up to the limit of its variant. */
export function Text({ variant = 'body', ...textProps }: TextProps): ReactElement {
  const PlatformText = Platform.OS === 'android' ? AndroidText : BaseText;
  return (
    <PlatformText
      variant={variant}
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
