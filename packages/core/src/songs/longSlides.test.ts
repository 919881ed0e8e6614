import { describe, expect, test } from 'vitest';
import { splitSlides } from '../slides';
import { hasLongSlide, splitLongSlides } from './longSlides';

describe('long slides', () => {
  test('accepts a slide of six lines', () => {
    expect(hasLongSlide('1\n2\n3\n4\n5\n6')).toBe(false);
  });

  test('splits eight lines into two slides of four and keeps the short slide', () => {
    expect(splitLongSlides('1\n2\n3\n4\n5\n6\n7\n8\n\n9')).toBe('1\n2\n3\n4\n\n5\n6\n7\n8\n\n9');
  });

  test('splits a long paragraph at sentence ends', () => {
    const half = 'He maketh me to lie down in green pastures. '.repeat(4);
    expect(splitSlides(splitLongSlides(half + half))).toEqual([half.trim(), half.trim()]);
  });

  test('offers no split for text without a line break or sentence end', () => {
    expect(hasLongSlide('alleluia '.repeat(50))).toBe(false);
  });
});
