import type { Song } from '../api';
import { tokenizeText } from '../search';

const MIN_SHARED_WORD_RATIO = 0.6;

function listWords(song: Song): Set<string> {
  return new Set(song.sections.flatMap(section => tokenizeText(section.text)));
}

function hasSimilarLyrics(first: Song, second: Song): boolean {
  const [firstWords, secondWords] = [listWords(first), listWords(second)];
  const sharedCount = [...firstWords].filter(word => secondWords.has(word)).length;
  return sharedCount >= MIN_SHARED_WORD_RATIO * Math.min(firstWords.size, secondWords.size);
}

/** Ignores case, accents, punctuation and a suffix such as "(Live)" or "(2)". */
function normalizeTitle(song: Song): string {
  return tokenizeText(song.title.replace(/ \([^()]*\)$/, '')).join(' ');
}

/** Finds likely duplicates: the same CCLI number, or the same title with mostly the same words. */
export class DuplicateIndex {
  private readonly ccliNumbers = new Set<number>();
  private readonly songsByTitle = new Map<string, Song[]>();

  addSong(song: Song): void {
    const title = normalizeTitle(song);
    this.songsByTitle.set(title, [...(this.songsByTitle.get(title) ?? []), song]);
    // Some programs store 0 or 1 as a placeholder.
    if (Number(song.ccliNumber) > 1) {
      this.ccliNumbers.add(Number(song.ccliNumber));
    }
  }

  hasDuplicate(song: Song): boolean {
    const sameTitleSongs = this.songsByTitle.get(normalizeTitle(song)) ?? [];
    return (
      this.ccliNumbers.has(Number(song.ccliNumber)) ||
      sameTitleSongs.some(other => hasSimilarLyrics(song, other))
    );
  }
}
