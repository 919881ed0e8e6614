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

const NUMBERED_VERSE = /^(\d{1,2})[.)] ?(\D.*)$/;
const COLON_LABEL = /^[\p{L}\d-]+(?: [\p{L}\d-]+)?(?: \d)?:$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const PLAY_COUNT_ONLY = /^[\s|:/.()-]*(?:[x×] ?\d|\d ?[x×])\)?$/i;

export function createLabelTokens({ label, playCount, isRepeat, remark }: LabelLine): Token[] {
  const tokens: Token[] = [{ kind: 'label', label, playCount }];
  if (remark !== '') tokens.push({ kind: 'note', text: remark });
  if (isRepeat) tokens.push({ kind: 'sectionEnd' });
  return tokens;
}

/** Where labels end in a colon, a short line like them that opens a paragraph is a label too. */
function findCustomLabels(lines: string[]): Set<string> {
  const candidates = lines.filter((line, index) => !lines[index - 1] && COLON_LABEL.test(line));
  return new Set(candidates.some(line => parseLabelLine(line)) ? candidates : []);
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

  function tokenizeContent(line: string): Token {
    const text = normalizeLine(removeChords(line));
    if (isChordLine(text) || PLAY_COUNT_ONLY.test(text)) return { kind: 'chords' };
    if (!LETTER_OR_DIGIT.test(text)) return { kind: text === line ? 'blank' : 'chords' };
    return { kind: 'lyrics', text: isChart ? joinSyllables(text) : text };
  }

  return line => {
    const labelLine = parseLabelLine(line, usesAbbreviations);
    if (labelLine?.trailingText) {
      return [...createLabelTokens(labelLine), tokenizeContent(labelLine.trailingText)];
    }
    if (labelLine) return createLabelTokens(labelLine);
    if (customLabels.has(line)) return [{ kind: 'label', label: line.slice(0, -1), playCount: 1 }];

    const [, verseNumber, firstLine] = NUMBERED_VERSE.exec(line) ?? [];
    if (verseNumber && firstLine) {
      return [{ kind: 'label', label: verseNumber, playCount: 1 }, tokenizeContent(firstLine)];
    }
    return [tokenizeContent(line)];
  };
}
