import { getScrollOffset } from './useScrollIntoView';

const viewport = { start: 200, length: 400 };

test('keeps the offset when the target is visible', () => {
  expect(getScrollOffset(viewport, { start: 300, length: 100 })).toBe(200);
});

test('scrolls forward far enough to show the start of the next row', () => {
  expect(getScrollOffset(viewport, { start: 600, length: 100 })).toBe(380);
});

test('scrolls back no further than offset 0', () => {
  expect(getScrollOffset(viewport, { start: 0, length: 100 })).toBe(0);
});

test('shows the start of a target that is longer than the viewport', () => {
  expect(getScrollOffset(viewport, { start: 600, length: 900 })).toBe(588);
});
