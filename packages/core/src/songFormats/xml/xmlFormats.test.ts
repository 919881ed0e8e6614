import { describe, expect, test } from 'vitest';
import { listArrangedLabels, parseSections, parseSong } from '../testing/parseSong';
import { buildOpenLyrics, buildOpenSong } from '../testing/songFiles';

function buildVerse(attributes, lines) {
  return `<verse ${attributes}><lines>${lines}</lines></verse>`;
}

describe('OpenLyrics', () => {
  test('breaks lines only at br and keeps words whole around chords', () => {
    const xml = buildOpenLyrics(
      buildVerse('name="v1"', 'A<chord root="G"/>bide\n with me<br/>Fast &amp; near'),
    );
    expect(parseSections(xml)).toEqual([['v1', 'Abide with me\nFast & near']]);
  });

  test('expands a name in the verse order to its parts', () => {
    const verses =
      buildVerse('name="v1a"', 'One') +
      buildVerse('name="v1b"', 'Two') +
      buildVerse('name="c"', 'Three');
    const song = parseSong(buildOpenLyrics(verses, '<verseOrder>i C v1</verseOrder>'));
    expect(listArrangedLabels(song)).toEqual(['c', 'v1a', 'v1b']);
  });

  test('keeps a verse in a second language as a translation', () => {
    const verses =
      buildVerse('name="v1" lang="en"', 'Holy') + buildVerse('name="v1" lang="es"', 'Santo');
    expect(parseSong(buildOpenLyrics(verses))).toMatchObject({
      language: 'en',
      sections: [{ text: 'Holy' }],
      translations: [{ language: 'es', lines: [{ source: 'Holy', text: 'Santo' }] }],
    });
  });
});

describe('OpenSong', () => {
  test('separates interleaved verses and removes chords and padding', () => {
    const xml = buildOpenSong('[V]\n.G   D\n1A__bide\n2Swift\n.C\n1With me\n2To its close');
    expect(parseSections(xml)).toEqual([
      ['V1', 'Abide\nWith me'],
      ['V2', 'Swift\nTo its close'],
    ]);
  });

  test('breaks lines at one bar and slides at two', () => {
    expect(parseSections(buildOpenSong('[C]\n One|Two||\n\n Three'))).toEqual([
      ['C', 'One\nTwo\n\nThree'],
    ]);
  });

  test('keeps an all-digit title as text', () => {
    expect(parseSong(buildOpenSong(' Abide', '<title>007</title>')).title).toBe('007');
  });
});

test('an OpenLyrics translation with more lines than its verse loses none', () => {
  const song = parseSong(`<song><properties/><lyrics>
    <verse name="v1" lang="en"><lines>Holy, holy</lines></verse>
    <verse name="v1" lang="es"><lines>Santo,<br/>santo</lines></verse>
  </lyrics></song>`);
  expect(song.translations[0].lines).toEqual([{ source: 'Holy, holy', text: 'Santo, santo' }]);
});
