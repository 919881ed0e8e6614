import { getLiveLayout } from './liveLayout';

const phoneWindow = { width: 390, fontScale: 1, horizontalInset: 0 };

test.each([
  [699, 1],
  [700, 2],
  [999, 2],
  [1000, 3],
])('a window %i points wide has %i panes', (width, expectedPaneCount) => {
  const { setlistPaneWidth, previewPaneWidth } = getLiveLayout({ ...phoneWindow, width });

  expect(1 + [setlistPaneWidth, previewPaneWidth].filter(Boolean).length).toBe(expectedPaneCount);
});

test.each([
  [360, 1, 2],
  [390, 1.3, 2],
  [390, 2, 1],
  [320, 3.5, 1],
  [1180, 1, 3],
])('a window %i points wide at font scale %d has %i columns', (width, fontScale, expectedCount) => {
  expect(getLiveLayout({ ...phoneWindow, width, fontScale }).columnCount).toBe(expectedCount);
});
