import { colors, radii, sizes } from '@versicle/core/theme';
import type { ColorName } from '@versicle/native-ui/text';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { commonStyles } from './commonStyles';
import { Dot } from './Dot';
import { BAR_MAX_FONT_SCALE } from './fontScale';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 38;
const TOUCH_PADDING = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When defined on a pressable chip, the chip is a radio button unless `role` says otherwise. */
  isSelected?: boolean;
  /** `neutral` is for a selection that must not look live. */
  selectionTone?: 'primary' | 'neutral';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  dotColor?: string;
  /** A section colour. The label is then dark. */
  fillColor?: string;
  labelStyle?: StyleProp<TextStyle>;
}

/** A pill-shaped option or action. Without `onPress` it is a static label. */
export function Chip({
  label,
  isSelected,
  selectionTone = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  dotColor,
  fillColor,
  labelStyle,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const outlinedLabelColor = isSelected && selectionTone === 'primary' ? 'primary' : 'text';
  const labelColor: ColorName = fillColor ? 'onSection' : outlinedLabelColor;
  const pill = (
    <View
      style={[
        styles.pill,
        isSelected && styles[selectionTone],
        fillColor !== undefined && { backgroundColor: fillColor, borderColor: fillColor },
      ]}
    >
      {dotColor ? <Dot color={dotColor} /> : null}
      {Icon && <Icon size={16} color={colors[labelColor]} />}
      <Text
        variant="captionBold"
        color={labelColor}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[commonStyles.shrink, labelStyle]}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={16} color={colors[labelColor]} />}
    </View>
  );

  if (!touchableProps.onPress) {
    return <View style={style}>{pill}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={TOUCH_PADDING}
      {...touchableProps}
      style={[styles.touchable, style]}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    height: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  neutral: { borderColor: colors.text, backgroundColor: colors.surfaceElevated },
  primary: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
