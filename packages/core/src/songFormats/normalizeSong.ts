import type { Arrangement, Section, Song } from '../api';
import { songLimits } from '../songs';
import { ImportError } from './importError';
import { normalizeLine, normalizeSlideText } from './lines';
import type { ParsedArrangement, ParsedSection, ParsedSong } from './parsedSong';
import { inferSectionType } from './sectionLabels';

export type ImportedSection = Omit<Section, 'autoAdvanceSec'>;
export type ImportedArrangement = Omit<Arrangement, 'id'>;

/** A song as its file describes it. A label, name or language that the file lacks is empty. */
export interface ImportedSong extends Pick<
  Song,
  'title' | 'author' | 'copyright' | 'key' | 'ccliNumber' | 'language' | 'translations'
> {
  sections: ImportedSection[];
  arrangements: ImportedArrangement[];
}

const KEY = /^\[?([A-H])([#♯b♭]?) ?(m(?![a])|mi|-)?(?:in|inor|oll|maj|major|-?dur)?(?![a-z])/i;

const LABEL_SUFFIX = /(?: \(?(?:[x×] ?\d|\d[x×])\)?)? ?:?$/i;
const LANGUAGE_TAG = /^[a-z]{2,3}(?:-\w{2,8}){0,3}$/i;

function truncateText(text: string, maxLength: number): string {
  // The cut must not leave half of a surrogate pair.
  return text.slice(0, maxLength).replace(/\p{Cs}/gu, '');
}

function normalizeField(text: string | undefined, maxLength: number): string {
  return truncateText(normalizeLine(text ?? ''), maxLength);
}

function normalizeKey(text = ''): string {
  const [, letter = '', accidental = '', minor] =
    KEY.exec(text.trim().replace(/-(?=dur|moll)/i, ' ')) ?? [];
  const tonic = letter.toUpperCase().replace('H', 'B');
  return tonic + accidental.replace('♯', '#').replace(/[♭B]/, 'b') + (minor ? 'm' : '');
}

function joinAuthors(authors: string[] = []): string {
  const names = authors.map(normalizeLine);
  return [...new Set(names.filter(Boolean))].join(', ');
}

function normalizeSection(section: ParsedSection): ImportedSection {
  const label = normalizeField(section.label, songLimits.labelLength)
    .replace(LABEL_SUFFIX, '')
    .replace(/^[[(]([^()[\]]*)[\])]$/, '$1');
  const notes = new Set(section.notes?.map(normalizeSlideText).filter(Boolean));
  return {
    id: section.id,
    type: section.type ?? inferSectionType(label),
    label,
    text: section.slides.map(normalizeSlideText).filter(Boolean).join('\n\n'),
    notes: truncateText([...notes].join('\n'), songLimits.notesLength),
  };
}

/** The selected arrangement is the default unless it is missing or empty. Then the first is. */
function normalizeArrangements(
  parsedArrangements: ParsedArrangement[],
  sections: ImportedSection[],
): ImportedArrangement[] {
  const arrangements = parsedArrangements
    .map(arrangement => ({
      ...arrangement,
      name: normalizeField(arrangement.name, songLimits.labelLength),
      sectionIds: arrangement.sectionIds.flatMap(id =>
        sections.flatMap((section, index) => (section.id === id ? [String(index)] : [])),
      ),
    }))
    .filter(arrangement => arrangement.sectionIds.length > 0);
  const selected = arrangements.find(arrangement => arrangement.isDefault) ?? arrangements[0];
  return arrangements.map(arrangement => ({ ...arrangement, isDefault: arrangement === selected }));
}

/** Hymns are known by their first line, which makes it the title of last resort. */
function getFirstLine(sections: ImportedSection[]): string | undefined {
  return sections[0]?.text.split('\n')[0]?.replace(/(.)[,;:.]$/, '$1');
}

/** Cleans a parser's output and drops sections without text, along with references to them. */
export function normalizeSong(song: ParsedSong, fallbackTitle: string): ImportedSong {
  const sections = song.sections.map(normalizeSection).filter(section => section.text !== '');
  if (sections.length > songLimits.sectionCount) {
    throw new ImportError(
      'song_too_large',
      `section count ${sections.length} exceeds ${songLimits.sectionCount}`,
    );
  }
  return {
    title:
      normalizeField(song.title, songLimits.titleLength) ||
      normalizeField(fallbackTitle.trim() || getFirstLine(sections), songLimits.titleLength),
    author: normalizeField(joinAuthors(song.authors), songLimits.authorLength),
    copyright: normalizeField(song.copyright, songLimits.copyrightLength),
    key: normalizeKey(song.key),
    ccliNumber:
      /\d+/.exec(song.ccliNumber ?? '')?.[0].slice(0, songLimits.ccliNumberLength) ?? null,
    language: LANGUAGE_TAG.exec(song.language ?? '')?.[0] ?? '',
    sections: sections.map((section, index) => ({ ...section, id: String(index) })),
    arrangements: normalizeArrangements(song.arrangements ?? [], sections),
    translations:
      song.translations?.filter(
        ({ language, lines }) => LANGUAGE_TAG.test(language) && lines.length > 0,
      ) ?? [],
  };
}
