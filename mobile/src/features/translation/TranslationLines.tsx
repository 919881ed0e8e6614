import type { SongFormState } from '@versicle/core/songEditor';
import { spacing } from '@versicle/core/theme';
import { useTranslationEditor } from '@versicle/core/translation';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text, TextField } from '../../ui';

interface TranslationLinesProps {
  editor: SongFormState;
  language: string;
}

export function TranslationLines({ editor, language }: TranslationLinesProps): ReactElement {
  const { t } = useTranslation('translation');
  const translation = useTranslationEditor(editor, language);
  return (
    <>
      <Notice title={translation.progress} message={translation.hint} />
      {translation.canDraft && (
        <Button
          label={t('draft')}
          variant="secondary"
          icon={Languages}
          isLoading={translation.isDrafting}
          onPress={translation.draftLines}
        />
      )}
      {translation.lines.map(({ source, text }) => (
        <View key={source} style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {source}
          </Text>
          <TextField
            label={t('lineLabel', { source })}
            isLabelHidden
            value={text}
            onChangeText={nextText => translation.changeLine({ source, text: nextText })}
          />
        </View>
      ))}
      <Button
        label={translation.removeLabel}
        variant="muted"
        onPress={translation.removeLanguage}
      />
    </>
  );
}

const styles = StyleSheet.create({ line: { gap: spacing.xs } });
