import { spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" isCentered style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
