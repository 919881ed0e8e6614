import { colors, radii } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
});
