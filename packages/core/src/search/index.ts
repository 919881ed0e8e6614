export { filterByQuery, normalizeText, tokenizeText } from './normalizeText';
export * from './searchSongs';
export {
  createSongIndex,
  indexLyrics,
  indexSliceMs,
  type IndexedSong,
  type LyricLine,
} from './songIndex';
