import { colors, radii, sizes } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';
import { BAR_MAX_FONT_SCALE } from './fontScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={[commonStyles.floating, styles.control]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.touchable}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionBold"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: radii.field },
  touchable: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget, paddingVertical: 4 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.primary },
});
