import { useTranslation } from 'react-i18next';
import type { MediaSlide } from '../api';
import { useAppDispatch, useAppSelector } from '../store';
import { queueUpload, selectUploadPercent, uploadsTable } from './uploads';

export interface UploadStatus {
  /** Short enough for a row, such as "Uploading 40%". */
  text: string;
  /** Says what the user can do. */
  hint: string;
  /** From 0 to 1. Present only during the upload. */
  fraction?: number;
  /** Present only after a failure. */
  retryUpload?: () => void;
}

/** Returns null once the server has the slide's file, or if there is no slide. */
export function useUploadStatus(mediaSlide: MediaSlide | undefined): UploadStatus | null {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const mediaSlideId = mediaSlide?.id ?? '';
  const upload = useAppSelector(state => uploadsTable.selectByKey(state, mediaSlideId));
  const percent = useAppSelector(state => selectUploadPercent(state, mediaSlideId));

  if (upload === undefined) {
    const isMissing = mediaSlide?.storagePath === '';
    return isMissing ? { text: t('upload.missing'), hint: t('upload.missingHint') } : null;
  }
  if (upload.failure !== null) {
    return {
      text: t('upload.failed'),
      hint: t(`errors.${upload.failure}`),
      retryUpload: () => dispatch(queueUpload(mediaSlideId, upload.file)),
    };
  }
  if (percent === null) {
    return { text: t('upload.queued'), hint: t('upload.queuedHint') };
  }
  return { text: t('upload.uploading', { percent }), hint: '', fraction: percent / 100 };
}
