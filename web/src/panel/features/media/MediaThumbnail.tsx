import type { MediaSlide } from '@versicle/core/api';
import { useMediaUri } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { MediaView } from './MediaView';
import styles from './MediaView.module.css';

/** Fills its positioned parent with the slide's image, or with a still of its video. */
export function MediaThumbnail({
  mediaSlide,
  fit,
}: {
  mediaSlide: MediaSlide;
  fit?: MediaSlide['fit'];
}): ReactElement {
  return (
    <MediaView kind={mediaSlide.kind} fit={fit ?? mediaSlide.fit} uri={useMediaUri(mediaSlide)} />
  );
}

/** The tile of a list row. */
export function MediaTile({ mediaSlide }: { mediaSlide: MediaSlide }): ReactElement {
  return (
    <span className={styles.tile}>
      <MediaThumbnail mediaSlide={mediaSlide} fit="cover" />
    </span>
  );
}
