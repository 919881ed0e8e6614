import { spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** The heading of a group of rows or cards. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm, marginLeft: spacing.xs } });
