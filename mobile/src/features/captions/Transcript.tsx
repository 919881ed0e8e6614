import { selectTranscript } from '@versicle/core/captions';
import { useAppSelector } from '@versicle/core/store';
import { fontSizes, spacing } from '@versicle/core/theme';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, commonStyles, Text } from '../../ui';

/** Fills the available height and follows the newest words. */
export function Transcript(): ReactElement {
  const { t } = useTranslation('captions');
  const { finalLines, interimText } = useAppSelector(selectTranscript);
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <Card style={commonStyles.fill}>
      <Text variant="overline" color="textMuted">
        {t('transcript')}
      </Text>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.lines}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        {finalLines.map(line => (
          <Text key={line.at} style={styles.line}>
            {line.text}
          </Text>
        ))}
        <Text color="textMuted" style={styles.line}>
          {interimText || (finalLines.length === 0 && t('waitingForSpeech'))}
        </Text>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md },
  line: { fontSize: fontSizes.heading, lineHeight: 25 },
});
