import { parseLabelLine } from './labelLine';
import { isCreditLine } from './lineKinds';
import { parseMetadataLine, type MetadataEntry } from './metadata';

export interface ExtractedMetadata {
  entries: MetadataEntry[];
  remainingLines: string[];
}

// The licence number identifies the church, never the song.
const LICENCE_LINE = /^(?!\{)(?=.*\bCCLI\b).*(?:licen[csçt]|lizenz|lisens)/i;
const SONG_NUMBER_LINE =
  /^(?:n[uú]mero (?:\S+ ){0,3}|canci[oó]n |chant |\()?CCLI\b\D{0,30}(\d*)\)?$/i;
const COPYRIGHT_LINE = /^(?:©|\(c\) ?\d{4}|copyright (?:©|\(c\)|\d{4})|public domain\.?$)/i;
const COPYRIGHT_MARK = /^(?:(?:copyright|©|\(c\)) ?)+/i;
const TERMS_LINE =
  /^for use solely|^used (?:by|with) permission|^all rights reserved|^(?!\{).*(?:songselect|\bccli\.com)/i;
const MAX_FOOTER_LINE_COUNT = 12;

function isSongNumberLine(line: string): boolean {
  return SONG_NUMBER_LINE.test(line) && !LICENCE_LINE.test(line);
}

function isBoilerplate(line: string): boolean {
  return LICENCE_LINE.test(line) || (TERMS_LINE.test(line) && !COPYRIGHT_LINE.test(line));
}

function isFooterLine(line: string): boolean {
  return isSongNumberLine(line) || COPYRIGHT_LINE.test(line) || isBoilerplate(line);
}

function isAuthorLine(line: string): boolean {
  const [entry] = parseMetadataLine(line);
  return entry?.field === 'author' && isCreditLine(entry.value);
}

function isSentence(line: string): boolean {
  return !isFooterLine(line) && !isCreditLine(line) && parseMetadataLine(line).length === 0;
}

/** Whether `line` is a label, or the first of two ordinary lines that open a paragraph. */
function startsLyrics(line: string, index: number, lines: string[]): boolean {
  const isOrdinary = [line, lines[index + 1]].every(text => text && !isFooterLine(text));
  return parseLabelLine(line) !== null || (lines[index - 1] === '' && isOrdinary);
}

/**
 * Returns the lines of the footer that starts at `startIndex`. Only a closing licence or terms
 * line, or a song number in the last paragraph, proves that the lines in between are not lyrics.
 */
function sliceFooter(lines: string[], startIndex: number): string[] {
  const candidates = lines.slice(startIndex, startIndex + MAX_FOOTER_LINE_COUNT);
  // SongSelect's own footer can contain sentences, such as "Remaining portion is unaffiliated".
  const isSongSelectFooter =
    isSongNumberLine(candidates[0] ?? '') && candidates.some(line => /songselect/i.test(line));
  const lyricsIndex = candidates.findIndex(
    (line, index) =>
      startsLyrics(line, index, candidates) || (!isSongSelectFooter && isSentence(line)),
  );
  let endIndex = candidates
    .slice(0, lyricsIndex < 0 ? undefined : lyricsIndex)
    .findIndex(isBoilerplate);
  if (endIndex >= 0) {
    while (isBoilerplate(candidates[endIndex + 1] ?? '')) {
      endIndex += 1;
    }
    return candidates.slice(0, endIndex + 1);
  }
  const paragraph = candidates.slice(0, [...candidates, ''].indexOf(''));
  const isLastParagraph = startIndex + paragraph.length === lines.length;
  const isWholeParagraph = lines[startIndex - 1] === '' && isLastParagraph && lyricsIndex < 0;
  return isWholeParagraph ? paragraph : candidates.slice(0, 1);
}

function parseFooter(footerLines: string[]): MetadataEntry[] {
  const entries: MetadataEntry[] = [];
  const copyrightLines: string[] = [];
  for (const line of footerLines.filter(text => text !== '' && !isBoilerplate(text))) {
    const namedEntries = parseMetadataLine(line);
    if (isSongNumberLine(line)) {
      entries.push({ field: 'ccliNumber', value: SONG_NUMBER_LINE.exec(line)?.[1] ?? '' });
    } else if (COPYRIGHT_LINE.test(line) || copyrightLines.length > 0) {
      copyrightLines.push(line);
    } else if (namedEntries.length > 0) {
      entries.push(...namedEntries);
    } else {
      entries.push({ field: 'author', value: line });
    }
  }
  return [
    ...entries,
    { field: 'copyright', value: copyrightLines.join(' | ').replace(COPYRIGHT_MARK, '') },
  ];
}

/** Since 2023, SongSelect prints the authors on the line above "CCLI Song #123". */
function hasAuthorsAbove(footerLines: string[], linesAbove: string[]): boolean {
  const [firstLine = '', secondLine = ''] = footerLines;
  const hasNoAuthorsBelow = COPYRIGHT_LINE.test(secondLine) || isBoilerplate(secondLine);
  const lineAbove = linesAbove.at(-1);
  if (!isSongNumberLine(firstLine) || !hasNoAuthorsBelow || !lineAbove) {
    return false;
  }
  const hasNewLayout = /#\d/.test(firstLine) && footerLines.some(isBoilerplate);
  const opensParagraph = linesAbove.at(-2) === '';
  return isCreditLine(lineAbove) ? opensParagraph || hasNewLayout : opensParagraph && hasNewLayout;
}

/** Removes CCLI and copyright footers. A PDF repeats its footer on every page. */
export function extractFooters(lines: string[]): ExtractedMetadata {
  const entries: MetadataEntry[] = [];
  const remainingLines: string[] = [];
  let nextIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < nextIndex) {
      continue;
    }
    if (!isFooterLine(line)) {
      remainingLines.push(line);
      continue;
    }
    const footerLines = sliceFooter(lines, index);
    const authorLines: string[] = [];
    while (isAuthorLine(remainingLines.at(-1) ?? '')) {
      authorLines.unshift(remainingLines.pop() ?? '');
    }
    if (authorLines.length === 0 && hasAuthorsAbove(footerLines, remainingLines)) {
      entries.push({ field: 'author', value: remainingLines.pop() ?? '' });
    }
    entries.push(...authorLines.flatMap(parseMetadataLine), ...parseFooter(footerLines));
    // A notice under the first line separates the title from the lyrics.
    if (remainingLines.length === 1) {
      remainingLines.push('');
    }
    nextIndex = index + footerLines.length;
  }
  return { entries, remainingLines };
}

/** Divides a song sheet in which each song ends with a footer that has its own song number. */
export function splitSongsAtFooters(lines: string[]): string[][] {
  const footers = lines.flatMap((line, index) => {
    const songNumber = isSongNumberLine(line) && SONG_NUMBER_LINE.exec(line)?.[1];
    return songNumber ? [{ songNumber, endIndex: index + sliceFooter(lines, index).length }] : [];
  });
  // Without a closing licence or terms line, a number can be a header or the church's licence.
  if (!footers.every(({ endIndex }) => isBoilerplate(lines[endIndex - 1] ?? ''))) {
    return [lines];
  }
  const boundaries = footers
    .slice(0, -1)
    .filter(({ songNumber }, index) => songNumber !== footers[index + 1]?.songNumber)
    .map(({ endIndex }) => endIndex);
  return [0, ...boundaries].map((startIndex, index) => lines.slice(startIndex, boundaries[index]));
}
