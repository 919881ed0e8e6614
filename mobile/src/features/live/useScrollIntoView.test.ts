import { act, renderHook } from '@testing-library/react-native';
import { useScrollIntoView } from './useScrollIntoView';

/** Renders a list whose 400-point viewport is scrolled to offset 200. */
function renderList() {
  const { result, rerender } = renderHook(targetKey => useScrollIntoView(targetKey, 'y'));
  const { scrollViewProps, contentRef, targetRef } = result.current;
  const requestedOffsets = [];
  scrollViewProps.ref.current = { scrollTo: ({ y }) => requestedOffsets.push(y) };
  contentRef.current = {};
  act(() => scrollViewProps.onLayout({ nativeEvent: { layout: { height: 400 } } }));
  scrollViewProps.onScroll({ nativeEvent: { contentOffset: { y: 200 } } });

  function moveTarget(y, height = 100) {
    targetRef.current = { measureLayout: (_content, onSuccess) => onSuccess(0, y, 300, height) };
    rerender(y);
  }
  return { ...scrollViewProps, moveTarget, requestedOffsets };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['does not scroll to a visible target', 300, 100, []],
  ['scrolls forward far enough to show the start of the next row', 600, 100, [380]],
  ['scrolls back no further than offset 0', 0, 100, [0]],
  ['shows the start of a target that is taller than the viewport', 600, 900, [588]],
])('%s', (_title, y, height, expectedOffsets) => {
  const list = renderList();

  list.moveTarget(y, height);

  expect(list.requestedOffsets).toEqual(expectedOffsets);
});

test('does not scroll while a finger rests on the list', () => {
  const list = renderList();
  list.onTouchStart();
  jest.advanceTimersByTime(5_000);

  list.moveTarget(600);

  expect(list.requestedOffsets).toEqual([]);
});

test('does not scroll during a drag that cancelled the touch', () => {
  const list = renderList();
  list.onTouchStart();
  list.onScrollBeginDrag();
  list.onTouchCancel();
  jest.advanceTimersByTime(5_000);

  list.moveTarget(600);

  expect(list.requestedOffsets).toEqual([]);
});

test('does not scroll to a target that was just tapped', () => {
  const list = renderList();
  list.onTouchStart();
  list.onTouchEnd();

  list.moveTarget(550);

  expect(list.requestedOffsets).toEqual([]);
});
