import { expect, test } from 'vitest';
import { measureAudioLevel } from './audioLevel';

test.each([
  ['no samples', [], 0],
  ['silence', [0, 0], 0],
  ['-30 dBFS', [1036, -1036], 0.5],
  ['full scale', [32_767, -32_768], 1],
])('measures %s', (_description, samples, expected) => {
  expect(measureAudioLevel(new Uint8Array(Int16Array.from(samples).buffer))).toBe(expected);
});
