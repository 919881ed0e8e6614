import { OfflineAudioContext } from 'node-web-audio-api';
import { createPadSynth, type PadSynth } from '../padSynth';

const SAMPLE_RATE_HZ = 16_000;
const NOTE_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];

export function getNoteName(midiNote: number): string {
  return NOTE_NAMES[midiNote % 12] ?? '';
}

/** Renders the pad at full volume. `steps` maps a time in seconds to the action at that time. */
export async function renderPad(
  durationSec: number,
  steps: Record<number, (synth: PadSynth) => void>,
): Promise<Float32Array[]> {
  const context = new OfflineAudioContext(2, durationSec * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  const synth = createPadSynth(context);
  synth.setVolume(1);
  for (const timeSec of Object.keys(steps)
    .map(Number)
    .sort((first, second) => first - second)) {
    // In node-web-audio-api suspend() races with startRendering(), so steps are scheduled up front.
    Object.defineProperty(context, 'currentTime', { value: timeSec, configurable: true });
    steps[timeSec]?.(synth);
  }
  const buffer = await context.startRendering();
  return [0, 1].map(channelIndex => Float32Array.from(buffer.getChannelData(channelIndex)));
}

export function sliceAudio(channels: Float32Array[], startSec: number, endSec: number) {
  return channels.map(samples =>
    samples.subarray(startSec * SAMPLE_RATE_HZ, endSec * SAMPLE_RATE_HZ),
  );
}

export function measureLevelDb(channels: Float32Array[]): number {
  const powers = channels.map(
    samples => samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
  );
  return 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
}

export function measurePeak(channels: Float32Array[]): number {
  return Math.max(
    ...channels.map(samples =>
      samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
    ),
  );
}

/** The fourth difference suppresses the pad's low frequencies and amplifies a discontinuity. */
export function measureDiscontinuity(channels: Float32Array[]): number {
  const differentiateSamples = (samples: Float32Array) =>
    samples.subarray(1).map((sample, index) => sample - (samples[index] ?? 0));
  return measurePeak(
    channels.map(samples =>
      differentiateSamples(
        differentiateSamples(differentiateSamples(differentiateSamples(samples))),
      ),
    ),
  );
}

function measureNotePower(samples: Float32Array, midiNote: number): number {
  const radiansPerSample = (2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12)) / SAMPLE_RATE_HZ;
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const windowedSample = sample * Math.sin((Math.PI * index) / samples.length) ** 2;
    real += windowedSample * Math.cos(radiansPerSample * index);
    imaginary += windowedSample * Math.sin(radiansPerSample * index);
  });
  return real ** 2 + imaginary ** 2;
}

/** Returns the names of the notes from C2 to C7 within `rangeDb` of the strongest. */
export function findPeakNotes(channels: Float32Array[], rangeDb: number): Set<string> {
  const notes = Array.from({ length: 61 }, (_, index) => ({
    name: getNoteName(36 + index),
    power: channels.reduce((sum, samples) => sum + measureNotePower(samples, 36 + index), 0),
  }));
  const threshold = Math.max(...notes.map(note => note.power)) / 10 ** (rangeDb / 10);
  return new Set(notes.filter(note => note.power > threshold).map(note => note.name));
}
