import { colors, radii, spacing } from '@versicle/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from './Card';
import { Text } from './Text';
import { useIsShortWindow } from './windowLayout';

interface QrCardProps {
  /** The encoded text. */
  value: string;
  /** The accessible name of the image. */
  label: string;
  /** The short code that can be typed instead of scanning. */
  code?: string;
  caption?: string;
  size?: number;
  children?: ReactNode;
}

export function QrCard({
  value,
  label,
  code,
  caption,
  size = 200,
  children,
}: QrCardProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Card style={[styles.card, isShortWindow ? styles.sideBySide : styles.stacked]}>
      <View accessible role="img" aria-label={label} style={styles.quietZone}>
        <QRCode value={value} size={size} color={colors.black} backgroundColor={colors.white} />
      </View>
      <View style={styles.details}>
        {code ? (
          <Text variant="code" selectable allowFontScaling={false}>
            {code}
          </Text>
        ) : null}
        {caption ? (
          <Text variant="caption" color="textMuted" isCentered>
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  stacked: { paddingVertical: spacing.xl },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-evenly' },
  details: { flexShrink: 1, alignItems: 'center', gap: spacing.md },
  quietZone: { padding: spacing.lg, borderRadius: radii.field, backgroundColor: colors.white },
});
