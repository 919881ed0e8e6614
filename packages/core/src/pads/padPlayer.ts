import type { AudioOutput } from '../platform';
import { createPadSynth, type PadSynth } from './padSynth';

const CLOSE_MARGIN_MS = 500;

export interface PadSound {
  isOn: boolean;
  key: string | null;
  volume: number;
  fadeSec: number;
}

export interface PadPlayer {
  /** Calls take effect in order, also while the audio context is still opening. */
  applySound(sound: PadSound): void;
  closeOutput(): void;
}

/**
 * Holds an audio context only while the pad is on or fading out. It stays open for a song without
 * a key, because a phone does not let a locked app start audio again.
 */
export function createPadPlayer(audioOutput: AudioOutput, onError: () => void): PadPlayer {
  let output: { context: AudioContext; synth: PadSynth } | null = null;
  let lastOperation = Promise.resolve();
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation
      .then(() => clearTimeout(closeTimer))
      .then(operation)
      .catch(onError);
  }

  function closeOutput(): void {
    enqueueOperation(async () => {
      const context = output?.context;
      output = null;
      if (context !== undefined) {
        await audioOutput.closeContext(context);
      }
    });
  }

  function applySound({ isOn, key, volume, fadeSec }: PadSound): void {
    enqueueOperation(async () => {
      if (isOn && output === null) {
        const context = await audioOutput.openContext();
        output = { context, synth: createPadSynth(context) };
      }
      if (output === null) {
        return;
      }
      output.synth.setVolume(volume);
      output.synth.setKey(isOn ? key : null, fadeSec);
      if (!isOn) {
        closeTimer = setTimeout(closeOutput, fadeSec * 1000 + CLOSE_MARGIN_MS);
      }
    });
  }

  return { applySound, closeOutput };
}
