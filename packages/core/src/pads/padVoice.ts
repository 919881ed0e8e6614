import { getPadNotes, type PadChord } from './padChord';

/** A soft sawtooth without harmonics 5 and 7, which fall outside the key. Index 0 is DC. */
const HARMONIC_LEVELS = [0, 1, 0.3, 0.18, 0.1, 0, 0.05, 0, 0.03];
/** Keeps the sum of all oscillators below full scale, also during a crossfade. */
const NOTE_GAIN = 0.11;
/** Unequal levels limit the depth of the beating between the two oscillators of a note. */
const UNISON_OSCILLATORS = [
  { detuneCents: -3, pan: -0.5, level: 1 },
  { detuneCents: 6, pan: 0.8, level: 0.5 },
];
const SWELL_DEPTH = 0.18;
const SWELL_BASE_RATE_HZ = 0.047;
const SWELL_RATE_STEP_HZ = 0.013;
const FILTER = { cutoffHz: 1100, depthHz: 450, rateHz: 0.031 };

export interface PadVoice {
  /** The audio engine releases the rest of the voice once its sources have ended. */
  stopOscillators(): void;
}

/**
 * Starts a sustained chord that plays into `destination`. Every node feeds exactly one other,
 * because react-native-audio-api processes a node's input buffer in place.
 */
export function startPadVoice(
  context: BaseAudioContext,
  chord: PadChord,
  destination: AudioNode,
): PadVoice {
  const oscillators: OscillatorNode[] = [];

  function createOscillator(frequencyHz: number): OscillatorNode {
    const oscillator = context.createOscillator();
    oscillator.frequency.value = frequencyHz;
    oscillators.push(oscillator);
    return oscillator;
  }

  function createGain(value: number): GainNode {
    const node = context.createGain();
    node.gain.value = value;
    return node;
  }

  function modulateParameter(parameter: AudioParam, rateHz: number, depth: number): void {
    createOscillator(rateHz).connect(createGain(depth)).connect(parameter);
  }

  const filter = context.createBiquadFilter();
  filter.type = 'lowpass';
  filter.frequency.value = FILTER.cutoffHz;
  modulateParameter(filter.frequency, FILTER.rateHz, FILTER.depthHz);
  filter.connect(destination);

  const wave = context.createPeriodicWave(
    new Float32Array(HARMONIC_LEVELS.length),
    Float32Array.from(HARMONIC_LEVELS),
  );

  getPadNotes(chord).forEach((note, noteIndex) => {
    // Neighbouring notes lean to opposite sides and swell in opposite phase.
    const polarity = noteIndex % 2 === 0 ? 1 : -1;
    const noteLevel = note.level * NOTE_GAIN;
    const noteGain = createGain(noteLevel);
    const swellRateHz = SWELL_BASE_RATE_HZ + noteIndex * SWELL_RATE_STEP_HZ;
    modulateParameter(noteGain.gain, swellRateHz, polarity * noteLevel * SWELL_DEPTH);
    noteGain.connect(filter);

    for (const { detuneCents, pan, level } of UNISON_OSCILLATORS) {
      const oscillator = createOscillator(note.frequencyHz);
      oscillator.setPeriodicWave(wave);
      oscillator.detune.value = polarity * detuneCents;
      const panner = context.createStereoPanner();
      panner.pan.value = polarity * pan;
      oscillator.connect(createGain(level)).connect(panner).connect(noteGain);
    }
  });

  oscillators.forEach(oscillator => oscillator.start(context.currentTime));
  return {
    stopOscillators: () => oscillators.forEach(oscillator => oscillator.stop(context.currentTime)),
  };
}
