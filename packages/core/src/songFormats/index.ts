export * from './createLibrarySong';
export { isSongCandidate } from './fileFormat';
export * from './importError';
export type { ImportedSong } from './normalizeSong';
export { parseSongText } from './parseSongFile';
export * from './readDocuments';
export * from './text/formatSongText';
export * from './xml/formatOpenLyrics';
