import type { VideoViewProps } from '@versicle/core/platform';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type OnLoadData, type VideoRef } from 'react-native-video';

export function VideoView({
  uri,
  fit,
  isMuted,
  isLooping,
  isPaused,
  getStartPositionSec,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);

  function seekToStartPosition({ duration }: OnLoadData): void {
    if (getStartPositionSec !== undefined) {
      videoRef.current?.seek(getStartPositionSec(duration));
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
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
