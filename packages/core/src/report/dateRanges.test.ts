import { expect, test } from 'vitest';
import { formatRange, getPresetRange } from './dateRanges';

test.each([
  ['thisMonth', '2024-03-01', '2024-03-31'],
  ['lastSixMonths', '2023-10-01', '2024-03-31'],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['thisYear', '2024-01-01', '2024-12-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
] as const)('on 31 March 2024, %s runs from %s to %s', (presetId, from, to) => {
  expect(getPresetRange(presetId, new Date(2024, 2, 31, 23, 59))).toEqual({ from, to });
});

test('formats a one-day range as one date', () => {
  expect(formatRange({ from: '2026-01-04', to: '2026-01-04' }, 'en-GB')).toBe('4 Jan 2026');
});
