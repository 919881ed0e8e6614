import { colors, radii, spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTranslucent,
  },
});
