import { parseLabel } from '../sectionLabels';
import type { ExtractedMetadata } from './footer';
import { isCreditLine } from './lineKinds';
import { parseMetadataLine, type MetadataEntry } from './metadata';
import type { Token } from './tokens';

interface Line {
  text: string;
  token: Token | undefined;
  entries: MetadataEntry[];
}

const KEY_AFTER_TITLE =
  /^(.+?)(?: [-–])? [([](?:[Kk]ey(?: of|:)? )?([A-G][#b]?m?)(?:, [^()[\]]*)?[)\]]$/;
const MAX_TITLE_LINE_COUNT = 3;

function isFreeText({ token, entries }: Line): boolean {
  return token?.kind === 'lyrics' && entries.length === 0;
}

function isBlank({ token }: Line): boolean {
  return token?.kind === 'blank';
}

function countLeading(lines: Line[], predicate: (line: Line) => boolean): number {
  const index = lines.findIndex(line => !predicate(line));
  return index < 0 ? lines.length : index;
}

/** A header ends with its paragraph, or where lyrics follow its metadata without a blank line. */
function countHeaderCandidates(lines: Line[]): number {
  const paragraph = lines.slice(
    0,
    countLeading(lines, line => line.token?.kind === 'lyrics'),
  );
  const metadataIndex = countLeading(paragraph, isFreeText);
  const lyricsIndex = paragraph.findIndex(
    (line, index) => index > metadataIndex && isFreeText(line) && !isCreditLine(line.text),
  );
  const isFollowedByMetadata = !paragraph.slice(lyricsIndex).every(isFreeText);
  return lyricsIndex < 0 || isFollowedByMetadata ? paragraph.length : lyricsIndex;
}

function findNextToken(lines: Line[]): Token | undefined {
  return lines.find(line => !isBlank(line) && line.entries.length === 0)?.token;
}

function isOpeningLabel(token: Token | undefined): boolean {
  const label = token?.kind === 'label' ? parseLabel(token.label) : null;
  return label?.type === 'intro' || (label?.type === 'verse' && /^1?$/.test(label.number));
}

/** Decides whether `paragraph`, the text's first lines, names the song or is already its lyrics. */
function isTitleParagraph(paragraph: Line[], followingLines: Line[]): boolean {
  const freeLines = paragraph.filter(isFreeText);
  const nextToken = findNextToken(followingLines);
  const hasChords = freeLines.some(({ text }) => /\[.*\]./.test(text));
  const hasNamedTitle = paragraph.some(line => line.entries[0]?.field === 'title');
  if (!nextToken || hasChords || hasNamedTitle || freeLines.length > MAX_TITLE_LINE_COUNT) {
    return false;
  }
  if (freeLines.length < paragraph.length) {
    return true;
  }
  if (freeLines.length > 1) {
    const hasSubtitle = /^\(.*\)$/.test(freeLines[1]?.text ?? '');
    const isShort = freeLines.length === 2 || hasSubtitle;
    const hasCredits = freeLines.slice(1).every(({ text }) => isCreditLine(text));
    return hasCredits && (nextToken.kind === 'chords' || (isShort && isOpeningLabel(nextToken)));
  }
  // When every paragraph has one line, the first is a slide like the others.
  return followingLines.some(
    (line, index) =>
      line.token?.kind === 'label' ||
      (!isBlank(line) && followingLines[index + 1]?.token?.kind === 'lyrics'),
  );
}

/** Credits can follow the title in a paragraph of their own. */
function isCreditParagraph(paragraph: Line[], followingLines: Line[]): boolean {
  const freeLines = paragraph.filter(isFreeText);
  if (!freeLines.every(({ text }) => isCreditLine(text))) {
    return false;
  }
  const hasMetadata = freeLines.length < paragraph.length;
  if (hasMetadata) {
    return isTitleParagraph(paragraph, followingLines);
  }
  return freeLines.length === 1 && isOpeningLabel(findNextToken(followingLines));
}

/** Whether `line` lists sections, as "Intro, V1, C, V2" does. */
function isSectionSequence(line: string): boolean {
  return line.split(', ').filter(name => parseLabel(name) !== null).length > 1;
}

/** The first line is the title. As in OnSong, the second is the artist unless it is a subtitle. */
function parseTitleLines([titleLine = '', ...creditLines]: string[]): MetadataEntry[] {
  const [, title = titleLine, key = ''] = KEY_AFTER_TITLE.exec(titleLine) ?? [];
  const artist = creditLines.find(line => !line.startsWith('(') && !isSectionSequence(line)) ?? '';
  return [
    { field: 'title', value: title.replace(/^#+ |\*\*/g, '') },
    { field: 'key', value: key },
    { field: 'artist', value: artist.replace(/^by /i, '') },
  ];
}

/** Removes the title and the "Name: value" lines above the lyrics. */
export function extractHeader(
  texts: string[],
  tokenizeLine: (line: string) => Token[],
): ExtractedMetadata {
  const lines = texts.map(text => ({
    text,
    token: tokenizeLine(text)[0],
    entries: parseMetadataLine(text),
  }));

  /** Skips the paragraph at `startIndex` if `isHeader` accepts it, and then any metadata lines. */
  function skipParagraph(startIndex: number, isHeader: typeof isTitleParagraph): number {
    const endIndex = startIndex + countHeaderCandidates(lines.slice(startIndex));
    const isSkipped = isHeader(lines.slice(startIndex, endIndex), lines.slice(endIndex));
    const index = isSkipped ? endIndex : startIndex;
    return (
      index + countLeading(lines.slice(index), line => isBlank(line) || line.entries.length > 0)
    );
  }

  const startIndex = countLeading(lines, isBlank);
  const titleEndIndex = skipParagraph(startIndex, isTitleParagraph);
  const hasHeader = titleEndIndex > startIndex;
  const headerLines = hasHeader
    ? lines.slice(0, skipParagraph(titleEndIndex, isCreditParagraph))
    : [];
  return {
    entries: [
      ...headerLines.flatMap(line => line.entries),
      ...parseTitleLines(headerLines.filter(isFreeText).map(line => line.text)),
    ],
    remainingLines: texts.slice(headerLines.length),
  };
}
