import { selectMicrophoneLevel } from '@versicle/core/captions';
import { useAppSelector } from '@versicle/core/store';
import { colors, spacing } from '@versicle/core/theme';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, commonStyles, IconTile, ProgressBar, Text } from '../../ui';

export function MicrophoneCard({
  statusText,
  hasMeter,
}: {
  statusText: string;
  hasMeter: boolean;
}): ReactElement {
  const { t } = useTranslation('captions');
  const level = useAppSelector(selectMicrophoneLevel);
  return (
    <Card style={styles.card}>
      <View accessible role="status" style={[commonStyles.row, styles.status]}>
        <IconTile icon={Mic} color="error" />
        <View style={commonStyles.fill}>
          <Text variant="label">{t('microphoneOn')}</Text>
          <Text variant="caption" color="textSecondary">
            {statusText}
          </Text>
        </View>
      </View>
      {hasMeter && <ProgressBar label={t('level')} fraction={level} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.error, backgroundColor: colors.errorTint },
  status: { gap: spacing.md },
});
