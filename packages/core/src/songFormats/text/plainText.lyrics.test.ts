import { describe, expect, test } from 'vitest';
import { chorus, verse } from '../testing/lyrics';
import { parseSections, parseSong } from '../testing/parseSong';

describe('lyrics are kept', () => {
  test.each([
    ['above the first labelled verse', `${chorus}\n\nVerse 1\n${verse}`],
    ['above the first chord line', `${chorus}\n\nG C D\n${verse}`],
    ['after a label and a dash', `Chorus - ${chorus}`],
    ['directly below a header', `Eventide\nKey: G\n${chorus}\n\n${verse}`],
    ['directly below a copyright line', `Eventide\n\nPublic Domain\n${chorus}`],
    ['between a copyright and a licence line', `Eventide\n© 1847 Lyte\n${chorus}\nCCLI License #9`],
    ['directly above a footer', `${chorus}\nCCLI Song #43190\n© Public Domain\nCCLI License #9`],
    [
      'between directives on one line',
      `{title: Eventide}\n{soc}${chorus.replace('\n', '{x}')}{eoc}`,
    ],
  ])('%s', (_, text) => {
    expect(parseSong(text).sections[0].text).toBe(chorus);
  });

  test('when every word is capitalised', () => {
    const refrain = 'Go Tell It On The Mountain\nThat Jesus Christ Is Born';
    expect(parseSections(`${refrain}\n\nVerse 1\n${verse}`)[0]).toEqual(['', refrain]);
  });

  test('in a paragraph of one line below the title', () => {
    expect(parseSections(`Eventide\n\nO abide with me\n\n1. ${verse}`)[0]).toEqual([
      '',
      'O abide with me',
    ]);
  });

  test('in brackets that label nothing', () => {
    expect(parseSections(`${verse}\n[Amen, amen]\n\n[Guitar solo]`)).toEqual([
      ['', `${verse}\nAmen, amen`],
    ]);
  });

  test('in brackets beside inline chords', () => {
    expect(parseSections('A[G]bide [with me] [drums in]')).toEqual([['', 'Abide (with me)']]);
  });

  test('in a last line that is also the name of a section', () => {
    expect(parseSections('Verso 1\nContigo hasta el\nFinal')).toEqual([
      ['Verso 1', 'Contigo hasta el\nFinal'],
    ]);
  });
});
