export { filterByQuery, normalizeText, tokenizeText } from './normalizeText';
export * from './searchSongs';
export { createSongIndex, indexLyrics, type IndexedSong, type LyricLine } from './songIndex';
