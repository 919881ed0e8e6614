import { isBandDirection } from './lineKinds';

// PDF fonts without a flat sign extract it as a black square.
const ACCIDENTAL = '[#b♯♭■]?';
const QUALITY = String.raw`(?:[Mm]aj|[Mm]in|dim|aug|sus|add|omit|no|mi|ma|[mM+°ºøΔ^()-]|[#b♯♭]?\d){0,10}`;

function createChordPattern(root: string, quality = QUALITY): RegExp {
  return new RegExp(
    String.raw`^\(?(?:${root}${quality}(?:/(?:${root}m?|\d))*|/${root})\)?[*,./]*$`,
  );
}

const LETTER_CHORD = createChordPattern(`[A-H]${ACCIDENTAL}`);
const SOLFEGE_CHORD = createChordPattern(
  `(?:D[oOó]|R[eEé]|M[iI]|F[aAá]|Sol|SOL|L[aAá]|S[iI])${ACCIDENTAL}`,
);
const NASHVILLE_CHORD = createChordPattern('[#b]?[1-7]', String.raw`(?:(?:maj|sus|add|dim|m)\d?)?`);

/**
 * "A", "La" and "1" are also lyrics, so a notation applies to a song only if one of its chord
 * lines matches `evidence`.
 */
const NOTATIONS = [
  { chord: LETTER_CHORD, evidence: /^(?!(?:Am?|Em?)[,.]?(?: |$))|(?:^| )(\S+) (?!\1(?: |$))/ },
  {
    chord: SOLFEGE_CHORD,
    evidence:
      /[\d#/]|[A-Z]m|Lam|Rem|Sol .*(?:Do|Re|Fa)|(?:Do|Re|Fa) .*Sol|SOL .*(?:DO|RE|FA)|(?:DO|RE|FA) .*SOL/,
  },
  { chord: NASHVILLE_CHORD, evidence: /\d[ms/].* \d|\d .*\d[ms/]/ },
];

// The work of an `evidence` pattern is quadratic in the line's length.
const MAX_CHORD_LINE_LENGTH = 300;
const CHART_SYMBOL = /^(?:[|:./\\%*()[\]–—>-]+|\(?N\.?C\.?\)?|sus\d?|\(?(?:[x×]\d+|\d+[x×])\)?)$/i;
const TABLATURE_LINE = /^[A-Ga-g]?[#b]? ?[|:].*-{4}/;
const ENCLOSED_TEXT = /\[[^[\]]*\]|\([A-H][^()\s]*\)/g;
const BRACKETED_TEXT = /\[([^[\]]*)\]/g;
const UNBALANCED_CHORD = /\[[A-G][#b]?m?\d?[[}]?|\]/g;

function consistsOfChords(line: string, chord: RegExp): boolean {
  if (line.length > MAX_CHORD_LINE_LENGTH) {
    return false;
  }
  const tokens = line
    .split(/[\s|]+|[-–](?=[A-G])/)
    .filter(token => token !== '' && !CHART_SYMBOL.test(token));
  return tokens.length > 0 && tokens.every(token => chord.test(token));
}

/** Returns a predicate that identifies the chord lines of the song that consists of `lines`. */
export function createChordLineMatcher(lines: string[]): (line: string) => boolean {
  const notations = NOTATIONS.filter(({ chord, evidence }) =>
    lines.some(line => consistsOfChords(line, chord) && evidence.test(line)),
  );
  return line =>
    TABLATURE_LINE.test(line) || notations.some(({ chord }) => consistsOfChords(line, chord));
}

/** Whether `text`, found between square brackets, is chord notation. */
export function isInlineChord(text: string): boolean {
  return CHART_SYMBOL.test(text) || NOTATIONS.some(({ chord }) => consistsOfChords(text, chord));
}

/** Removes chords such as "[G]" and "(G)". Other enclosed text stays, since it can be lyrics. */
export function removeInlineChords(line: string): string {
  return line.replace(ENCLOSED_TEXT, match => (isInlineChord(match.slice(1, -1)) ? '' : match));
}

/** Whether `text`, found between square brackets, is sung words such as an echo. */
function isSungPhrase(text: string): boolean {
  return /^\p{L}\S* \p{L}/u.test(text) && !isInlineChord(text) && !isBandDirection(text);
}

/** ChordPro reserves square brackets for chords and annotations, so only a sung phrase stays. */
export function removeBracketedText(line: string): string {
  return line
    .replace(BRACKETED_TEXT, (_, text: string) => (isSungPhrase(text) ? `(${text})` : ''))
    .replace(UNBALANCED_CHORD, '');
}

/** Whether `text` follows ChordPro's convention of a bracketed chord before its syllable. */
export function hasBracketedChords(text: string): boolean {
  return /\[[A-G][#b]?m?7?\]\p{L}/u.test(text);
}

/** Joins syllables that a chart spreads under its chords, as in "re - deeming". */
export function joinSyllables(line: string): string {
  return line.replace(/_+/g, '').replace(/(\p{L})(?: -)+ (?=\p{Ll})/gu, '$1');
}
