/** Props of a video player that fills its parent. */
export interface VideoViewProps {
  uri: string;
  fit: 'contain' | 'cover';
  isMuted?: boolean;
  isLooping?: boolean;
  isPaused?: boolean;
  /** Returns the position to seek to. It is called once, when the video has loaded. */
  getStartPositionSec?: (durationSec: number) => number;
  /** Called when the frame at the start position can be shown. */
  onReady?: () => void;
  onError?: () => void;
}
