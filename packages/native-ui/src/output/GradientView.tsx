import type { Gradient } from '@versicle/core/output';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

/** Fills its parent with `gradient`. */
export const GradientView = memo(function GradientView({
  gradient: { baseColor, glows },
}: {
  gradient: Gradient;
}): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: baseColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ color }, glowIndex) => (
            <RadialGradient key={glowIndex} id={`${idPrefix}${glowIndex}`}>
              <Stop offset={0} stopColor={color} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((glow, glowIndex) => (
          <Ellipse
            key={glowIndex}
            cx={glow.centerX * 100}
            cy={glow.centerY * 100}
            rx={glow.radiusX * 100}
            ry={glow.radiusY * 100}
            fill={`url(#${idPrefix}${glowIndex})`}
          />
        ))}
      </Svg>
    </View>
  );
});
