import type { SongTranslation } from '../../api';
import { normalizeSlideText } from '../lines';
import type { ParsedSection, ParsedSong } from '../parsedSong';
import { findElements, findText, getText, isElement, type XmlElement } from './xmlDocument';

/** Newlines in the source are indentation. Only `br`, and `line` before version 0.8, break lines. */
function readLyricText(node: XmlElement | string): string {
  if (!isElement(node)) {
    return node.replace(/\s+/g, ' ');
  }
  if (node.name === 'br') {
    return '\n';
  }
  if (node.name === 'comment') {
    return '';
  }
  const text = node.children.map(readLyricText).join('');
  return node.name === 'line' ? `${text}\n` : text;
}

function readVerse(verse: XmlElement): ParsedSection {
  const name = verse.attributes.name ?? '';
  return {
    id: name.toLowerCase(),
    label: name.replaceAll('_', ' '),
    slides: findElements(verse, 'lines').map(readLyricText),
    notes: findElements(verse, 'comment').map(getText),
  };
}

function listLines(section: ParsedSection | undefined): string[] {
  return section ? normalizeSlideText(section.slides.join('\n')).split('\n') : [];
}

/** Pairs lines by index. A translation's surplus lines are joined to its last pair. */
function readTranslations(verses: XmlElement[], sections: ParsedSection[]): SongTranslation[] {
  const sectionsById = new Map(sections.map(section => [section.id, section]));
  const textsByLanguage = new Map<string, Map<string, string>>();
  for (const verse of verses) {
    const { lang: language, translit } = verse.attributes;
    const translated = readVerse(verse);
    const lines = listLines(translated);
    const sourceLines = listLines(sectionsById.get(translated.id));
    if (!language || translit) {
      continue;
    }

    const texts = textsByLanguage.get(language) ?? new Map<string, string>();
    sourceLines.forEach((source, index) => {
      const text = index === sourceLines.length - 1 ? lines.slice(index).join(' ') : lines[index];
      if (text && text !== source) {
        texts.set(source, text);
      }
    });
    textsByLanguage.set(language, texts);
  }
  return Array.from(textsByLanguage, ([language, texts]) => ({
    language,
    lines: Array.from(texts, ([source, text]) => ({ source, text })),
  }));
}

/** "v1" in the verse order also stands for the parts "v1a" and "v1b". */
function readVerseOrder(root: XmlElement, sections: ParsedSection[]): string[] {
  const ids = new Set(sections.map(section => section.id));
  const names = findText(root, 'verseOrder').toLowerCase().match(/\S+/g) ?? [];
  return names.flatMap(name =>
    ids.has(name) ? [name] : Array.from('abcdefghijklmnopqrstuvwxyz', part => name + part),
  );
}

export function parseOpenLyrics(root: XmlElement): ParsedSong {
  const verses = findElements(root, 'verse');
  const { lang, translit } = verses[0]?.attributes ?? {};
  const originalNames = new Set<string | undefined>();
  const originalVerses: XmlElement[] = [];
  const translatedVerses: XmlElement[] = [];
  for (const verse of verses) {
    const { attributes } = verse;
    const isOtherLanguage = attributes.lang !== lang || attributes.translit !== translit;
    const isTranslation = isOtherLanguage && originalNames.has(attributes.name);
    (isTranslation ? translatedVerses : originalVerses).push(verse);
    originalNames.add(attributes.name);
  }

  const sections = originalVerses.map(readVerse);
  return {
    title: findText(root, 'title'),
    authors: findElements(root, 'author').map(getText),
    copyright: findText(root, 'copyright'),
    key: findText(root, 'key'),
    ccliNumber: findText(root, 'ccliNo'),
    language: lang ?? root.attributes.lang,
    sections,
    arrangements: [{ name: '', sectionIds: readVerseOrder(root, sections) }],
    translations: readTranslations(translatedVerses, sections),
  };
}
