import { useFeedbackState } from '@versicle/core/feedback';
import { colors, sizes, spacing } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from './Notice';

/** Renders the current toast below the header, where it covers neither the dock nor the keyboard. */
export function ToastHost(): ReactElement | null {
  const { toast, dismissToast } = useFeedbackState();
  const top = Math.max(useSafeAreaInsets().top, spacing.screenMargin) + sizes.header + 6;

  if (!toast) {
    return null;
  }
  const { action } = toast;
  const dismissingAction = action && {
    label: action.label,
    onSelect(): void {
      dismissToast();
      action.onSelect();
    },
  };
  return (
    <View style={[styles.host, { top }]}>
      <Notice {...toast} isAnnounced action={dismissingAction} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    backgroundColor: colors.surfaceElevated,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
