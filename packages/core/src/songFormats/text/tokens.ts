import { normalizeLine } from '../lines';
import type { ParsedSection } from '../parsedSong';
import { createChordLineMatcher, joinSyllables } from './chords';
import { parseLabelLine, type LabelLine } from './labelLine';

export interface LabelToken {
  kind: 'label';
  label: string;
  type?: ParsedSection['type'];
  playCount: number;
}

/** The line-based formats reduce to these tokens, which `assembleSections` consumes. */
export type Token =
  | LabelToken
  | { kind: 'lyrics' | 'note'; text: string }
  | { kind: 'blank' | 'chords' | 'slideBreak' | 'sectionEnd' };

type LineTokenizer = (line: string) => Token[];

interface VerseOpening {
  verseNumber: string;
  /** Empty when the number has a line of its own. */
  firstLine: string;
}

const NUMBERED_VERSE = /^(?:(\d{1,2})[.)] ?|[Vv](\d{1,2})[.:]? )(\D.*)$/;
const BARE_VERSE_NUMBER = /^(?:(\d{1,2})(?: (\D.*))?|([IVX]+)\.?)$/;
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];
const COLON_LABEL = /^[\p{L}\d-]+(?: [\p{L}\d-]+)?(?: \d)?:$/u;
const LAYOUT_CODE = /^(?:COLUMN|PAGE)_BREAK$/;
const TRAILING_REPEAT = /^(.+) \[(refrain|chorus|coro|estribillo)\]$/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const PLAY_COUNT_ONLY = /^[\s|:/.()-]*(?:[x×] ?\d|\d ?[x×])\)?$/i;

export function createLabelTokens({ label, playCount, isRepeat, remark }: LabelLine): Token[] {
  const tokens: Token[] = [{ kind: 'label', label, playCount }];
  if (remark !== '') {
    tokens.push({ kind: 'note', text: remark });
  }
  if (isRepeat) {
    tokens.push({ kind: 'sectionEnd' });
  }
  return tokens;
}

/** Where labels end in a colon, a short line like them that opens a paragraph is a label too. */
function findCustomLabels(lines: string[]): Set<string> {
  const candidates = lines.filter((line, index) => !lines[index - 1] && COLON_LABEL.test(line));
  return new Set(candidates.some(line => parseLabelLine(line)) ? candidates : []);
}

/** "1", "II" and "3 Abide with me" open verses if they open paragraphs and count up from 1. */
function findVerseOpenings(lines: string[]): Map<string, VerseOpening> {
  const openings = new Map<string, VerseOpening>();
  for (const [index, line] of lines.entries()) {
    const [, digits, firstLine = '', numeral = ''] = BARE_VERSE_NUMBER.exec(line) ?? [];
    const verseNumber = digits ?? String(ROMAN_NUMERALS.indexOf(numeral) + 1);
    const opensParagraph = !lines[index - 1] && Boolean(firstLine || lines[index + 1]);
    if (opensParagraph && Number(verseNumber) === openings.size + 1) {
      openings.set(line, { verseNumber, firstLine });
    }
  }
  return openings.size > 1 ? openings : new Map();
}

function parseNumberedVerse(line: string): VerseOpening | undefined {
  const [, plainNumber, prefixedNumber = '', firstLine] = NUMBERED_VERSE.exec(line) ?? [];
  return firstLine ? { verseNumber: plainNumber ?? prefixedNumber, firstLine } : undefined;
}

/** Returns a tokenizer for the members of `lines`, whose meaning depends on the whole song. */
export function createLineTokenizer(
  lines: string[],
  removeChords: (line: string) => string,
): LineTokenizer {
  const isChordLine = createChordLineMatcher(lines);
  const isChart = lines.some(line => isChordLine(line) || removeChords(line) !== line);
  const usesAbbreviations = lines.some(line => /^\[v\d?\]$/i.test(line));
  const customLabels = findCustomLabels(lines);
  const verseOpenings = findVerseOpenings(lines);

  function tokenizeContent(line: string): Token {
    const text = normalizeLine(removeChords(line));
    if (isChordLine(text) || PLAY_COUNT_ONLY.test(text)) {
      return { kind: 'chords' };
    }
    if (!LETTER_OR_DIGIT.test(text)) {
      return { kind: text === line ? 'blank' : 'chords' };
    }
    return { kind: 'lyrics', text: isChart ? joinSyllables(text) : text };
  }

  return line => {
    if (LAYOUT_CODE.test(line)) {
      return [{ kind: 'blank' }];
    }
    const labelLine = parseLabelLine(line, usesAbbreviations);
    if (labelLine?.trailingText) {
      return [...createLabelTokens(labelLine), tokenizeContent(labelLine.trailingText)];
    }
    if (labelLine) {
      return createLabelTokens(labelLine);
    }
    if (customLabels.has(line)) {
      return [{ kind: 'label', label: line.slice(0, -1), playCount: 1 }];
    }

    const [, lastLine, repeatedLabel] = TRAILING_REPEAT.exec(line) ?? [];
    if (lastLine && repeatedLabel) {
      const repeat: Token = { kind: 'label', label: repeatedLabel, playCount: 1 };
      return [tokenizeContent(lastLine), repeat, { kind: 'sectionEnd' }];
    }

    const opening = verseOpenings.get(line) ?? parseNumberedVerse(line);
    if (!opening) {
      return [tokenizeContent(line)];
    }
    const label: Token = { kind: 'label', label: opening.verseNumber, playCount: 1 };
    return opening.firstLine ? [label, tokenizeContent(opening.firstLine)] : [label];
  };
}
