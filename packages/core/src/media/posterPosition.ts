/** Chooses the frame that stands for a video. The first frame is often black. */
export function getPosterPositionSec(durationSec: number): number {
  return Math.min(1, durationSec / 2);
}
