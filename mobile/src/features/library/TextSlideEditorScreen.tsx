import { splitSlides } from '@versicle/core/slides';
import { useTextSlideEditor } from '@versicle/core/textSlides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/screenMap';
import { Card, FormTextField } from '../../ui';
import { AutoAdvanceField } from './AutoAdvanceField';
import { LongSlideNotice } from './LongSlideNotice';
import { RecordEditorScreen } from './RecordEditorScreen';
import type { LibraryParamList } from './screens';

export function TextSlideEditorScreen({
  route,
}: ScreenProps<LibraryParamList, 'TextSlideEditor'>): ReactElement {
  const { t } = useTranslation(['songEditor', 'library']);
  const editor = useTextSlideEditor(route.params?.textSlideId);
  const { control, textSlide } = editor;
  const slideCount = t('slideCount', { count: splitSlides(textSlide.text).length });

  return (
    <RecordEditorScreen editor={editor} deleteLabel={t('library:textSlide.delete')}>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('library:textSlide.titlePlaceholder')}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('library:textSlide.text')}
          hint={`${slideCount} · ${t('library:textSlide.textHint')}`}
          multiline
          inputStyle={styles.text}
        />
        <LongSlideNotice text={textSlide.text} onSplit={editor.setText} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label={t('notes')}
          hint={t('notesHint')}
          multiline
        />
        <AutoAdvanceField {...editor.autoAdvance} />
      </Card>
    </RecordEditorScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
