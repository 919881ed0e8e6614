import { buildTextSlides } from '@versicle/core/slides';
import { useTextSlideEditor, type TextSlideEditor } from '@versicle/core/textSlides';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { paths } from '../../paths';
import { Card, FormTextArea, FormTextField } from '../../ui';
import { AutoAdvanceField } from './AutoAdvanceField';
import { EditorColumns } from './EditorPage';
import { LongSlideNotice } from './LongSlideNotice';
import { RecordEditorPage } from './RecordEditorPage';
import { getSlideIndexAtCaret, SlidePreview } from './SlidePreview';

export function TextSlideEditorPage(): ReactElement {
  const { id } = useParams();
  return <TextSlideFrame key={id} textSlideId={id} />;
}

function TextSlideFrame({ textSlideId }: { textSlideId: string | undefined }): ReactElement {
  const { t } = useTranslation('library');
  const editor = useTextSlideEditor(textSlideId);
  return (
    <RecordEditorPage editor={editor} parentPath={paths.media} deleteLabel={t('textSlide.delete')}>
      <TextSlideForm editor={editor} />
    </RecordEditorPage>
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
        <FormTextField
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('library:textSlide.titlePlaceholder')}
        />
        <FormTextArea
          control={control}
          name="text"
          label={t('library:textSlide.text')}
          hint={t('library:textSlide.textHint')}
          rows={10}
          onSelect={event => setCaretSlideIndex(getSlideIndexAtCaret(event.currentTarget))}
        />
        <LongSlideNotice text={textSlide.text} onSplit={editor.setText} />
      </Card>
      <Card>
        <FormTextArea control={control} name="notes" label={t('notes')} hint={t('notesHint')} />
        <AutoAdvanceField binding={editor.autoAdvance} />
      </Card>
    </EditorColumns>
  );
}
