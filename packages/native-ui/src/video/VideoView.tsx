import type { VideoViewProps } from '@versicle/core/platform';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType, type OnLoadData, type VideoRef } from 'react-native-video';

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
      // Android's default SurfaceView ignores rounded corners and opacity.
      viewType={ViewType.TEXTURE}
      // A video must not take the audio session from a playing pad.
      disableFocus
      disableAudioSessionManagement
      onLoad={seekToStartPosition}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
