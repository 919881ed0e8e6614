import { colors } from '@versicle/core/theme';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

/** The warm background gradient. It fills its parent and ignores touches. */
export const Glow = memo(function Glow(): ReactElement {
  const primaryId = useId();
  const secondaryId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={primaryId}>
            <Stop offset={0} stopColor={colors.glowPrimary} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.glowPrimary} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={secondaryId}>
            <Stop offset={0} stopColor={colors.glowSecondary} stopOpacity={0.09} />
            <Stop offset={1} stopColor={colors.glowSecondary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={18} cy={0} rx={84} ry={34} fill={`url(#${primaryId})`} />
        <Ellipse cx={104} cy={44} rx={58} ry={23} fill={`url(#${secondaryId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { backgroundColor: colors.background, pointerEvents: 'none' },
});
