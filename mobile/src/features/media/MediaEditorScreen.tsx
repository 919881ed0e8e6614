import { useMediaEditor } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenMap';
import { Card, FormTextField, Notice, SegmentedControl } from '../../ui';
import { RecordEditorScreen } from '../library/RecordEditorScreen';
import { FilePreview } from './FilePreview';
import type { MediaParamList } from './screens';
import { UploadNotice } from './UploadNotice';

export function MediaEditorScreen({
  route,
}: ScreenProps<MediaParamList, 'MediaEditor'>): ReactElement {
  const { t } = useTranslation('media', { keyPrefix: 'editor' });
  const editor = useMediaEditor(route.params.mediaSlideId);
  const { control, fileError } = editor;
  return (
    <RecordEditorScreen editor={editor}>
      <FilePreview editor={editor} />
      {fileError ? (
        <Notice tone="error" message={fileError} />
      ) : (
        <UploadNotice mediaSlide={editor.mediaSlide} />
      )}
      <SegmentedControl label={t('fit')} {...editor.fit} />
      <Card>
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
        <FormTextField
          control={control}
          name="notes"
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          multiline
        />
      </Card>
    </RecordEditorScreen>
  );
}
