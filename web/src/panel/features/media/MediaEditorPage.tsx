import { useMediaEditor } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { paths } from '../../paths';
import { Card, FormTextArea, FormTextField, Notice, SegmentedControl } from '../../ui';
import { EditorColumns } from '../library/EditorPage';
import { RecordEditorPage } from '../library/RecordEditorPage';
import { FilePreview } from './FilePreview';
import { UploadNotice } from './UploadNotice';

export function MediaEditorPage(): ReactElement {
  const editor = useMediaEditor(useParams().id);
  const { fields, fileError } = editor;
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
          <SegmentedControl {...editor.fit} />
          <FormTextField {...fields.title} />
          <FormTextField {...fields.autoAdvanceSec} />
          <FormTextArea {...fields.notes} rows={4} />
        </Card>
      </EditorColumns>
    </RecordEditorPage>
  );
}
