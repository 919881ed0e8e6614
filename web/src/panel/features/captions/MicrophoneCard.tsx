import { selectMicrophoneLevel } from '@versicle/core/captions';
import { useAppSelector } from '@versicle/core/store';
import { colors } from '@versicle/core/theme';
import { Mic } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Text } from '../../ui';
import styles from './captions.module.css';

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
    <Card className={styles.microphoneOn}>
      <Row role="status" gap="md">
        <Mic size={24} color={colors.error} />
        <div>
          <Text variant="strong">{t('microphoneOn')}</Text>
          <Text variant="caption">{statusText}</Text>
        </div>
      </Row>
      {hasMeter && <ProgressBar label={t('level')} fraction={level} />}
    </Card>
  );
}
