import { buildTextSlides } from '@versicle/core/slides';
import { useTextSlideEditor, type TextSlideEditor } from '@versicle/core/textSlides';
import { Trash } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Card, IconButton, TextArea, TextField } from '../../ui';
import { AutoAdvanceField } from './AutoAdvanceField';
import { EditorColumns, EditorPage } from './EditorPage';
import { useInputProps } from './formFields';
import { segmentPaths } from './libraryPaths';
import { LongSlideNotice } from './LongSlideNotice';
import { MissingRecordPage } from './MissingRecordPage';
import { getSlideIndexAtCaret, SlidePreview } from './SlidePreview';
import { useLeaveEditor } from './useLeaveEditor';

export function TextSlideEditorPage(): ReactElement {
  const { textSlideId } = useParams();
  return (
    <TextSlideFrame
      key={textSlideId}
      textSlideId={textSlideId === 'new' ? undefined : textSlideId}
    />
  );
}

function TextSlideFrame({ textSlideId }: { textSlideId: string | undefined }): ReactElement {
  const { t } = useTranslation('library');
  const editor = useTextSlideEditor(textSlideId);
  const { isNew, isDirty, deleteTextSlide } = editor;
  const leaveEditor = useLeaveEditor(segmentPaths.media, isDirty);
  if (textSlideId && isNew && !isDirty) return <MissingRecordPage />;

  return (
    <EditorPage
      title={t(isNew ? 'textSlide.newTitle' : 'textSlide.editTitle')}
      parentPath={segmentPaths.media}
      isLive={editor.isLive}
      actions={
        deleteTextSlide && (
          <IconButton
            icon={Trash}
            label={t('textSlide.delete')}
            onClick={() => deleteTextSlide(leaveEditor)}
          />
        )
      }
      onSave={() => editor.saveTextSlide(leaveEditor)}
    >
      <TextSlideForm editor={editor} />
    </EditorPage>
  );
}

function TextSlideForm({ editor }: { editor: TextSlideEditor }): ReactElement {
  const { t } = useTranslation(['songEditor', 'library']);
  const { control, textSlide } = editor;
  const [caretSlideIndex, setCaretSlideIndex] = useState(0);
  const slides = buildTextSlides(textSlide);
  const slideIndex = Math.min(caretSlideIndex, Math.max(slides.length - 1, 0));

  return (
    <EditorColumns
      aside={
        <SlidePreview kind="text" title={textSlide.title} slides={slides} slideIndex={slideIndex} />
      }
    >
      <Card>
        <TextField
          label={t('title')}
          placeholder={t('library:textSlide.titlePlaceholder')}
          {...useInputProps(control, 'title')}
        />
        <TextArea
          label={t('library:textSlide.text')}
          hint={t('library:textSlide.textHint')}
          rows={10}
          onSelect={event => setCaretSlideIndex(getSlideIndexAtCaret(event.currentTarget))}
          {...useInputProps(control, 'text')}
        />
        <LongSlideNotice text={textSlide.text} onSplit={editor.setText} />
      </Card>
      <Card>
        <TextArea label={t('notes')} hint={t('notesHint')} {...useInputProps(control, 'notes')} />
        <AutoAdvanceField binding={editor.autoAdvance} />
      </Card>
    </EditorColumns>
  );
}
