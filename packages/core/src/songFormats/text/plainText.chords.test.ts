import { expect, test } from 'vitest';
import { verse } from '../testing/lyrics';
import { parseSections } from '../testing/parseSong';

test.each([
  'G   D/F#  Em7',
  '| Bb . . . | Cm7add2 | N.C.',
  'Sol  Lam  Re7',
  'Sol  Do',
  '1  6m  5/7',
  'e|--3--2-----|',
])('the line "%s" is removed', line => {
  expect(parseSections(`Verse 1\n${line}\n${verse}`)).toEqual([['Verse 1', verse]]);
});

test('a line of more than 300 characters is never chords', () => {
  const line = 'Sol Do '.repeat(50).trim();
  expect(parseSections(line)).toEqual([['', line]]);
});

test('an inline chord leaves no space inside its word', () => {
  expect(parseSections('A[G]bide with [D7] me')).toEqual([['', 'Abide with me']]);
});

test('syllables spread under chords are joined', () => {
  expect(parseSections('G   D  Em\nThe e - ven - tide')).toEqual([['', 'The eventide']]);
});
