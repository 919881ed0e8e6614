import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the system's text size setting, which react-native-web fixes at 1. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  // React Native types these as classes; react-native-web implements them with forwardRef.
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) => renderUnscaled(scaleTextProps(props, fontScale), ref);
  }
}
