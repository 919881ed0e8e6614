import { expect, test } from 'vitest';
import { formatKey } from './keys';

test.each([
  ['Bbm', 'B♭m'],
  ['F#', 'F♯'],
  ['B', 'B'],
])('displays the key %s as %s', (key, expectedText) => {
  expect(formatKey(key)).toBe(expectedText);
});
