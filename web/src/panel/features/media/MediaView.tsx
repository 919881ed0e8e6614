import type { MediaSlide } from '@versicle/core/api';
import { getPosterPositionSec } from '@versicle/core/media';
import { usePlatform } from '@versicle/core/platform';
import { Film, Image } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import styles from './MediaView.module.css';

interface MediaViewProps extends Pick<MediaSlide, 'kind' | 'fit'> {
  uri: string | null;
  isPlaying?: boolean;
}

/** Fills its positioned parent with an image or a muted video, or an icon until `uri` is shown. */
export function MediaView({ kind, fit, uri, isPlaying = false }: MediaViewProps): ReactElement {
  const { VideoView } = usePlatform();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null || uri === failedUri) {
    return (
      <span className={styles.view}>
        {kind === 'video' ? <Film size={20} /> : <Image size={20} />}
      </span>
    );
  }
  if (kind === 'image') {
    return (
      <img
        src={uri}
        alt=""
        loading="lazy"
        decoding="async"
        draggable={false}
        className={styles.view}
        style={{ objectFit: fit }}
        onError={() => setFailedUri(uri)}
      />
    );
  }
  return (
    <span aria-hidden className={styles.view}>
      <Film size={20} />
      <VideoView
        uri={uri}
        fit={fit}
        isMuted
        isLooping
        isPaused={!isPlaying}
        getStartPositionSec={getPosterPositionSec}
        onError={() => setFailedUri(uri)}
      />
    </span>
  );
}
