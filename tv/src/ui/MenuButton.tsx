import { colors } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TvText } from './TvText';

interface MenuButtonProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  hasInitialFocus?: boolean;
  onPress: () => void;
}

/** The focused button is amber and larger, so colour is not the only signal. */
export function MenuButton({
  icon: Icon,
  label,
  detail,
  hasInitialFocus = false,
  onPress,
}: MenuButtonProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const color = isFocused ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      hasTVPreferredFocus={hasInitialFocus}
      style={({ pressed }) => [
        styles.button,
        isFocused && styles.focused,
        pressed && styles.pressed,
      ]}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={() => onPress()}
    >
      <Icon size={36} color={colors[color]} />
      <View style={styles.labels}>
        <TvText variant="label" color={color}>
          {label}
        </TvText>
        {detail !== undefined && (
          <TvText variant="caption" color={isFocused ? color : 'textMuted'} numberOfLines={1}>
            {detail}
          </TvText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    minHeight: 92,
    paddingHorizontal: 28,
    paddingVertical: 16,
    borderRadius: 28,
    backgroundColor: colors.surfaceElevated,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { backgroundColor: colors.primary, transform: [{ scale: 1.04 }] },
  pressed: { opacity: 0.8 },
  labels: { flex: 1 },
});
