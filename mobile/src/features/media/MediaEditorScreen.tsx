import { useMediaEditor } from '@versicle/core/media';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/screenMap';
import { Card, FormTextField, Notice, SegmentedControl } from '../../ui';
import { RecordEditorScreen } from '../library/RecordEditorScreen';
import { FilePreview } from './FilePreview';
import type { MediaParamList } from './screens';
import { UploadNotice } from './UploadNotice';

export function MediaEditorScreen({
  route,
}: ScreenProps<MediaParamList, 'MediaEditor'>): ReactElement {
  const editor = useMediaEditor(route.params.mediaSlideId);
  const { fields, fileError } = editor;
  return (
    <RecordEditorScreen editor={editor}>
      <FilePreview editor={editor} />
      {fileError ? (
        <Notice tone="error" message={fileError} />
      ) : (
        <UploadNotice mediaSlide={editor.mediaSlide} />
      )}
      <SegmentedControl {...editor.fit} />
      <Card>
        <FormTextField {...fields.title} />
        <FormTextField {...fields.autoAdvanceSec} />
        <FormTextField {...fields.notes} multiline />
      </Card>
    </RecordEditorScreen>
  );
}
