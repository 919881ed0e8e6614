import { usePlatform } from '@versicle/core/platform';
import { colors, radii, spacing } from '@versicle/core/theme';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

type CameraStatus = 'requesting' | 'ready' | 'denied' | 'inSettings' | 'unavailable';

/** A camera view for QR codes. It asks for the permission, and belongs above a code field. */
export function ScannerCard({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation(['displays', 'common']);
  const { QrScanner, permissions, appLifecycle } = usePlatform();
  const [status, setStatus] = useState<CameraStatus>(QrScanner ? 'requesting' : 'unavailable');

  useEffect(() => {
    if (status === 'requesting') {
      permissions.requestPermission('camera').then(
        isGranted => setStatus(isGranted ? 'ready' : 'denied'),
        () => setStatus('unavailable'),
      );
    }
    // Android's prompt also leaves the foreground, so only a return from settings asks again.
    return status === 'inSettings'
      ? appLifecycle.onChange(isForeground => setStatus(isForeground ? 'requesting' : status))
      : undefined;
  }, [status, permissions, appLifecycle]);

  function openSettings(): void {
    setStatus('inSettings');
    void permissions.openSettings?.();
  }

  if (status === 'requesting' || status === 'ready') {
    return (
      <View style={styles.viewport}>
        {status === 'ready' && QrScanner && (
          <QrScanner onScan={onScan} onError={() => setStatus('unavailable')} />
        )}
        <View style={styles.target} />
      </View>
    );
  }
  const reason = status === 'unavailable' ? 'unavailable' : 'denied';
  return (
    <Card style={styles.explanation}>
      <IconTile icon={CameraOff} color="primary" size={56} />
      <Text role="heading" variant="heading" isCentered>
        {t(`scanner.${reason}Title`)}
      </Text>
      <Text color="textMuted" isCentered>
        {t(`scanner.${reason}Message`)}
      </Text>
      {reason === 'denied' && permissions.openSettings && (
        <Button label={t('common:openSettings')} variant="secondary" onPress={openSettings} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  target: {
    width: 208,
    height: 208,
    borderRadius: radii.dock,
    borderWidth: 3,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
});
