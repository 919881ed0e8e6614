// A Bloom filter of a text's trigrams. It rules out most songs without scanning their lyrics, and
// needs no word boundaries, so it also works for scripts that are written without spaces.

const hashBitCount = 12;

export type TrigramFilter = Int32Array;

function hashTrigram(text: string, offset: number): number {
  const code =
    (text.charCodeAt(offset) << 16) ^
    (text.charCodeAt(offset + 1) << 8) ^
    text.charCodeAt(offset + 2);
  return Math.imul(code, 0x9e3779b1) >>> (32 - hashBitCount);
}

export function hashTrigrams(text: string): number[] {
  const hashes: number[] = [];
  for (let offset = 0; offset + 3 <= text.length; offset++) hashes.push(hashTrigram(text, offset));
  return hashes;
}

export function createTrigramFilter(text: string): TrigramFilter {
  const filter = new Int32Array(2 ** hashBitCount / 32);
  for (const hash of hashTrigrams(text)) {
    filter[hash >>> 5] = (filter[hash >>> 5] ?? 0) | (1 << (hash & 31));
  }
  return filter;
}

/** Returns false only if the filter's text lacks one of the hashed trigrams. */
export function mayContainTrigrams(filter: TrigramFilter, hashes: readonly number[]): boolean {
  return hashes.every(hash => ((filter[hash >>> 5] ?? 0) & (1 << (hash & 31))) !== 0);
}
