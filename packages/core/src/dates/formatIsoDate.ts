import { lightFormat } from 'date-fns/lightFormat';

/** Formats `date` as "2026-06-07", in the device's time zone. */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
