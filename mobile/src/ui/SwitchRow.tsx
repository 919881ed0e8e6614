import { colors, durationsMs, radii } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled' | 'style'> {
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A ListRow that is one switch, so the whole row is the touch target. */
export function SwitchRow({ icon, value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      leading={icon && <IconTile icon={icon} />}
      accessory={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
});
