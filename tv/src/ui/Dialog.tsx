import { colors } from '@versicle/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScaledOverlay } from './ScaledOverlay';
import { TvText } from './TvText';

interface DialogProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** A panel in the top right corner, clear of Android TV's keyboard. The output stays visible. */
export function Dialog({ title, message, children }: DialogProps): ReactElement {
  return (
    <ScaledOverlay style={styles.scrim}>
      <View role="dialog" aria-label={title} style={styles.panel}>
        <View style={styles.header}>
          <TvText role="heading" variant="title" numberOfLines={3}>
            {title}
          </TvText>
          <TvText color="textMuted">{message}</TvText>
        </View>
        {children}
      </View>
    </ScaledOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'flex-end', backgroundColor: `${colors.black}66` },
  panel: {
    width: 720,
    gap: 16,
    padding: 40,
    borderRadius: 48,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  header: { gap: 8, marginBottom: 16 },
});
