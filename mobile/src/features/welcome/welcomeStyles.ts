import { spacing } from '@versicle/core/theme';
import { StyleSheet } from 'react-native';
import { SCREEN_GAP } from '../../ui';

const column = {
  width: '100%',
  maxWidth: 440,
  alignSelf: 'center',
  paddingHorizontal: 14,
} as const;

export const welcomeStyles = StyleSheet.create({
  content: {
    ...column,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingVertical: spacing.lg,
  },
  headerButton: { alignSelf: 'flex-end' },
  message: { fontSize: 17, lineHeight: 23 },
  actions: { ...column, gap: SCREEN_GAP, paddingBottom: spacing.sm },
});
