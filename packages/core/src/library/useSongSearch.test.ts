// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { afterEach, expect, it, vi } from 'vitest';
import { buildSong, createTestOperator } from '../testing';
import { useSongSearch } from './useSongSearch';

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

it('completes a partial search once every slice of the index is built', () => {
  const songs = Array.from({ length: 30 }, () => buildSong());
  const { Wrapper } = createTestOperator({ records: { songs } });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let timeMs = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => timeMs++);

  const { result } = renderHook(() => useSongSearch('foretaste'), { wrapper: Wrapper });
  expect(result.current.isPartial).toBe(true);
  act(() => vi.runAllTimers());

  expect(result.current).toMatchObject({ isPartial: false, matches: { length: 30 } });
});
