import type { VideoNode } from './scene/types';

/** Returns the playback position that keeps a late display in sync with the others. */
export function getVideoPositionSec(
  { startedAtMs }: Pick<VideoNode, 'startedAtMs'>,
  durationSec: number,
): number {
  if (startedAtMs === null) {
    return 0;
  }
  return Math.min(Math.max(0, Date.now() - startedAtMs) / 1000, durationSec);
}
