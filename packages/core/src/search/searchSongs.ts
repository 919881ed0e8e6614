import type { Song } from '../api';
import { containsWords, tokenizeText } from './normalizeText';
import { listLyricLines, type IndexedLyrics, type IndexedSong, type LyricLine } from './songIndex';
import { createCharacterMask, hashNgrams, mayContainNgrams } from './ngramFilter';

export interface SongMatch {
  song: Song;
  /** Set if only the lyrics match. `getMatchedLine` resolves it. */
  lineIndex?: number;
}

interface Query {
  words: string[];
  /** The words, each preceded by a space, so that the phrase matches only from a word's start. */
  phrase: string;
}

/** Title, author and CCLI number matches are not limited. */
export const MAX_LYRIC_MATCH_COUNT = 200;

/** The slower search for scattered words stops once there are this many lyric matches. */
const WORD_MATCH_THRESHOLD = 20;

/** Returns title matches, then author and CCLI number matches, then lyric matches. */
export function searchSongs(index: readonly IndexedSong[], queryText: string): SongMatch[] {
  const words = tokenizeText(queryText);
  if (words.length === 0) {
    return index.map(({ song }) => ({ song }));
  }
  const query = { words, phrase: ` ${words.join(' ')}` };
  const queryMask = createCharacterMask(words.join(''));

  const titlePrefixMatches: SongMatch[] = [];
  const titlePhraseMatches: SongMatch[] = [];
  const titleWordMatches: SongMatch[] = [];
  const metadataMatches: SongMatch[] = [];
  const unmatchedSongs: IndexedSong[] = [];
  for (const indexedSong of index) {
    const { song, title, metadata, metadataMask } = indexedSong;
    if ((metadataMask & queryMask) !== queryMask || !containsWords(metadata, words)) {
      unmatchedSongs.push(indexedSong);
    } else if (title.startsWith(query.phrase)) {
      titlePrefixMatches.push({ song });
    } else if (title.includes(query.phrase)) {
      titlePhraseMatches.push({ song });
    } else if (containsWords(title, words)) {
      titleWordMatches.push({ song });
    } else {
      metadataMatches.push({ song });
    }
  }
  const lyricMatches = searchLyrics(unmatchedSongs, query);
  return titlePrefixMatches.concat(
    titlePhraseMatches,
    titleWordMatches,
    metadataMatches,
    lyricMatches,
  );
}

export function getMatchedLine({ song, lineIndex }: SongMatch): LyricLine | undefined {
  return lineIndex === undefined ? undefined : listLyricLines(song)[lineIndex];
}

/** Returns the songs that contain the phrase, then those that have all its words on one line. */
function searchLyrics(index: readonly IndexedSong[], query: Query): SongMatch[] {
  const phraseHashes = hashNgrams(query.phrase);
  const wordHashes = query.words.flatMap(hashNgrams);
  const wordsByLength = [...query.words].sort((first, second) => second.length - first.length);
  const phraseMatches: SongMatch[] = [];
  const wordMatches: SongMatch[] = [];
  for (const { song, lyrics } of index) {
    if (phraseMatches.length === MAX_LYRIC_MATCH_COUNT) {
      break;
    }
    if (!lyrics) {
      continue;
    }
    const phraseOffset = mayContainNgrams(lyrics.filter, phraseHashes)
      ? lyrics.text.indexOf(query.phrase)
      : -1;
    const hasFewMatches = phraseMatches.length + wordMatches.length < WORD_MATCH_THRESHOLD;
    if (phraseOffset !== -1) {
      phraseMatches.push({ song, lineIndex: findLineAtOffset(lyrics, phraseOffset) });
    } else if (hasFewMatches && mayContainNgrams(lyrics.filter, wordHashes)) {
      const lineIndex = findLineWithWords(lyrics, wordsByLength);
      if (lineIndex !== -1) {
        wordMatches.push({ song, lineIndex });
      }
    }
  }
  return phraseMatches.concat(wordMatches).slice(0, MAX_LYRIC_MATCH_COUNT);
}

function findLineAtOffset(lyrics: IndexedLyrics, offset: number): number {
  return lyrics.lineEndOffsets.findIndex(endOffset => offset < endOffset);
}

/** Examines only the lines that contain `words[0]`, which should be the most selective word. */
function findLineWithWords(lyrics: IndexedLyrics, words: readonly string[]): number {
  const { text, lineEndOffsets } = lyrics;
  const [firstWord = ''] = words;
  let offset = text.indexOf(firstWord);
  while (offset !== -1) {
    const lineIndex = findLineAtOffset(lyrics, offset);
    const line = text.slice(lineEndOffsets[lineIndex - 1], lineEndOffsets[lineIndex]);
    if (containsWords(line, words)) {
      return lineIndex;
    }
    offset = text.indexOf(firstWord, lineEndOffsets[lineIndex]);
  }
  return -1;
}
