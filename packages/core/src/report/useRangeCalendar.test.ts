// @vitest-environment jsdom
import { renderHook } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createFakePlatform, createTestOperator } from '../testing';
import { useRangeCalendar } from './useRangeCalendar';

const range = { from: '2026-01-01', to: '2026-01-31' };

test.each([
  ['en-GB', 'Monday', '2025-12-29'],
  ['en-US', 'Sunday', '2025-12-28'],
  ['es-ES', 'Monday', '2025-12-29'],
  ['pt-BR', 'Sunday', '2025-12-28'],
])('a week in %s starts on %s', (locale, _weekday, expectedDate) => {
  const { Wrapper } = createTestOperator({ platform: { ...createFakePlatform(), locale } });

  const { result } = renderHook(() => useRangeCalendar(range), { wrapper: Wrapper });

  expect(result.current.days[0]?.isoDate).toBe(expectedDate);
});
