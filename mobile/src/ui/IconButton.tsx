import { colors, radii, sizes } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

const iconColors = {
  outline: colors.text,
  primary: colors.onPrimary,
  plain: colors.text,
  muted: colors.textMuted,
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof iconColors;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'outline',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        variant === 'primary' && styles.primary,
        style,
      ]}
    >
      <Icon size={20} color={iconColors[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  primary: { backgroundColor: colors.primary },
});
