/** react-native-audio-api queues at most 64 events per parameter. */
const SEGMENT_COUNT = 32;

/** A gain stage that is controlled in power (gain squared), from 0 to 1. It starts silent. */
export interface PowerFader {
  node: GainNode;
  getPower(timeSec: number): number;
  /** Replaces any fade in progress, continuing from the power at `startSec`. */
  scheduleFade(targetPower: number, startSec: number, durationSec: number): void;
}

/**
 * Faders that start a fade together keep the sum of their powers. Fades are linear segments,
 * because a value curve cannot be interrupted without cancelAndHoldAtTime, which Firefox lacks.
 */
export function createPowerFader(context: BaseAudioContext): PowerFader {
  const node = context.createGain();
  node.gain.value = 0;
  let fade = { startPower: 0, targetPower: 0, startSec: 0, durationSec: 1 };

  function getPowerAtProgress(progress: number): number {
    const weight = Math.sin((Math.min(Math.max(progress, 0), 1) * Math.PI) / 2) ** 2;
    return fade.startPower * (1 - weight) + fade.targetPower * weight;
  }

  function getPower(timeSec: number): number {
    return getPowerAtProgress((timeSec - fade.startSec) / fade.durationSec);
  }

  function scheduleFade(targetPower: number, startSec: number, durationSec: number): void {
    fade = { startPower: getPower(startSec), targetPower, startSec, durationSec };
    node.gain.cancelScheduledValues(startSec);
    // Segment 0 ends at startSec and so completes the ramp that was just cancelled.
    for (let segmentIndex = 0; segmentIndex <= SEGMENT_COUNT; segmentIndex += 1) {
      const progress = segmentIndex / SEGMENT_COUNT;
      const gain = Math.sqrt(getPowerAtProgress(progress));
      node.gain.linearRampToValueAtTime(gain, startSec + progress * durationSec);
    }
  }

  return { node, getPower, scheduleFade };
}
