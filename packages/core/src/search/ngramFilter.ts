// A Bloom filter of a text's n-grams. It rules out most songs without scanning their lyrics, and
// needs no word boundaries, so it also works for scripts that are written without spaces.

const HASH_BIT_COUNT = 13;
/** Short n-grams start at one character, which is a whole word in Chinese. */
const MAX_SHORT_NGRAM_LENGTH = 3;
/** Long n-grams span words, so they also rule out a phrase that consists of common words. */
const LONG_NGRAM_LENGTH = 6;

export type NgramFilter = Int32Array;

function forEachNgramHash(text: string, minLength: number, onHash: (hash: number) => void): void {
  for (let offset = 0; offset < text.length; offset++) {
    const maxLength = Math.min(LONG_NGRAM_LENGTH, text.length - offset);
    let state = 0;
    for (let length = 1; length <= maxLength; length++) {
      state = Math.imul(state ^ text.charCodeAt(offset + length - 1), 0x9e3779b1);
      const isShort = length >= minLength && length <= MAX_SHORT_NGRAM_LENGTH;
      if (isShort || length === LONG_NGRAM_LENGTH) {
        onHash(state >>> (32 - HASH_BIT_COUNT));
      }
    }
  }
}

/** Hashes the most selective n-grams of a query. */
export function hashNgrams(text: string): number[] {
  const hashes: number[] = [];
  forEachNgramHash(text, Math.min(text.length, MAX_SHORT_NGRAM_LENGTH), hash => hashes.push(hash));
  return hashes;
}

export function createNgramFilter(text: string): NgramFilter {
  const filter = new Int32Array(2 ** HASH_BIT_COUNT / 32);
  forEachNgramHash(text, 1, hash => {
    filter[hash >>> 5] = (filter[hash >>> 5] ?? 0) | (1 << (hash & 31));
  });
  return filter;
}

/** Returns false only if the filter's text lacks one of the hashed n-grams. */
export function mayContainNgrams(filter: NgramFilter, hashes: readonly number[]): boolean {
  return hashes.every(hash => ((filter[hash >>> 5] ?? 0) & (1 << (hash & 31))) !== 0);
}

/** A filter of the characters in `text` that fits in a small integer, so reading it is cheap. */
export function createCharacterMask(text: string): number {
  let mask = 0;
  for (let offset = 0; offset < text.length; offset++) {
    mask |= 1 << (text.charCodeAt(offset) % 30);
  }
  return mask;
}
