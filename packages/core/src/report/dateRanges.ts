import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { formatIsoDate } from '../dates';

/** Both ends are inclusive ISO dates, such as "2026-06-07". */
export interface DateRange {
  from: string;
  to: string;
}

export const presetIds = [
  'thisMonth',
  'lastSixMonths',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type PresetId = (typeof presetIds)[number];

function createRange(from: Date, to: Date): DateRange {
  return { from: formatIsoDate(from), to: formatIsoDate(to) };
}

export function getPresetRange(presetId: PresetId, today: Date): DateRange {
  switch (presetId) {
    case 'thisMonth':
      return createRange(startOfMonth(today), endOfMonth(today));
    case 'lastSixMonths':
      return createRange(addDays(subMonths(today, 6), 1), today);
    case 'lastMonth':
      return getPresetRange('thisMonth', subMonths(today, 1));
    case 'thisYear':
      return createRange(startOfYear(today), endOfYear(today));
    case 'lastYear':
      return getPresetRange('thisYear', subYears(today, 1));
  }
}

/** Formats `isoDate` as the same calendar day in every time zone. */
export function formatDay(
  isoDate: string,
  locale: string,
  options?: Intl.DateTimeFormatOptions,
): string {
  return parseISO(isoDate).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    ...options,
  });
}

export function formatRange({ from, to }: DateRange, locale: string): string {
  return (from === to ? [from] : [from, to]).map(date => formatDay(date, locale)).join(' – ');
}
