import { describe, expect, test } from 'vitest';
import { createArrangement, createSection, createSong, englishSectionTypeNames } from '../songs';
import { createLibrarySong } from './createLibrarySong';
import { listArrangedLabels, parseSong } from './testing/parseSong';
import { formatSongText } from './text/formatSongText';
import { formatOpenLyrics } from './xml/formatOpenLyrics';

const typeNames = englishSectionTypeNames;

function importSong(content) {
  return createLibrarySong(parseSong(content), {
    typeNames,
    arrangementName: 'Default',
    language: 'de',
  });
}

const details = {
  title: 'Faith & <Hope>',
  author: 'Henry Lyte, William Monk',
  key: 'Ebm',
  ccliNumber: '43190',
  copyright: 'Public Domain',
};
const sections = [
  {
    type: 'verse',
    label: 'Verse 1',
    text: 'Abide with me\nFast "falls" &amp; fades\n\nThe darkness deepens',
  },
  { type: 'chorus', label: 'Chorus', text: 'Help of the helpless' },
  { type: 'chorus', label: 'Chorus', text: 'O abide with me' },
  { type: 'chorus', label: 'Refrain', text: 'In life, in death' },
  { type: 'tag', label: 'Tag', text: 'Amen' },
  { type: 'other', label: 'Spoken prayer', text: '主啊' },
];
const song = createSong({
  ...details,
  language: 'en',
  sections: sections.map((section, index) =>
    createSection({
      ...section,
      id: String(index),
      notes: index === 0 ? 'Piano only\nSlowly' : '',
    }),
  ),
  arrangements: [createArrangement({ sectionIds: ['3', '0', '2', '3'] })],
  translations: [{ language: 'es', lines: [{ source: 'Abide with me', text: 'Habita en mí' }] }],
});

describe('a song exported as OpenLyrics and imported again', () => {
  const imported = importSong(formatOpenLyrics(song, typeNames));

  test('keeps its details and language', () => {
    expect(imported).toMatchObject({ ...details, language: 'en' });
  });

  test('keeps its sections, slide breaks and notes', () => {
    expect(imported.sections).toMatchObject(song.sections.map(({ id, ...fields }) => fields));
  });

  test('keeps its default arrangement', () => {
    expect(listArrangedLabels(imported)).toEqual(['Refrain', 'Verse 1', 'Chorus', 'Refrain']);
  });

  test('keeps its translations', () => {
    expect(imported.translations).toEqual(song.translations);
  });

  test('keeps the exact spelling of its credits', () => {
    const credits = { author: 'John & Charles Wesley', copyright: '© 1780 Wesley' };
    expect(importSong(formatOpenLyrics({ ...song, ...credits }, typeNames))).toMatchObject(credits);
  });
});

test('a song exported as text and imported again keeps its details and sections', () => {
  expect(importSong(formatSongText(song))).toMatchObject({ ...details, sections });
});

test.each(['v2', 'VERSE 2', 'verse2', '2.'])('the label "%s" is saved as "Verse 2"', label => {
  expect(importSong(`${label}\nAbide`).sections[0].label).toBe('Verse 2');
});

test('unlabelled sections are saved as numbered verses', () => {
  expect(importSong('One\nTwo\n\nThree\nFour').sections.map(({ label }) => label)).toEqual([
    'Verse 1',
    'Verse 2',
  ]);
});
