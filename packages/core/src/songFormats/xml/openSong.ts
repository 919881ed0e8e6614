import { splitLines } from '../lines';
import { splitAuthors, type ParsedSection, type ParsedSong } from '../parsedSong';
import { findText, type XmlElement } from './xmlDocument';

interface SectionLines {
  label: string;
  lines: string[];
  notes: string[];
}

const LABEL_LINE = /^\s*\[([^\]]*)\]\s*$/;
// A chord line, or a column or page break for printing.
const IGNORED_LINE = /^(?:\.|---|-!!|-__)/;

function groupLinesByLabel(lyrics: string): Map<string, SectionLines> {
  const sections = new Map<string, SectionLines>();
  let currentLabel = '';
  let pendingNotes: string[] = [];

  for (const line of splitLines(lyrics)) {
    const labelMatch = LABEL_LINE.exec(line);
    if (labelMatch) {
      currentLabel = labelMatch[1]?.trim() ?? '';
    } else if (line.startsWith(';')) {
      pendingNotes.push(line.slice(1));
    } else if (!IGNORED_LINE.test(line)) {
      // A leading digit assigns the line to that verse, so one label can interleave several verses.
      const verseNumber = /^\d/.exec(line)?.[0] ?? '';
      const label = currentLabel + verseNumber;
      const section = sections.get(label.toUpperCase()) ?? { label, lines: [], notes: [] };
      section.lines.push(line.slice(verseNumber.length).replaceAll('_', '').trim());
      section.notes.push(...pendingNotes);
      sections.set(label.toUpperCase(), section);
      pendingNotes = [];
    }
  }
  return sections;
}

function buildSection(id: string, { label, lines, notes }: SectionLines): ParsedSection {
  // OpenSong ignores blank lines under a label. Without labels they are the only structure.
  const slideBreak = label === '' ? /\|\||\n\n/ : /\|\|/;
  const slides = lines.join('\n').split(slideBreak);
  return { id, label, notes, slides: slides.map(slide => slide.replaceAll('|', '\n')) };
}

export function parseOpenSong(root: XmlElement): ParsedSong {
  const sectionLines = groupLinesByLabel(findText(root, 'lyrics'));
  const sectionIds = findText(root, 'presentation').toUpperCase().match(/\S+/g) ?? [];
  return {
    title: findText(root, 'title'),
    authors: splitAuthors(findText(root, 'author')),
    copyright: findText(root, 'copyright'),
    key: findText(root, 'key'),
    ccliNumber: findText(root, 'ccli'),
    sections: Array.from(sectionLines, ([id, section]) => buildSection(id, section)),
    arrangements: [{ name: '', sectionIds }],
  };
}
