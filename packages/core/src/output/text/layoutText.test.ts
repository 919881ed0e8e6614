import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boldTypeface, layoutText, splitTextLines } from './layoutText';
import { wrapLine, wrapLineBalanced } from './wrapLine';

const measureText = text => [...text].length * 0.5;
const frame = { left: 0, top: 0, width: 1000, height: 600 };

function layoutSlide(text, overrides = {}) {
  const block = { frame, typeface: boldTypeface, maxFontSize: 100, color: '#ffffff', ...overrides };
  return layoutText({ unit: 1, measureText }, { ...block, lines: splitTextLines(text) });
}

test('never exceeds the maximum size', () => {
  expect(layoutSlide('Amen')[0].fontSize).toBe(100);
});

test('shrinks a long line instead of wrapping it', () => {
  expect(layoutSlide('Praising my Saviour all the day long')[0].rows).toHaveLength(1);
});

test('wraps a paragraph instead of making it tiny', () => {
  expect(layoutSlide('grace and peace '.repeat(12))[0].fontSize).toBeGreaterThan(50);
});

test('uses one size for every slide of a song', () => {
  const slideTexts = ['Amen', 'Praising my Saviour all the day long'];
  const siblingBlocks = slideTexts.map(splitTextLines);

  const [shortSlide, longSlide] = slideTexts.map(text => layoutSlide(text, { siblingBlocks }));

  expect(shortSlide[0].fontSize).toBe(longSlide[0].fontSize);
});

test('starts right-to-left text at the right edge', () => {
  expect(layoutSlide('1. יהוה רעי')[0]).toMatchObject({ direction: 'rtl', alignment: 'right' });
});

test('balances wrapped rows', () => {
  expect(wrapLineBalanced('one two six ten', 6, measureText)).toEqual(['one two', 'six ten']);
});

test('prefers to wrap at punctuation', () => {
  expect(wrapLineBalanced('It is well, it is well with my soul', 12, measureText)).toEqual([
    'It is well,',
    'it is well with my soul',
  ]);
});

test('does not start a Chinese row with punctuation', () => {
  expect(wrapLine('我的牧者，我必', 2, measureText)).toEqual(['我的牧', '者，我必']);
});

test('keeps every character inside the frame', () => {
  const line = fc.string({ unit: fc.constantFrom(...'abc  我，ש😀'), maxLength: 150, size: 'max' });
  const slide = fc.array(line, { minLength: 1, maxLength: 12 }).map(lines => lines.join('\n'));
  const length = fc.integer({ min: 100, max: 4000 });

  const property = fc.property(slide, slide, length, length, (text, sibling, width, height) => {
    const siblingBlocks = [splitTextLines(sibling)];
    const nodes = layoutSlide(text, { frame: { ...frame, width, height }, siblingBlocks });

    expect(
      nodes
        .flatMap(node => node.rows)
        .join('')
        .replace(/\s/g, ''),
    ).toBe(text.replace(/\s/g, ''));
    for (const node of nodes) {
      expect(Math.max(...node.rows.map(measureText)) * node.fontSize).toBeLessThan(width + 0.01);
      expect(node.frame.top + node.frame.height).toBeLessThan(height + 0.01);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
