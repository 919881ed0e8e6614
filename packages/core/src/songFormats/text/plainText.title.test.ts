import { describe, expect, test } from 'vitest';
import { chorus, verse } from '../testing/lyrics';
import { parseSong } from '../testing/parseSong';

describe('the title', () => {
  test('is a first paragraph of one line', () => {
    expect(parseSong(`Eventide\n\n${verse}`)).toMatchObject({
      title: 'Eventide',
      sections: [{ text: verse }],
    });
  });

  test('is the file name when the text starts with lyrics', () => {
    expect(parseSong(`${verse}\n\n${chorus}`, 'Abide_with_Me.txt').title).toBe('Abide with Me');
  });

  test('is the first lyric line when there is no file name either', () => {
    expect(parseSong(verse, '').title).toBe('Abide with me');
  });

  test('takes no slide from a text whose paragraphs all have one line', () => {
    expect(parseSong('Holy\n\nMerciful\n\nMighty').sections).toHaveLength(3);
  });

  test('can be followed by credits and a key', () => {
    const song = parseSong(
      `Eventide\nWords by: Henry Lyte | Music by: William Monk\nKey - Eb | Time - 4/4\n\n${verse}`,
    );
    expect(song).toMatchObject({
      title: 'Eventide',
      author: 'Henry Lyte, William Monk',
      key: 'Eb',
    });
  });

  test('comes from a Planning Center header', () => {
    const header = 'Eventide [Eb, 72 bpm, 4/4]\n[Default Arrangement] by Henry Lyte\nIntro, V1, C';
    expect(parseSong(`${header}\n\nVerse 1\n${verse}\nCOLUMN_BREAK`)).toMatchObject({
      title: 'Eventide',
      author: 'Henry Lyte',
      key: 'Eb',
      sections: [{ text: verse }],
    });
  });

  test('can follow a hymn number', () => {
    expect(parseSong(`Hymn 12\nEventide\n\n${verse}`).title).toBe('Eventide');
  });

  test('comes from an OnSong header', () => {
    const song = parseSong(
      `Title: Eventide\nArtist: Lyte; Monk\nKey: [F#m]\nCCLI: 43190\n\n${verse}`,
    );
    expect(song).toMatchObject({
      title: 'Eventide',
      author: 'Lyte, Monk',
      key: 'F#m',
      ccliNumber: '43190',
    });
  });
});
