import { parseISO } from 'date-fns/parseISO';

/** Formats `date` as "9:30" or "9:30 AM", in the device's time zone. */
export function formatTimeOfDay(date: Date, locale: string): string {
  return date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}

/** Formats a timer's `targetTime`, such as "18:30", as "18:30" or "6:30 PM". */
export function formatTargetTime(targetTime: string, locale: string): string {
  // The date is fixed because a change to daylight saving time would skip an hour of today.
  return formatTimeOfDay(parseISO(`2001-01-10T${targetTime}`), locale);
}
