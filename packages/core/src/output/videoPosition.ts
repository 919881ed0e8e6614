import type { VideoNode } from './scene/types';

/** A display that is less late than this plays from the start instead of skipping frames. */
const MIN_SEEK_POSITION_SEC = 1;

/** Returns the playback position that keeps a late display in sync with the others. */
export function getVideoPositionSec(
  { startedAtMs }: Pick<VideoNode, 'startedAtMs'>,
  durationSec: number,
): number {
  const elapsedSec = startedAtMs === null ? 0 : (Date.now() - startedAtMs) / 1000;
  return elapsedSec < MIN_SEEK_POSITION_SEC ? 0 : Math.min(elapsedSec, durationSec);
}
