import { XMLBuilder } from 'fast-xml-parser';
import type { Section, Song, SongTranslation } from '../../api';
import { splitSlides } from '../../slides';
import { hasAutomaticLabel, type SectionType, type SectionTypeNames } from '../../songs';
import { normalizeLine } from '../lines';
import { inferSectionType } from '../sectionLabels';
import type { OrderedNode } from './xmlDocument';

const NAMESPACE = 'http://openlyrics.info/namespace/2009/song';
const TYPE_CODES: Record<SectionType, string> = {
  verse: 'v',
  chorus: 'c',
  bridge: 'b',
  preChorus: 'p',
  tag: 't',
  intro: 'i',
  outro: 'e',
  other: 'o',
};

const builder = new XMLBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
});

function createElement(name: string, children: OrderedNode[], attributes = {}): OrderedNode {
  return { [name]: children, ':@': attributes };
}

function createText(text: string): OrderedNode {
  return { '#text': normalizeLine(text) };
}

/** OpenLyrics forbids empty elements, so an empty `text` gives none. */
function createTextElements(name: string, texts: string[]): OrderedNode[] {
  return texts.filter(text => text.trim()).map(text => createElement(name, [createText(text)]));
}

/** Other programs understand only the codes, so a label is the name only when it is custom. */
function listCandidateNames(section: Section, typeNames: SectionTypeNames): string[] {
  const code = TYPE_CODES[section.type] + (/\d+/.exec(section.label)?.[0] ?? '');
  const codes = ['', ...'bcdefghijklmnopqrstuvwxyz'].map(part => code + part);
  const isUsableAsName =
    !hasAutomaticLabel(section, typeNames) &&
    inferSectionType(section.label) === section.type &&
    /^[\p{L}\p{N} .-]+$/u.test(section.label);
  return isUsableAsName ? [section.label.replaceAll(' ', '_'), ...codes] : codes;
}

function assignVerseNames(sections: Section[], typeNames: SectionTypeNames): Map<string, string> {
  const usedNames = new Set<string>();
  return new Map(
    sections.map((section, index) => {
      const name =
        listCandidateNames(section, typeNames).find(each => !usedNames.has(each.toLowerCase())) ??
        `${TYPE_CODES[section.type]}${index + 1}a`;
      usedNames.add(name.toLowerCase());
      return [section.id, name];
    }),
  );
}

function createVerse(text: string, notes: string, attributes: object): OrderedNode {
  const slides = splitSlides(text).map((slide, slideIndex) => {
    const comments = slideIndex === 0 ? createTextElements('comment', notes.split('\n')) : [];
    const lines = slide.split('\n').flatMap(line => [createElement('br', []), createText(line)]);
    return createElement('lines', [...comments, ...lines.slice(1)]);
  });
  return createElement('verse', slides, attributes);
}

function translateText(text: string, translation: SongTranslation): string {
  const textsBySource = new Map(translation.lines.map(line => [line.source, line.text]));
  return text.replace(/.+/g, line => textsBySource.get(line.trim()) || line);
}

/** Writes `song` as an OpenLyrics 0.9 document, with its default arrangement as the verse order. */
export function formatOpenLyrics(song: Song, typeNames: SectionTypeNames): string {
  const names = assignVerseNames(song.sections, typeNames);
  const sectionIds = song.arrangements.find(({ isDefault }) => isDefault)?.sectionIds ?? [];
  const authors = createTextElements('author', song.author.split(', '));
  const properties = [
    createElement('titles', createTextElements('title', [song.title])),
    ...(authors.length > 0 ? [createElement('authors', authors)] : []),
    ...createTextElements('copyright', [song.copyright]),
    ...createTextElements('ccliNo', [song.ccliNumber ?? '']),
    ...createTextElements('key', [song.key]),
    ...createTextElements('verseOrder', [sectionIds.map(id => names.get(id)).join(' ')]),
  ];
  const verses = song.sections.flatMap(({ id, text, notes }) => {
    const name = names.get(id);
    const translatedVerses = song.translations.map(translation =>
      createVerse(translateText(text, translation), '', { name, lang: translation.language }),
    );
    const attributes = translatedVerses.length > 0 ? { name, lang: song.language } : { name };
    return [createVerse(text, notes, attributes), ...translatedVerses];
  });
  const root = createElement(
    'song',
    [createElement('properties', properties), createElement('lyrics', verses)],
    {
      xmlns: NAMESPACE,
      'xml:lang': song.language,
      version: '0.9',
      createdIn: 'Versicle',
      modifiedDate: song.updatedAt,
    },
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build([root])}\n`;
}
