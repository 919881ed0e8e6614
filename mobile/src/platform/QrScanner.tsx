import { utf8toString } from '@exodus/bytes/utf8.js';
import type { QrScannerProps } from '@versicle/core/platform';
import decodeQr from 'qr/decode.js';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  isScannedCode,
  useCameraDevice,
  useObjectOutput,
  type CameraRef,
  type ScannedObjectType,
} from 'react-native-vision-camera';

const SCANNED_TYPES: ScannedObjectType[] = ['qr'];
const SNAPSHOT_INTERVAL_MS = 300;
const SNAPSHOT_WIDTH_PX = 480;

/** iOS: AVFoundation detects QR codes itself. */
function ObjectOutputScanner({ onScan, onError }: QrScannerProps): ReactElement | undefined {
  const device = useCameraDevice('back');
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text !== undefined) {
        onScan(text);
      }
    },
  });
  const outputs = useMemo(() => [objectOutput], [objectOutput]);
  return (
    device && (
      <Camera
        isActive
        device={device}
        outputs={outputs}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Returns null when the preview is not ready or the snapshot has no QR code; both throw. */
async function decodeSnapshot(camera: CameraRef): Promise<string | null> {
  let snapshot: Image | undefined;
  let image: Image | undefined;
  try {
    snapshot = await camera.takeSnapshot();
    const heightPx = Math.round((snapshot.height * SNAPSHOT_WIDTH_PX) / snapshot.width);
    image = await snapshot.resizeAsync(SNAPSHOT_WIDTH_PX, heightPx);
    const { buffer, width, height } = await image.toRawPixelDataAsync();
    return decodeQr(
      { width, height, data: new Uint8Array(buffer) },
      { textDecoder: bytes => utf8toString(bytes) },
    );
  } catch {
    return null;
  } finally {
    // Each bitmap takes megabytes of native memory, and garbage collection frees it too late.
    image?.dispose();
    snapshot?.dispose();
  }
}

/** Android: the system's detector is a vendor SDK, so preview snapshots are decoded instead. */
function SnapshotScanner({ onScan, onError }: QrScannerProps): ReactElement | undefined {
  const device = useCameraDevice('back');
  const cameraRef = useRef<CameraRef>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let isMounted = true;
    async function scanSnapshot(): Promise<void> {
      const text = cameraRef.current && (await decodeSnapshot(cameraRef.current));
      if (!isMounted) {
        return;
      }
      if (text !== null) {
        reportScan(text);
      }
      setTimeout(scanSnapshot, SNAPSHOT_INTERVAL_MS);
    }
    void scanSnapshot();
    return () => {
      isMounted = false;
    };
  }, []);

  return (
    device && (
      <Camera
        ref={cameraRef}
        isActive
        device={device}
        implementationMode="compatible"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export const QrScanner = Platform.OS === 'ios' ? ObjectOutputScanner : SnapshotScanner;
