import { useMediaEditor } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Notice, SegmentedControl, TextArea, TextField } from '../../ui';
import { EditorFrame } from './EditorFrame';
import { FilePreview } from './FilePreview';
import { segmentPaths } from '../library/libraryPaths';
import { UploadNotice } from './UploadNotice';

export function MediaEditorPage(): ReactElement {
  const { t } = useTranslation('media', { keyPrefix: 'editor' });
  const editor = useMediaEditor(useParams().id);
  const { control, fileError } = editor;
  const { errors } = useFormState({ control });
  return (
    <EditorFrame
      editor={editor}
      parentPath={segmentPaths.media}
      preview={
        <>
          <FilePreview editor={editor} />
          {fileError ? (
            <Notice tone="error">{fileError}</Notice>
          ) : (
            <UploadNotice mediaSlide={editor.mediaSlide} />
          )}
        </>
      }
    >
      <SegmentedControl label={t('fit')} {...editor.fit} />
      <TextField
        {...control.register('title')}
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        error={errors.title?.message}
      />
      <TextField
        {...control.register('autoAdvanceSec')}
        label={t('autoAdvance')}
        placeholder={t('autoAdvancePlaceholder')}
        hint={t('autoAdvanceHint')}
        inputMode="numeric"
        error={errors.autoAdvanceSec?.message}
      />
      <TextArea
        {...control.register('notes')}
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        rows={4}
        error={errors.notes?.message}
      />
    </EditorFrame>
  );
}
