import { colors, radii } from '@versicle/core/theme';
import { StyleSheet } from 'react-native';

export const previewStyles = StyleSheet.create({
  /** A display in miniature. */
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.black,
  },
});
