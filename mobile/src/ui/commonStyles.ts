import { colors, spacing } from '@versicle/core/theme';
import { StyleSheet } from 'react-native';

/** Maximum width of a single column of content on a tablet. */
const READABLE_WIDTH = 680;

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** A row whose buttons stay equally high when one label wraps. */
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  hidden: { display: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.38 },
  /** Surface of the header, dock and tab bar. */
  floating: {
    backgroundColor: colors.surfaceTranslucent,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopColor: colors.borderStrong,
  },
});
