import { colors, sectionColors } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../text';

interface LogoProps {
  /** Side length of the tile, in points. */
  size?: number;
}

export function Logo({ size = 56 }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={16} fill={colors.surfaceInset} />
      <Rect x={11} y={17} width={34} height={5} rx={2.5} fill={sectionColors.verse} />
      <Rect x={16} y={25.5} width={24} height={5} rx={2.5} fill={sectionColors.chorus} />
      <Rect x={21.5} y={34} width={13} height={5} rx={2.5} fill={colors.primary} />
    </Svg>
  );
}

/** The logo followed by the product name. */
export function Wordmark({ size = 56 }: LogoProps): ReactElement {
  return (
    <View style={[styles.wordmark, { gap: size * 0.22 }]}>
      <Logo size={size} />
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size / 2, lineHeight: size }}
      >
        Versicle
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ wordmark: { flexDirection: 'row', alignItems: 'center' } });
