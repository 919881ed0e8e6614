import { colors } from '@versicle/core/theme';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

export const BOTTOM_FADE_HEIGHT = 28;

/** Fades the bottom edge of a sibling list, whose content needs BOTTOM_FADE_HEIGHT of padding. */
export function BottomFade(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={BOTTOM_FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
