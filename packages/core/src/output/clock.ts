export interface ClockText {
  time: string;
  /** "AM", "PM" or the locale's equivalent. Empty for a 24-hour clock. */
  dayPeriod: string;
}

const TIME_PATTERN = /\d+[:.]\d+/;

function formatTime(date: Date, locale: string | undefined, timeZone?: string): string {
  const options = { hour: 'numeric', minute: '2-digit' } as const;
  try {
    return date.toLocaleTimeString(locale, { ...options, timeZone });
  } catch {
    // An old TV's time zone database lacks newer names, such as Europe/Kyiv.
    return date.toLocaleTimeString(locale, options);
  }
}

/** Formats the time of day in `timeZone`. Both optional arguments default to the device's. */
export function formatClock(timeMs: number, timeZone?: string, locale?: string): ClockText {
  // Chromium 53 has no Intl.DateTimeFormat.formatToParts.
  const text = formatTime(new Date(timeMs), locale, timeZone);
  const time = TIME_PATTERN.exec(text)?.[0] ?? text;
  return { time, dayPeriod: text.replace(time, '').trim().toUpperCase() };
}
