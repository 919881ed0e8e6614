import { getContrastColor, parseBackground } from '@versicle/core/output';
import type { StyleOption } from '@versicle/core/styles';
import { colors, radii } from '@versicle/core/theme';
import { GradientView } from '@versicle/native-ui/output';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles, Touchable } from '../../ui';
import { Checkerboard } from './Checkerboard';

const RING_INSET = 4;

/** `value` is a colour or another value of a style's `bg`. Null leaves the swatch empty. */
interface SwatchProps extends StyleOption<string | null> {
  shape: 'circle' | 'tile';
  icon?: LucideIcon;
}

export function Swatch({
  shape,
  label,
  value,
  icon: Icon,
  isSelected,
  onSelect,
}: SwatchProps): ReactElement {
  const background = value === null ? null : parseBackground(value);
  const borderRadius = shape === 'circle' ? radii.pill : radii.tile;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.ring,
        styles[shape],
        { borderRadius: borderRadius + RING_INSET },
        isSelected && styles.selected,
      ]}
      onPress={onSelect}
    >
      <View style={[styles.sample, commonStyles.centered, { borderRadius }]}>
        {background?.kind === 'transparent' && <Checkerboard />}
        {background?.kind === 'fill' && <GradientView gradient={background.gradient} />}
        {Icon && (
          <View>
            <Icon size={20} color={value === null ? colors.text : getContrastColor(value)} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { margin: -RING_INSET, padding: 2, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.primary },
  circle: { width: 51, height: 51 },
  tile: { width: '20.2%', maxWidth: 76, height: 60 },
  sample: { flex: 1, overflow: 'hidden', borderWidth: 1, borderColor: colors.borderStrong },
});
