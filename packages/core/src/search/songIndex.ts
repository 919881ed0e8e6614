import type { Section, Song } from '../api';
import { splitSlides } from '../slides';
import { normalizeText } from './normalizeText';
import { createCharacterMask, createNgramFilter, type NgramFilter } from './ngramFilter';

export interface LyricLine {
  text: string;
  section: Section;
  sectionSlideIndex: number;
}

export interface IndexedLyrics {
  /** The normalised lines, each preceded by a space, so that a phrase can span a line break. */
  text: string;
  /** The offset in `text` at which each line of `listLyricLines` ends. */
  lineEndOffsets: number[];
  filter: NgramFilter;
}

export interface IndexedSong {
  song: Song;
  /** The normalised title, preceded by a space. */
  title: string;
  /** The normalised title, author and CCLI number. */
  metadata: string;
  metadataMask: number;
  /** Null until `indexLyrics` reaches this song. */
  lyrics: IndexedLyrics | null;
}

/** Half of a 60 Hz frame, so that touches are handled while a large library is indexed. */
export const INDEX_SLICE_MS = 8;

/** Records are immutable, so an edit re-indexes only the song that changed. */
const indexedSongs = new WeakMap<Song, IndexedSong>();

function getIndexedSong(song: Song): IndexedSong {
  const cached = indexedSongs.get(song);
  if (cached) {
    return cached;
  }
  const title = ` ${normalizeText(song.title).trim()}`;
  const metadata = [title, normalizeText(song.author), song.ccliNumber].join(' ');
  const indexedSong = {
    song,
    title,
    metadata,
    metadataMask: createCharacterMask(metadata),
    lyrics: null,
  };
  indexedSongs.set(song, indexedSong);
  return indexedSong;
}

function compareTitles(first: IndexedSong, second: IndexedSong): number {
  if (first.title === second.title) {
    return 0;
  }
  return first.title < second.title ? -1 : 1;
}

/** Indexes the metadata of `songs`, in title order. Lyrics are indexed by `indexLyrics`. */
export function createSongIndex(songs: readonly Song[]): IndexedSong[] {
  return songs.map(getIndexedSong).sort(compareTitles);
}

/** Indexes lyrics for about `budgetMs`, and reports whether the whole index is complete. */
export function indexLyrics(index: readonly IndexedSong[], budgetMs: number): boolean {
  const deadline = Date.now() + budgetMs;
  for (const indexedSong of index) {
    if (indexedSong.lyrics) {
      continue;
    }
    if (Date.now() > deadline) {
      return false;
    }
    indexedSong.lyrics = buildIndexedLyrics(indexedSong.song);
  }
  return true;
}

/** Fills the cache from `startIndex` for about `budgetMs`, and returns the index to resume at. */
export function preloadSongs(songs: readonly Song[], startIndex: number, budgetMs: number): number {
  const deadline = Date.now() + budgetMs;
  let nextIndex = startIndex;
  for (const song of songs.slice(startIndex)) {
    getIndexedSong(song).lyrics ??= buildIndexedLyrics(song);
    nextIndex += 1;
    if (Date.now() > deadline) {
      break;
    }
  }
  return nextIndex;
}

export function listLyricLines(song: Song): LyricLine[] {
  return song.sections.flatMap(section =>
    splitSlides(section.text).flatMap((slideText, sectionSlideIndex) =>
      slideText.split('\n').map(text => ({ text, section, sectionSlideIndex })),
    ),
  );
}

function buildIndexedLyrics(song: Song): IndexedLyrics {
  const lyrics = listLyricLines(song)
    .map(line => line.text)
    .join('\n');
  const lines = normalizeText(lyrics)
    .split('\n')
    .map(line => ` ${line.trim()}`.trimEnd());
  const text = lines.join('');
  let offset = 0;
  const lineEndOffsets = lines.map(line => (offset += line.length));
  return { text, lineEndOffsets, filter: createNgramFilter(text) };
}
