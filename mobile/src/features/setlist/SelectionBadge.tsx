import { colors, radii } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, commonStyles, Text } from '../../ui';

/** Shows a row's 1-based position in the selection, or an empty ring if `selectionNumber` is 0. */
export function SelectionBadge({ selectionNumber }: { selectionNumber: number }): ReactElement {
  const isSelected = selectionNumber > 0;
  return (
    <View style={[commonStyles.centered, styles.badge, isSelected && styles.selected]}>
      {isSelected && (
        <Text variant="captionBold" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {selectionNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
