import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIsoDate, getFirstWeekday, useFormatLocale } from '../dates';
import { formatDay, formatRange, type DateRange } from './dateRanges';

const DAYS_PER_WEEK = 7;
/** Every month has this many rows, so that the month buttons stay in place. */
const WEEK_COUNT = 6;

export interface CalendarDay {
  isoDate: string;
  dayOfMonth: number;
  accessibleName: string;
  isInMonth: boolean;
  isFirst: boolean;
  isLast: boolean;
  isInRange: boolean;
}

export interface RangeCalendar {
  range: DateRange;
  rangeLabel: string;
  /** Says which end the next `selectDay` sets. */
  prompt: string;
  monthLabel: string;
  weekdayLabels: string[];
  /** Six weeks that start on the locale's first weekday. */
  days: CalendarDay[];
  shiftMonth: (monthCount: number) => void;
  selectDay: (isoDate: string) => void;
}

/** A month calendar on which two taps, in either order, select a range. */
export function useRangeCalendar({ from, to }: DateRange): RangeCalendar {
  const { t } = useTranslation('report');
  const locale = useFormatLocale();
  const [range, setRange] = useState({ from, to });
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const [month, setMonth] = useState(() => startOfMonth(parseISO(to)));
  const firstDate = startOfWeek(month, { weekStartsOn: getFirstWeekday(locale) });
  const dates = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDate, index),
  );

  return {
    range,
    rangeLabel: formatRange(range, locale),
    prompt: t(anchorDate === null ? 'calendar.chooseFirstDay' : 'calendar.chooseLastDay'),
    monthLabel: month.toLocaleDateString(locale, { month: 'short', year: 'numeric' }),
    weekdayLabels: dates
      .slice(0, DAYS_PER_WEEK)
      .map(date => date.toLocaleDateString(locale, { weekday: 'narrow' })),
    days: dates.map(date => {
      const isoDate = formatIsoDate(date);
      return {
        isoDate,
        dayOfMonth: date.getDate(),
        accessibleName: formatDay(isoDate, locale, { month: 'long' }),
        isInMonth: isSameMonth(date, month),
        isFirst: isoDate === range.from,
        isLast: isoDate === range.to,
        isInRange: range.from <= isoDate && isoDate <= range.to,
      };
    }),
    shiftMonth: monthCount => setMonth(addMonths(month, monthCount)),
    selectDay(isoDate) {
      const otherDate = anchorDate ?? isoDate;
      setRange(
        isoDate < otherDate ? { from: isoDate, to: otherDate } : { from: otherDate, to: isoDate },
      );
      setAnchorDate(anchorDate === null ? isoDate : null);
    },
  };
}
