import { formatKey } from '@versicle/core/songs';
import { colors, radii } from '@versicle/core/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE } from './fontScale';
import { Text } from './Text';

/** Shows a song's key. It renders nothing when `musicalKey` is empty. */
export function KeyBadge({ musicalKey }: { musicalKey?: string | null }): ReactElement | null {
  if (!musicalKey) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="mono"
        color="textMuted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.text}
      >
        {formatKey(musicalKey)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  text: { fontSize: 12 },
});
