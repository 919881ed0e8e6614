import { getVideoPositionSec, useLoadRetry, type VideoNode } from '@versicle/core/output';
import { useEffect, useState, type ReactElement } from 'react';
import styles from './output.module.css';

const activationEvents = ['click', 'keydown'];

export interface VideoCallbacks {
  onVideoReady?: () => void;
  onSoundBlockedChange?: (isSoundBlocked: boolean) => void;
}

/** Plays `video`, muted if the browser refuses sound. Returns whether it refused. */
async function playVideo(video: HTMLVideoElement, hasSound: boolean): Promise<boolean> {
  video.muted = !hasSound;
  // Calling play() at the end would restart the video.
  if (!video.loop && video.currentTime >= video.duration) {
    return false;
  }
  try {
    await video.play();
    return false;
  } catch (error) {
    // Other rejections mean that the element was removed or has fired its error event.
    const isBlocked = hasSound && error instanceof DOMException && error.name === 'NotAllowedError';
    if (isBlocked) {
      await playVideo(video, false);
    }
    return isBlocked;
  }
}

export function VideoNodeView({
  node,
  onVideoReady,
  onSoundBlockedChange,
}: VideoCallbacks & { node: VideoNode }): ReactElement | null {
  const { hasFailed, handleError } = useLoadRetry();
  const [loadedVideo, setLoadedVideo] = useState<HTMLVideoElement | null>(null);
  const { hasSound } = node;

  useEffect(() => {
    if (loadedVideo === null) {
      return undefined;
    }
    let isCurrent = true;
    const startPlayback = async (): Promise<void> => {
      const isSoundBlocked = await playVideo(loadedVideo, hasSound);
      if (isCurrent && hasSound) {
        onSoundBlockedChange?.(isSoundBlocked);
      }
    };
    void startPlayback();
    if (!hasSound) {
      return undefined;
    }
    // A click or a key press lifts the browser's autoplay restriction.
    activationEvents.forEach(type => document.addEventListener(type, startPlayback));
    return () => {
      isCurrent = false;
      activationEvents.forEach(type => document.removeEventListener(type, startPlayback));
      onSoundBlockedChange?.(false);
    };
  }, [loadedVideo, hasSound, onSoundBlockedChange]);

  function handleLoadedMetadata(video: HTMLVideoElement): void {
    const positionSec = getVideoPositionSec(node, video.duration);
    if (positionSec > 0) {
      video.currentTime = positionSec;
    }
    setLoadedVideo(video);
  }

  if (hasFailed) {
    return null;
  }
  return (
    <video
      className={styles.node}
      style={{ ...node.frame, objectFit: node.fit }}
      src={node.url}
      loop={node.startedAtMs === null}
      preload="auto"
      muted
      playsInline
      onLoadedMetadata={event => handleLoadedMetadata(event.currentTarget)}
      onCanPlay={onVideoReady}
      onError={handleError}
    />
  );
}
