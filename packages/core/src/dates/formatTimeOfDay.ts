/** Formats `date` as "9:30" or "9:30 AM", in the device's time zone. */
export function formatTimeOfDay(date: Date, locale: string): string {
  return date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}
