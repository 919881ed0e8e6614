import NativeSlider, {
  type SliderProps as NativeSliderProps,
} from '@react-native-community/slider';
import { colors, sizes } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';
import { Text } from './Text';

interface SliderProps extends Pick<
  NativeSliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'step' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
  /** `value` with its unit, such as "72 pt". */
  valueText: string;
}

export function Slider({ label, valueText, ...sliderProps }: SliderProps): ReactElement {
  return (
    <View>
      <View style={commonStyles.row}>
        <Text variant="overline" color="textMuted" style={commonStyles.fill}>
          {label}
        </Text>
        <Text variant="mono">{valueText}</Text>
      </View>
      <NativeSlider
        {...sliderProps}
        accessibilityLabel={label}
        // The native slider ignores aria props, and would speak a percentage of its range.
        accessibilityValue={{ text: valueText }}
        aria-valuenow={sliderProps.value}
        aria-valuetext={valueText}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.white}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
