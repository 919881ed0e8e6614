import { colors, radii, spacing } from '@versicle/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from './Card';
import { Text } from './Text';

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
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={label} style={styles.quietZone}>
        <QRCode value={value} size={size} color={colors.black} backgroundColor={colors.white} />
      </View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  quietZone: { padding: spacing.lg, borderRadius: radii.field, backgroundColor: colors.white },
});
