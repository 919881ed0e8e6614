import type { MediaEditor } from '@versicle/core/media';
import { ImagePlus, Pause, Play } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../ui';
import { MediaView } from './MediaView';
import styles from './preview.module.css';

/** Shows the editor's file as a display would, or the button that picks one. */
export function FilePreview({ editor }: { editor: MediaEditor }): ReactElement {
  const { t } = useTranslation('media', { keyPrefix: 'editor' });
  const [isPlaying, setIsPlaying] = useState(false);
  const pickButtonProps = {
    icon: ImagePlus,
    isLoading: editor.isPicking,
    onClick: editor.pickFile,
  };

  if (editor.kind === undefined) {
    return (
      <div className={styles.picker}>
        <Button size="large" {...pickButtonProps}>
          {t('chooseFile')}
        </Button>
        <Text variant="caption">{t('limits')}</Text>
      </div>
    );
  }
  return (
    <>
      <div className={styles.frame}>
        <MediaView
          kind={editor.kind}
          fit={editor.fit.value}
          uri={editor.uri}
          isPlaying={isPlaying}
        />
      </div>
      <Row>
        <Button {...pickButtonProps}>{t('replaceFile')}</Button>
        {editor.kind === 'video' && (
          <Button icon={isPlaying ? Pause : Play} onClick={() => setIsPlaying(!isPlaying)}>
            {t(isPlaying ? 'pausePreview' : 'playPreview')}
          </Button>
        )}
      </Row>
    </>
  );
}
