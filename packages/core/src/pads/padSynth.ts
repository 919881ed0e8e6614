import { isSameChord, parsePadChord, type PadChord } from './padChord';
import { startPadVoice, type PadVoice } from './padVoice';
import { createPowerFader, type PowerFader } from './powerFader';

/** Changes are scheduled ahead of the audio thread, so that no fade starts part-way through. */
const SCHEDULING_DELAY_SEC = 0.05;
/** A shorter fade is heard as a click. */
const MIN_FADE_SEC = 0.05;
const VOLUME_TIME_CONSTANT_SEC = 0.08;

export interface PadSynth {
  /** Crossfades at equal power to `key`, or to silence for null. The same key plays on. */
  setKey(key: string | null, fadeSec: number): void;
  /** `volume` is the slider's position, from 0 to 1. */
  setVolume(volume: number): void;
}

interface PadLayer {
  chord: PadChord;
  voice: PadVoice;
  fader: PowerFader;
}

/** Builds the pad's graph. The audio thread runs every fade, so no JavaScript timer is needed. */
export function createPadSynth(context: BaseAudioContext): PadSynth {
  const output = context.createGain();
  output.gain.value = 0;
  output.connect(context.destination);
  let layers: PadLayer[] = [];
  let currentChord: PadChord | null = null;

  function startLayer(chord: PadChord): PadLayer {
    const fader = createPowerFader(context);
    fader.node.connect(output);
    return { chord, fader, voice: startPadVoice(context, chord, fader.node) };
  }

  function removeSilentLayers(): void {
    const silentLayers = layers.filter(layer => layer.fader.getPower(context.currentTime) === 0);
    silentLayers.forEach(layer => layer.voice.stopOscillators());
    layers = layers.filter(layer => !silentLayers.includes(layer));
  }

  function setKey(key: string | null, fadeSec: number): void {
    const chord = key === null ? null : parsePadChord(key);
    if (isSameChord(chord, currentChord)) {
      return;
    }
    currentChord = chord;
    removeSilentLayers();
    // A layer that is still fading out is reused: a second copy could cancel it in phase.
    if (chord !== null && !layers.some(layer => isSameChord(layer.chord, chord))) {
      layers.push(startLayer(chord));
    }
    const startSec = context.currentTime + SCHEDULING_DELAY_SEC;
    const durationSec = Math.max(fadeSec, MIN_FADE_SEC);
    for (const layer of layers) {
      layer.fader.scheduleFade(isSameChord(layer.chord, chord) ? 1 : 0, startSec, durationSec);
    }
  }

  function setVolume(volume: number): void {
    // Squaring makes equal slider distances sound like roughly equal steps.
    output.gain.setTargetAtTime(volume ** 2, context.currentTime, VOLUME_TIME_CONSTANT_SEC);
  }

  return { setKey, setVolume };
}
