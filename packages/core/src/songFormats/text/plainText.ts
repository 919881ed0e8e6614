import { normalizeLine, splitLines } from '../lines';
import type { ParsedSong } from '../parsedSong';
import { assembleSections } from './assembleSections';
import { hasBracketedChords, removeBracketedText, removeInlineChords } from './chords';
import { extractFooters } from './footer';
import { extractHeader } from './header';
import { collectMetadata } from './metadata';
import { createLineTokenizer } from './tokens';

/** Parses typed lyrics, chord charts, OnSong files and SongSelect text. */
export function parsePlainText(text: string): ParsedSong {
  const footers = extractFooters(splitLines(text).map(normalizeLine));
  const removeChords = hasBracketedChords(text) ? removeBracketedText : removeInlineChords;
  const tokenizeLine = createLineTokenizer(footers.remainingLines, removeChords);
  const header = extractHeader(footers.remainingLines, tokenizeLine);
  return {
    ...collectMetadata([...header.entries, ...footers.entries]),
    ...assembleSections(header.remainingLines.flatMap(tokenizeLine)),
  };
}
