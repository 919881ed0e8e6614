import type { MediaSlide } from '@versicle/core/api';
import { useUploadStatus } from '@versicle/core/media';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ProgressBar, Text } from '../../ui';

/** Shows an upload's progress or failure. It renders nothing once the server has the file. */
export function UploadNotice({
  mediaSlide,
}: {
  mediaSlide: MediaSlide | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUploadStatus(mediaSlide);
  if (upload === null) {
    return null;
  }
  const { text, hint, fraction, retryUpload } = upload;
  if (fraction !== undefined) {
    return (
      <Card>
        <Text variant="captionBold">{text}</Text>
        <ProgressBar label={text} fraction={fraction} />
      </Card>
    );
  }
  if (retryUpload) {
    return (
      <Notice
        tone="error"
        title={text}
        message={hint}
        action={{ label: t('retry'), onSelect: retryUpload }}
      />
    );
  }
  return <Notice icon={CloudUpload} title={text} message={hint} />;
}
