import { selectTranscript } from '@versicle/core/captions';
import { useAppSelector } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../ui';
import styles from './captions.module.css';

export function Transcript(): ReactElement {
  const { t } = useTranslation('captions');
  const { finalLines, interimText } = useAppSelector(selectTranscript);
  return (
    <Card className={styles.transcript}>
      <Text as="h2" variant="overline">
        {t('transcript')}
      </Text>
      <section aria-label={t('transcript')} tabIndex={0} className={styles.lines}>
        <Stack>
          {finalLines.map(line => (
            <div key={line.at} dir="auto">
              {line.text}
            </div>
          ))}
          <div dir="auto" className={styles.interim}>
            {interimText || (finalLines.length === 0 && t('waitingForSpeech'))}
          </div>
        </Stack>
      </section>
    </Card>
  );
}
