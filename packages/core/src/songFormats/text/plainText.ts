import { normalizeLine, splitLines } from '../lines';
import type { ParsedSong } from '../parsedSong';
import { assembleSections } from './assembleSections';
import { hasBracketedChords, removeBracketedText, removeInlineChords } from './chords';
import { extractFooters, splitSongsAtFooters } from './footer';
import { extractHeader } from './header';
import { collectMetadata } from './metadata';
import { createLineTokenizer } from './tokens';

function parseSong(lines: string[]): ParsedSong {
  const footers = extractFooters(lines);
  const removeChords = lines.some(hasBracketedChords) ? removeBracketedText : removeInlineChords;
  const tokenizeLine = createLineTokenizer(footers.remainingLines, removeChords);
  const header = extractHeader(footers.remainingLines, tokenizeLine);
  return {
    ...collectMetadata([...header.entries, ...footers.entries]),
    ...assembleSections(header.remainingLines.flatMap(tokenizeLine)),
  };
}

/** Parses typed lyrics, chord charts, OnSong files and SongSelect text. */
export function parsePlainText(text: string): ParsedSong[] {
  return splitSongsAtFooters(splitLines(text).map(normalizeLine)).map(parseSong);
}
