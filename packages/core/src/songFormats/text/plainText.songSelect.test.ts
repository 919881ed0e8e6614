import { expect, test } from 'vitest';
import { parseSongText } from '../parseSongFile';
import { chorus, secondVerse, verse } from '../testing/lyrics';
import { parseSections, parseSong } from '../testing/parseSong';

const terms = 'For use solely with the SongSelect® Terms of Use.';

test.each([
  [
    'before 2023',
    `\nCCLI Song # 43190\nLyte | Monk\n© Public Domain\n${terms}\nCCLI License # 999`,
  ],
  ['since 2023', `\nLyte, Monk\nCCLI Song #43190\n© Public Domain\n${terms}\nCCLI License #999`],
  ['without a blank line', `Lyte, Monk\nCCLI Song #43190\n© Public Domain\nCCLI License #999`],
  ['in German', `\nCCLI-Liednummer 43190\nLyte | Monk\n© Public Domain\nCCLI-Lizenznummer 999`],
])('the footer %s becomes metadata', (_, footer) => {
  expect(parseSong(`Eventide\n\nVerse 1\n${verse}\n${footer}`)).toMatchObject({
    author: 'Lyte, Monk',
    ccliNumber: '43190',
    copyright: 'Public Domain',
    sections: [{ text: verse }],
  });
});

test('a sentence inside the footer is not lyrics', () => {
  const footer = `CCLI Song # 43190\nLyte\n© 2006 Monk\nRemaining portion is unaffiliated\n${terms}`;
  expect(parseSections(`${verse}\n\n${footer}`)).toEqual([['', verse]]);
});

test('the church’s licence number is not a song number', () => {
  expect(parseSong(`${verse}\n\nCCLI Licence No. 999`).ccliNumber).toBeNull();
});

test('lyrics continue after a page’s footer', () => {
  const text = `Verse 1\n${verse}\n\nCCLI Song # 43190\n${terms}\n\nVerse 2\n${secondVerse}`;
  expect(parseSections(text)).toEqual([
    ['Verse 1', verse],
    ['Verse 2', secondVerse],
  ]);
});

test('a copyright line above short lyrics does not start a footer', () => {
  expect(parseSections(`Eventide\n© 1847 Lyte\n\n${verse}\n\nCCLI Licence 999`)).toEqual([
    ['', verse],
  ]);
});

test('a sheet of songs with their own footers gives one song each', () => {
  const text = `Eventide\n\n${verse}\n\nCCLI Song # 1\n${terms}\n\nHelper\n\n${chorus}\n\nCCLI Song # 2\n${terms}`;
  expect(parseSongText(text)).toMatchObject([
    { title: 'Eventide', ccliNumber: '1', sections: [{ text: verse }] },
    { title: 'Helper', ccliNumber: '2', sections: [{ text: chorus }] },
  ]);
});

test('a USR file gives its sections and metadata', () => {
  const usr =
    '[File]\n[S A43190]\nTitle=Eventide\nKeys=Eb\nFields=Verse 1/tChorus\nWords=One/nTwo/n/tThree/n/t';
  expect(parseSong(usr)).toMatchObject({
    title: 'Eventide',
    key: 'Eb',
    ccliNumber: '43190',
    sections: [
      { label: 'Verse 1', text: 'One\nTwo' },
      { label: 'Chorus', text: 'Three' },
    ],
  });
});
