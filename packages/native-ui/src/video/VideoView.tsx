import type { VideoViewProps } from '@versicle/core/platform';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type OnLoadData, type VideoRef } from 'react-native-video';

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
  const videoRef = useRef<VideoRef>(null);
  const [hasFrame, setHasFrame] = useState(false);
  const [isAtStartPosition, setIsAtStartPosition] = useState(false);

  // Android reports the first frame before onLoad, and therefore before any seek.
  useEffect(() => {
    if (hasFrame && isAtStartPosition) {
      onReady?.();
    }
  }, [hasFrame, isAtStartPosition, onReady]);

  function seekToStartPosition({ duration }: OnLoadData): void {
    const positionSec = getStartPositionSec?.(duration) ?? 0;
    if (positionSec > 0) {
      videoRef.current?.seek(positionSec);
    } else {
      setIsAtStartPosition(true);
    }
  }

  return (
    <Video
      ref={videoRef}
      source={{ uri }}
      resizeMode={fit}
      muted={isMuted}
      repeat={isLooping}
      paused={isPaused}
      // On Android TV the player would take the remote's focus, and Select would not open the menu.
      focusable={false}
      // A video must not take Android's audio focus from a playing pad.
      disableFocus
      onLoad={seekToStartPosition}
      onSeek={() => setIsAtStartPosition(true)}
      // Android reports a seek only when playback resumes, so never a seek to the end.
      onEnd={() => setIsAtStartPosition(true)}
      onReadyForDisplay={() => setHasFrame(true)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
