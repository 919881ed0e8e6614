import { colors, radii, sizes, spacing } from '@versicle/core/theme';
import type { ColorName } from '@versicle/native-ui/text';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonStyles } from './commonStyles';
import { useIsLargeFont } from './fontScale';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const labelColors = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'error',
  link: 'primary',
  muted: 'textMuted',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `link` and `muted` have no background. */
  variant?: keyof typeof labelColors;
  /** `small` is a pill for headers and rows. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Replaces `icon` with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLoading = false,
  isDisabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const labelColor = labelColors[variant];
  const areIconsVisible = !useIsLargeFont();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], size === 'small' && styles.small, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {Icon && areIconsVisible && !isLoading && <Icon size={20} color={colors[labelColor]} />}
      <Text
        variant="label"
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={1.6}
        style={commonStyles.shrink}
      >
        {label}
      </Text>
      {TrailingIcon && areIconsVisible && <TrailingIcon size={20} color={colors[labelColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 20, borderRadius: radii.pill },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surfaceElevated,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.errorTint },
  link: { minHeight: sizes.touchTarget },
  muted: { minHeight: sizes.touchTarget },
});
