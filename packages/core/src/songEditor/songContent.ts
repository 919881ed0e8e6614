import type { Song } from '../api';

/** The editable properties of a song and its nested objects. The list also fixes their order. */
const contentProperties = [
  ...['title', 'author', 'key', 'ccliNumber', 'copyright', 'language'],
  ...['sections', 'id', 'type', 'label', 'text', 'notes', 'autoAdvanceSec'],
  ...['arrangements', 'name', 'sectionIds', 'isDefault'],
  ...['translations', 'lines', 'source'],
];

/** Compares two songs, ignoring the fields that the server assigns. */
export function hasSameContent(first: Song, second: Song): boolean {
  return JSON.stringify(first, contentProperties) === JSON.stringify(second, contentProperties);
}

/**
 * Returns the version that an edit of `baseSong` is based on. The acknowledgement of this device's
 * own write changes only the stored version, and is no conflict. If the stored content changed,
 * the old version is kept, so that the server saves the edit as a copy instead of overwriting.
 */
export function getBaseVersion(baseSong: Song, storedSong: Song | undefined): number {
  return storedSong && hasSameContent(baseSong, storedSong) ? storedSong.version : baseSong.version;
}
