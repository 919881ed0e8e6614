import { fontSizes, spacing } from '@versicle/core/theme';
import type { ColorName } from '@versicle/native-ui/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, Text } from '../../ui';

interface TimerFaceProps {
  caption: string;
  timeText: string;
  color?: ColorName;
}

export function TimerFace({ caption, timeText, color }: TimerFaceProps): ReactElement {
  return (
    <View style={styles.face}>
      <Text variant="bodyBold" color="textMuted" isCentered numberOfLines={2}>
        {caption}
      </Text>
      <Text
        role="timer"
        variant="mono"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.time}
      >
        {timeText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  time: { fontSize: fontSizes.display, lineHeight: 52, letterSpacing: -1 },
});
