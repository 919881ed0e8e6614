export interface PadNote {
  frequencyHz: number;
  /** Amplitude relative to the root. */
  level: number;
}

const KEY_PATTERN = /^([A-G])([#b]?)(m?)$/;
const NOTE_LETTERS_BY_PITCH_CLASS = 'C D EF G A B';
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1 };
/** MIDI note of G2. Roots lie in the octave above it, clear of the bass and below the voices. */
const LOWEST_ROOT_NOTE = 43;

/** A key without its spelling: F# and Gb are the same chord. */
export interface PadChord {
  rootNote: number;
  isMinor: boolean;
}

/** Parses a key such as "C", "F#", "Bb" or "Am". Returns null for any other text. */
export function parsePadChord(key: string): PadChord | null {
  const [, letter, accidental = '', mode] = KEY_PATTERN.exec(key) ?? [];
  if (letter === undefined) {
    return null;
  }
  const pitchClass =
    NOTE_LETTERS_BY_PITCH_CLASS.indexOf(letter) + (ACCIDENTAL_SEMITONES[accidental] ?? 0);
  const semitonesAboveLowestRoot = (pitchClass - (LOWEST_ROOT_NOTE % 12) + 12) % 12;
  return { rootNote: LOWEST_ROOT_NOTE + semitonesAboveLowestRoot, isMinor: mode === 'm' };
}

export function isSameChord(first: PadChord | null, second: PadChord | null): boolean {
  return first?.rootNote === second?.rootNote && first?.isMinor === second?.isMinor;
}

/** Roots and fifths dominate, and the third sounds once, so the pad suits every chord of the key. */
export function getPadNotes({ rootNote, isMinor }: PadChord): PadNote[] {
  const voicing = [
    { semitones: 0, level: 1 },
    { semitones: 7, level: 0.8 },
    { semitones: 12, level: 0.8 },
    { semitones: isMinor ? 15 : 16, level: 0.6 },
    { semitones: 19, level: 0.6 },
    { semitones: 24, level: 0.5 },
  ];
  return voicing.map(({ semitones, level }) => ({
    frequencyHz: 440 * 2 ** ((rootNote + semitones - 69) / 12),
    level,
  }));
}
