export const majorKeys = 'C C# Db D Eb E F F# Gb G Ab A Bb B'.split(' ');
export const minorKeys = 'Cm C#m Dm D#m Ebm Em Fm F#m Gm G#m Abm Am Bbm Bm'.split(' ');

/** Reports whether `key` is a note name with an optional accidental and minor suffix. */
export function isValidKey(key: string): boolean {
  return /^[A-G][#b]?m?$/.test(key);
}

/** Writes the accidental of `key` as a musical sign, which the system's fallback font draws. */
export function formatKey(key: string): string {
  return key.replace('#', '♯').replace('b', '♭');
}
