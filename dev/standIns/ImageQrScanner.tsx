import type { QrScannerProps } from '@versicle/core/platform';
import { colors } from '@versicle/core/theme';
import decodeQr from 'qr/decode.js';
import type { ChangeEvent, CSSProperties, ReactElement } from 'react';

const labelStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeContent: 'center',
  color: colors.textMuted,
  font: '13px system-ui',
  cursor: 'pointer',
};

async function decodeImage(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(bitmap, 0, 0);
  return decodeQr(context.getImageData(0, 0, bitmap.width, bitmap.height), { timeLimit: 5_000 });
}

/** Stands in for the camera: decodes the QR code in an image file. */
export function ImageQrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  function scanFile(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file !== undefined) {
      decodeImage(file).then(onScan, onError);
    }
    event.target.value = '';
  }

  return (
    <label style={labelStyle}>
      Choose an image of a QR code
      <input type="file" accept="image/*" hidden onChange={scanFile} />
    </label>
  );
}
