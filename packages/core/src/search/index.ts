export { filterByQuery, tokenizeText } from './normalizeText';
export * from './searchSongs';
export {
  createSongIndex,
  indexLyrics,
  INDEX_SLICE_MS,
  preloadSongs,
  type IndexedSong,
  type LyricLine,
} from './songIndex';
