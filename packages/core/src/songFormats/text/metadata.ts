import { listKeys } from '../../objects';
import { splitAuthors, type SongMetadata } from '../parsedSong';

export type MetadataField =
  'title' | 'author' | 'artist' | 'copyright' | 'key' | 'ccliNumber' | 'ignored';

export interface MetadataEntry {
  field: MetadataField;
  value: string;
}

/** Header and directive names, as regular expression alternatives. */
const NAMES: Record<MetadataField, string> = {
  title: 'title|song(?: title)?|t[ií]tulo|titel|titre',
  author:
    'authors?|autor(?:es)?|auteur|composer|lyricist|writers?|written|letra|m[uú]sica|' +
    '(?:words|lyrics) (?:and|&) music|words|lyrics|music|text|translat(?:ed|ion)',
  artist: 'artista?|by',
  copyright: 'copyright',
  key: 'key|tono|tom|tonart|tonalit[ée]|tonalidade?',
  ccliNumber: 'ccli(?: song)?(?: number| no\\.?| ?#)?',
  ignored:
    '\\w+ key|tempo|bpm|time|time signature|capo|book|notes?|comments?|album|year|flow|' +
    'themes?|topics?|keywords|tags|scriptures?|scripture reference(?:s|\\(s\\))?|duration|number|' +
    'subtitle|tuning|tune|meter|arranged|arrangement|source|presentation|hymn',
};

const FIELD_PATTERNS = listKeys(NAMES).map(field => ({
  field,
  pattern: new RegExp(`^(?:${NAMES[field]})(?: by)?$`, 'i'),
}));

const HEADER_PATTERNS = [
  /^([^:]{1,30}?) ?: ?(.*)$/,
  /^(key|tempo|time|capo) ?[-–=] ?(\S+(?: \S+)?)$/i,
  /^(key) of ([A-G][#b]?m?)$/i,
  /^(capo|tempo|hymn) (\d.*)$/i,
  /^((?:words|lyrics|music|written|arranged|translated)(?: and music| & music)?) by (.+)$/i,
  // Planning Center puts the arrangement's name before the authors.
  /^(?:\[[^[\]]*\] )?(by) (\p{Lu}.+)$/u,
];

export function findMetadataField(name: string): MetadataField | undefined {
  return FIELD_PATTERNS.find(({ pattern }) => pattern.test(name))?.field;
}

function parseEntry(text: string): MetadataEntry[] {
  for (const pattern of HEADER_PATTERNS) {
    const [, name, value = ''] = pattern.exec(text) ?? [];
    const field = name && findMetadataField(name);
    // "Time: it is in Your hands" is lyrics.
    const lacksNumber = /^(?:time|number|year)$/i.test(name ?? '') && /^\D+ \D+$/.test(value);
    if (field && !lacksNumber) {
      return [{ field, value }];
    }
  }
  return [];
}

/** Parses "Title: Amazing Grace" or "Key - G | Time - 3/4". Any other line has no entries. */
export function parseMetadataLine(line: string): MetadataEntry[] {
  const entries = line.split(' | ').flatMap(parseEntry);
  return entries.length > 1 ? entries : parseEntry(line);
}

/** The first value of a field wins. The artist is the author only when no author is named. */
export function collectMetadata(entries: MetadataEntry[]): SongMetadata {
  function listValues(field: MetadataField): string[] {
    return entries.filter(entry => entry.field === field && entry.value).map(entry => entry.value);
  }
  const authors = listValues('author');
  return {
    title: listValues('title')[0],
    authors: (authors.length > 0 ? authors : listValues('artist')).flatMap(splitAuthors),
    copyright: listValues('copyright')[0],
    key: listValues('key')[0],
    ccliNumber: listValues('ccliNumber')[0],
  };
}
