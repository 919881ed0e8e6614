import type { Section } from '@versicle/core/api';
import { useFocusOnError, useSectionEditor, type SongFormState } from '@versicle/core/songEditor';
import { sectionColors } from '@versicle/core/theme';
import { ChevronDown } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, Card, OverflowMenu, Row, Text, TextArea, TextField } from '../../ui';
import { AutoAdvanceField } from './AutoAdvanceField';
import { LongSlideNotice } from './LongSlideNotice';
import { getSlideIndexAtCaret } from './SlidePreview';
import styles from './SongForm.module.css';
import { toInputProps } from './toInputProps';

interface SectionCardProps {
  editor: SongFormState;
  section: Section;
  index: number;
  isJustAdded: boolean;
  /** Reports which of the section's slides has the caret. */
  onCaretMove: (sectionSlideIndex: number) => void;
}

export function SectionCard({
  editor,
  section,
  index,
  isJustAdded,
  onCaretMove,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const { name, text, ...sectionEditor } = useSectionEditor(editor, section, index);
  const inputRef = useFocusOnError<HTMLTextAreaElement>(editor, `sections.${index}`);

  useEffect(() => {
    if (isJustAdded) {
      inputRef.current?.focus();
    }
  }, [inputRef, isJustAdded]);

  return (
    <Card className={styles.section}>
      <Row className={styles.sectionHeader}>
        <ActionMenu actions={sectionEditor.typeOptions}>
          <button
            type="button"
            aria-label={t('changeTypeOf', { label: name })}
            className={styles.typeButton}
          >
            <span className={styles.typeDot} style={{ background: sectionColors[section.type] }} />
            <Text as="span" variant="strong" isSingleLine>
              {name}
            </Text>
            <ChevronDown size={18} />
          </button>
        </ActionMenu>
        <Text variant="caption">{t('slideCount', { count: sectionEditor.slideCount })}</Text>
        <OverflowMenu label={t('common:optionsFor', { name })} actions={sectionEditor.actions} />
      </Row>
      <TextArea
        ref={inputRef}
        label={t('lyricsOf', { label: name })}
        isLabelHidden
        placeholder={t('lyricsPlaceholder')}
        rows={text.value.split('\n').length}
        onSelect={event => onCaretMove(getSlideIndexAtCaret(event.currentTarget))}
        {...toInputProps(text)}
      />
      <LongSlideNotice text={text.value} onSplit={text.onChangeText} />
      {sectionEditor.areOptionsVisible && (
        <>
          <div className={styles.fieldRow}>
            <TextField label={t('label')} {...toInputProps(sectionEditor.label)} />
            <AutoAdvanceField binding={sectionEditor.autoAdvance} />
          </div>
          <TextArea
            label={t('notes')}
            hint={t('notesHint')}
            {...toInputProps(sectionEditor.notes)}
          />
        </>
      )}
    </Card>
  );
}
