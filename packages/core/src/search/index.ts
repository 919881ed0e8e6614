export { filterByQuery, normalizeText, tokenizeText } from './normalizeText';
export * from './searchSongs';
export {
  createSongIndex,
  indexLyrics,
  indexSliceMs,
  preloadSongs,
  type IndexedSong,
  type LyricLine,
} from './songIndex';
