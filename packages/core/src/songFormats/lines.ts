import { ImportError } from './importError';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from './limits';

const LINE_BREAK = /\r\r?\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Controls, lone surrogates, soft hyphens, zero-width spaces and direction marks, but not joiners.
const INVISIBLE_CHARACTER = /(?!\s)[\p{Cc}\p{Cs}]|[\u00ad\u200b\u200e\u200f\ufeff\ufffc]/gu;

export function splitLines(text: string): string[] {
  const lines = text.split(LINE_BREAK);
  if (lines.length > MAX_LINE_COUNT || lines.some(line => line.length > MAX_LINE_LENGTH)) {
    throw new ImportError(
      'song_too_large',
      `text exceeds ${MAX_LINE_COUNT} lines or ${MAX_LINE_LENGTH} characters per line`,
    );
  }
  return lines;
}

/** Trims `line`, collapses its whitespace and removes invisible characters. */
export function normalizeLine(line: string): string {
  return line.replace(INVISIBLE_CHARACTER, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Removes blank lines from `text`, because a blank line would split the slide. */
export function normalizeSlideText(text: string): string {
  return splitLines(text).map(normalizeLine).filter(Boolean).join('\n');
}
