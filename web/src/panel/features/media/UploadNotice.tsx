import type { MediaSlide } from '@versicle/core/api';
import { useUploadStatus } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, ProgressBar, Text } from '../../ui';

/** Shows an upload's progress or failure. It renders nothing once the server has the file. */
export function UploadNotice({ mediaSlide }: { mediaSlide?: MediaSlide }): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUploadStatus(mediaSlide);
  if (upload?.fraction !== undefined) {
    return (
      <Card>
        <Text variant="strong">{upload.text}</Text>
        <ProgressBar label={upload.text} fraction={upload.fraction} />
      </Card>
    );
  }
  return (
    upload && (
      <Notice
        tone={upload.retryUpload ? 'error' : 'info'}
        action={upload.retryUpload && <Button onClick={upload.retryUpload}>{t('retry')}</Button>}
      >
        <Text variant="strong">{upload.text}</Text>
        {upload.hint}
      </Notice>
    )
  );
}
