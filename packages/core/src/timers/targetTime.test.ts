// @vitest-environment jsdom
import { renderHook } from '@testing-library/react';
import { describe, expect, test } from 'vitest';
import { useEntrySummary } from '../setlistEditor';
import { buildSetlistItem, buildTimer, createFakePlatform, createTestOperator } from '../testing';
import { useTimerLibrary } from './useTimerLibrary';

const timer = buildTimer({ targetTime: '18:30' });
const entry = { item: buildSetlistItem({ kind: 'timer', refId: timer.id }), timer, slides: [] };

describe.each([
  ['en-GB', /18:30$/],
  ['en-US', /6:30\sPM$/],
])('a target time in %s matches %s', (locale, expected) => {
  const { Wrapper } = createTestOperator({
    platform: { ...createFakePlatform(), locale },
    records: { timers: [timer] },
  });

  test('in the library', () => {
    const { result } = renderHook(() => useTimerLibrary(''), { wrapper: Wrapper });

    expect(result.current[0]?.description).toMatch(expected);
  });

  test('in the setlist', () => {
    const { result } = renderHook(() => useEntrySummary(entry), { wrapper: Wrapper });

    expect(result.current.description).toMatch(expected);
  });
});
