import type { MediaSlide } from '@versicle/core/api';
import { useMediaUri } from '@versicle/core/media';
import type { ReactElement } from 'react';
import { Tile } from '../../ui';
import { MediaView } from './MediaView';

interface MediaThumbnailProps {
  mediaSlide: MediaSlide;
  /** Defaults to the slide's own fit. */
  fit?: MediaSlide['fit'];
}

/** Fills its parent with the slide's image, or with a still of its video. */
export function MediaThumbnail({
  mediaSlide,
  fit = mediaSlide.fit,
}: MediaThumbnailProps): ReactElement {
  return <MediaView kind={mediaSlide.kind} fit={fit} uri={useMediaUri(mediaSlide)} />;
}

/** The tile of a list row. A video gets an icon, because a phone has few video decoders. */
export function MediaTile({ mediaSlide }: { mediaSlide: MediaSlide }): ReactElement {
  const uri = useMediaUri(mediaSlide.kind === 'image' ? mediaSlide : undefined);
  return (
    <Tile>
      <MediaView kind={mediaSlide.kind} fit="cover" uri={uri} />
    </Tile>
  );
}
