import type { SongFormState } from '@versicle/core/songEditor';
import { useSongTranslations } from '@versicle/core/translation';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Button, Card, Row, Text } from '../../ui';
import { TranslationLines } from './TranslationLines';

export function TranslationsCard({ editor }: { editor: SongFormState }): ReactElement {
  const { t } = useTranslation('translation');
  const { languageOptions, addOptions, expandedLanguage } = useSongTranslations(editor);
  return (
    <Card as="section">
      <Text as="h2" variant="overline">
        {t('translations')}
      </Text>
      <Text variant="caption">{t('translationsDescription')}</Text>
      <Row>
        {languageOptions.map(({ id, label, isSelected, onSelect }) => (
          <Button key={id} aria-pressed={isSelected} onClick={onSelect}>
            {label}
          </Button>
        ))}
        <ActionMenu actions={addOptions}>
          <Button icon={Plus}>{t('addLanguage')}</Button>
        </ActionMenu>
      </Row>
      {expandedLanguage && (
        <TranslationLines key={expandedLanguage} editor={editor} language={expandedLanguage} />
      )}
    </Card>
  );
}
