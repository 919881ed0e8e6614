import { radii } from '@versicle/core/theme';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { Card } from './Layout';
import { Text } from './Text';

interface QrCardProps {
  /** The encoded text. */
  value: string;
  /** The accessible name of the image. */
  label: string;
  /** The short code that can be typed instead of scanning. */
  code: string;
  caption: string;
}

export function QrCard({ value, label, code, caption }: QrCardProps): ReactElement {
  return (
    <Card align="center">
      <QRCodeSVG
        value={value}
        title={label}
        size={232}
        marginSize={3}
        style={{ borderRadius: radii.field }}
      />
      <Text variant="code">{code}</Text>
      <Text variant="caption">{caption}</Text>
    </Card>
  );
}
