import type { VideoViewProps } from '@versicle/core/platform';
import { useEffect, useRef, type ReactElement, type SyntheticEvent } from 'react';

export function VideoView({
  uri,
  fit,
  isMuted,
  isLooping,
  isPaused,
  getStartPositionSec,
  onReady,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // play rejects when a pause interrupts it. A file that cannot play fires the error event.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);

  function seekToStartPosition({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>): void {
    if (getStartPositionSec !== undefined) {
      video.currentTime = getStartPositionSec(video.duration);
    }
  }

  return (
    <video
      ref={videoRef}
      src={uri}
      muted={isMuted}
      loop={isLooping}
      playsInline
      preload="metadata"
      onLoadedMetadata={seekToStartPosition}
      onCanPlay={onReady}
      onError={onError}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
