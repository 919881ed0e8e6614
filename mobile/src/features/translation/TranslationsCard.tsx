import type { SongFormState } from '@versicle/core/songEditor';
import { useSongTranslations } from '@versicle/core/translation';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, commonStyles, MenuSheet, Text, useSheet } from '../../ui';
import { TranslationLines } from './TranslationLines';

export function TranslationsCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('translation');
  const { languageOptions, addOptions, expandedLanguage } = useSongTranslations(editor);
  const addSheet = useSheet();
  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        {t('translations')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('translationsDescription')}
      </Text>
      <View style={commonStyles.wrap}>
        {languageOptions.map(({ id, label, isSelected, onSelect }) => (
          <Chip key={id} label={label} isSelected={isSelected} onPress={onSelect} />
        ))}
        <Chip label={t('addLanguage')} icon={Plus} onPress={addSheet.open} />
      </View>
      {expandedLanguage !== undefined && (
        <TranslationLines key={expandedLanguage} editor={editor} language={expandedLanguage} />
      )}
      <MenuSheet sheet={addSheet} title={t('addLanguage')} actions={addOptions} />
    </Card>
  );
}
