import { useMediaEditor } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { paths } from '../../paths';
import { Card, FormTextArea, FormTextField, Notice, SegmentedControl } from '../../ui';
import { EditorColumns } from '../library/EditorPage';
import { RecordEditorPage } from '../library/RecordEditorPage';
import { FilePreview } from './FilePreview';
import { UploadNotice } from './UploadNotice';

export function MediaEditorPage(): ReactElement {
  const { t } = useTranslation('media', { keyPrefix: 'editor' });
  const editor = useMediaEditor(useParams().id);
  const { control, fileError } = editor;
  return (
    <RecordEditorPage editor={editor} parentPath={paths.media}>
      <EditorColumns
        aside={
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
        <Card gap="lg">
          <SegmentedControl label={t('fit')} {...editor.fit} />
          <FormTextField
            control={control}
            name="title"
            label={t('title')}
            placeholder={t('titlePlaceholder')}
          />
          <FormTextField
            control={control}
            name="autoAdvanceSec"
            label={t('autoAdvance')}
            placeholder={t('autoAdvancePlaceholder')}
            hint={t('autoAdvanceHint')}
            inputMode="numeric"
          />
          <FormTextArea
            control={control}
            name="notes"
            label={t('notes')}
            placeholder={t('notesPlaceholder')}
            rows={4}
          />
        </Card>
      </EditorColumns>
    </RecordEditorPage>
  );
}
