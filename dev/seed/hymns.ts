import type { Section, Song } from '@versicle/core/api';
import { listKeys } from '@versicle/core/objects';
import { randomUUID } from 'node:crypto';
import { hymnTexts, type HymnText } from './hymnTexts';

export type HymnTitle = keyof typeof hymnTexts;

export const hymnTitles = listKeys(hymnTexts);

function createSection(type: Section['type'], label: string, slides: string[][]): Section {
  const text = slides.map(lines => lines.join('\n')).join('\n\n');
  return { id: randomUUID(), type, label, text, notes: '', autoAdvanceSec: null };
}

/** Creates an unsaved public-domain song whose arrangement has the chorus after each verse. */
export function createHymn(title: HymnTitle): Song {
  const hymn: HymnText = hymnTexts[title];
  const chorus = hymn.chorus && createSection('chorus', 'Chorus', hymn.chorus);
  const sequence = hymn.verses
    .map((slides, index) => createSection('verse', `Verse ${index + 1}`, slides))
    .flatMap(verse => (chorus ? [verse, chorus] : [verse]));
  return {
    id: randomUUID(),
    title,
    author: hymn.author,
    key: hymn.key,
    ccliNumber: hymn.ccliNumber,
    copyright: 'Public domain',
    language: 'en',
    sections: [...new Set(sequence)],
    arrangements: [
      {
        id: randomUUID(),
        name: 'Default',
        sectionIds: sequence.map(({ id }) => id),
        isDefault: true,
      },
    ],
    translations: [],
    version: 0,
    updatedAt: new Date().toISOString(),
  };
}
