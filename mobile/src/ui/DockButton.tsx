import { colors, radii } from '@versicle/core/theme';
import type { ColorName } from '@versicle/native-ui/text';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_MAX_FONT_SCALE } from './fontScale';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const activeLabelColors = { tinted: 'primary', solid: 'onPrimary' } satisfies Record<
  string,
  ColorName
>;

interface DockButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
  /** The appearance while `isActive` is true. */
  activeVariant?: keyof typeof activeLabelColors;
}

/** An icon above a short label: one equal-width cell of the dock or the tab bar. */
export function DockButton({
  icon: Icon,
  label,
  isActive = false,
  activeVariant = 'tinted',
  style,
  ...touchableProps
}: DockButtonProps): ReactElement {
  const labelColor = isActive ? activeLabelColors[activeVariant] : 'textMuted';
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isActive && styles[activeVariant], style]}
    >
      <Icon size={20} color={colors[labelColor]} />
      <Text
        variant="small"
        color={labelColor}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.field,
  },
  tinted: { backgroundColor: colors.primaryTint },
  solid: { backgroundColor: colors.primary },
});
