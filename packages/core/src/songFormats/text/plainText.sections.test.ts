import { expect, test } from 'vitest';
import { chorus, secondVerse, verse } from '../testing/lyrics';
import { listArrangedLabels, parseSections, parseSong } from '../testing/parseSong';

test('each unlabelled paragraph is a section', () => {
  expect(parseSections(`${verse}\n\n\n${chorus}`)).toEqual([
    ['', verse],
    ['', chorus],
  ]);
});

test.each([
  ['Verse 1', 'verse'],
  ['[VERSE 1]', 'verse'],
  ['verse3', 'verse'],
  ['V2', 'verse'],
  ['2.', 'verse'],
  ['Chorus:', 'chorus'],
  ['(Refrão)', 'chorus'],
  ['Припев', 'chorus'],
  ['Pre Chorus', 'preChorus'],
  ['Puente', 'bridge'],
  ['1. Strophe', 'verse'],
  ['[Alt Chorus]', 'chorus'],
  ['[Spoken]', 'other'],
  ['---[Chorus:1]---', 'chorus'],
  ['[Primeira Parte]', 'verse'],
])('the line "%s" labels a section of type %s', (label, type) => {
  expect(parseSong(`${label}\n${verse}`).sections).toMatchObject([{ type, text: verse }]);
});

test.each(['Solo Tú', 'And He said:', 'A', 'La La La', 'Bridge the great divide'])(
  'the line "%s" stays in the lyrics',
  line => {
    expect(parseSections(`${verse}\n${line}`)).toEqual([['', `${verse}\n${line}`]]);
  },
);

test('a paragraph under a labelled verse is its next slide', () => {
  expect(parseSections(`Verse 1\n${verse}\n\n${secondVerse}`)).toEqual([
    ['Verse 1', `${verse}\n\n${secondVerse}`],
  ]);
});

test('a paragraph after the chorus is a new verse when verses have no labels', () => {
  const sections = parseSections(`${verse}\n\nChorus\n${chorus}\n\n${secondVerse}`);
  expect(sections).toEqual([
    ['', verse],
    ['Chorus', chorus],
    ['', secondVerse],
  ]);
});

test('a label can be followed by a blank line', () => {
  expect(parseSections(`Verse 1\n\n${verse}\n\nChorus\n\n${chorus}`)).toEqual([
    ['Verse 1', verse],
    ['Chorus', chorus],
  ]);
});

test('a direction after a label and a dash is a note', () => {
  expect(parseSong(`Chorus - Piano and voices only\n${chorus}`).sections).toMatchObject([
    { text: chorus, notes: 'Piano and voices only' },
  ]);
});

test.each([
  ['1. ', '2. '],
  ['1 ', '2 '],
  ['1\n', '2\n'],
  ['I\n', 'II\n'],
  ['V1 ', 'V2. '],
])('the verse numbers %j and %j are removed from the lyrics', (first, second) => {
  expect(parseSections(`${first}${verse}\n\n${second}${secondVerse}`)).toEqual([
    ['1', verse],
    ['2', secondVerse],
  ]);
});

test.each(['(chorus)', 'Repeat Chorus', 'CHORUS'])('"%s" without lyrics is a repeat', line => {
  const song = parseSong(`Chorus\n${chorus}\n\nVerse 1\n${verse}\n\n${line}`);
  expect(listArrangedLabels(song)).toEqual(['Chorus', 'Verse 1', 'Chorus']);
});

test('"[Refrain]" at the end of a verse repeats the refrain', () => {
  const song = parseSong(`1 ${verse}\n\nRefrain:\n${chorus}\n\n2 ${secondVerse} [Refrain]`);
  expect(listArrangedLabels(song)).toEqual(['1', 'Refrain', '2', 'Refrain']);
});

test('a count after a label repeats the section', () => {
  expect(listArrangedLabels(parseSong(`Chorus (x2)\n${chorus}`))).toEqual(['Chorus', 'Chorus']);
});
