/** Letters that Unicode does not decompose into a base letter and an accent. */
const letterReplacements: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const REPLACEABLE_LETTER_PATTERN = new RegExp(`[${Object.keys(letterReplacements).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. Other combining marks,
// such as Indic vowels, distinguish words and are kept.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]/g;
const APOSTROPHE_PATTERN = /['`‘’ʻʼ]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}\n]+/gu;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9\n]+/g;

/** Removes case, accents and apostrophes, and turns other punctuation into spaces. Keeps newlines. */
export function normalizeText(text: string): string {
  const withoutApostrophes = text.replace(APOSTROPHE_PATTERN, '');
  // Hermes calls into the operating system for `normalize`, which is slow on Android.
  if (/^[\n -~]*$/.test(withoutApostrophes)) {
    return withoutApostrophes.toLowerCase().replace(ASCII_SEPARATOR_PATTERN, ' ');
  }
  return withoutApostrophes
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEABLE_LETTER_PATTERN, letter => letterReplacements[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ');
}

/** Splits `text` into normalised words. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text)
    .split(/[ \n]/)
    .filter(word => word !== '');
}

/** Keeps the records whose text contains every word of `query`. Suited to small collections. */
export function filterByQuery<Value>(
  records: readonly Value[],
  query: string,
  getText: (record: Value) => string,
): Value[] {
  const words = tokenizeText(query);
  return records.filter(
    record => words.length === 0 || containsWords(normalizeText(getText(record)), words),
  );
}

export function containsWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every(word => normalizedText.includes(word));
}
