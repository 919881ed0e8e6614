import { splitSlides } from '@versicle/core/slides';
import { useTextSlideEditor } from '@versicle/core/textSlides';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/screenMap';
import { Button, Card, FormTextField, useUnsavedChangesGuard } from '../../ui';
import { AutoAdvanceField } from './AutoAdvanceField';
import { EditorScreen } from './EditorScreen';
import { LongSlideNotice } from './LongSlideNotice';
import type { LibraryParamList } from './screens';

export function TextSlideEditorScreen({
  route,
}: ScreenProps<LibraryParamList, 'TextSlideEditor'>): ReactElement {
  const { t } = useTranslation(['songEditor', 'library']);
  const editor = useTextSlideEditor(route.params?.textSlideId);
  const { leaveScreen } = useUnsavedChangesGuard(editor.isDirty);
  const { control, textSlide, deleteTextSlide } = editor;
  const slideCount = t('slideCount', { count: splitSlides(textSlide.text).length });

  return (
    <EditorScreen
      title={t(editor.isNew ? 'library:textSlide.newTitle' : 'library:textSlide.editTitle')}
      isLive={editor.isLive}
      onSave={() => editor.saveTextSlide(leaveScreen)}
    >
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
      {deleteTextSlide && (
        <Button
          label={t('library:textSlide.delete')}
          variant="destructive"
          icon={Trash}
          onPress={() => deleteTextSlide(leaveScreen)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
