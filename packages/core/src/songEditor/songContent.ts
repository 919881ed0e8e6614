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
