// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { afterEach, expect, test, vi } from 'vitest';
import { buildSong, createTestOperator } from '../testing';
import { useSongIndexPreload, useSongSearch } from './useSongSearch';

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** Every reading of the clock takes 1 ms, so `songs` need several slices. */
function createSlowLibrary(songs = Array.from({ length: 30 }, () => buildSong())) {
  const { Wrapper } = createTestOperator({ records: { songs } });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let timeMs = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => timeMs++);
  return Wrapper;
}

test('completes a partial search once every slice of the index is built', () => {
  const Wrapper = createSlowLibrary();

  const { result } = renderHook(() => useSongSearch('foretaste'), { wrapper: Wrapper });
  expect(result.current.isPartial).toBe(true);
  act(() => vi.runAllTimers());

  expect(result.current).toMatchObject({ isPartial: false, matches: { length: 30 } });
});

test('reads no song while the preloading component renders', () => {
  const song = buildSong();
  const getTitle = vi.spyOn(song, 'title', 'get');

  renderHook(useSongIndexPreload, { wrapper: createSlowLibrary([song]) });

  expect(getTitle).not.toHaveBeenCalled();
});

test('gives a complete first search after preloading', () => {
  const Wrapper = createSlowLibrary();
  renderHook(useSongIndexPreload, { wrapper: Wrapper });
  vi.runAllTimers();

  const { result } = renderHook(() => useSongSearch('foretaste'), { wrapper: Wrapper });

  expect(result.current).toMatchObject({ isPartial: false, matches: { length: 30 } });
});
