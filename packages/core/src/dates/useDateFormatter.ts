import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getPrimarySubtag } from '../i18n';
import { usePlatform } from '../platform';

/** Returns the locale for dates and numbers: the device's, if it is in the interface language. */
export function useFormatLocale(): string {
  const { language } = useTranslation().i18n;
  const { locale } = usePlatform();
  return getPrimarySubtag(locale) === getPrimarySubtag(language) ? locale : language;
}

/** Returns a function that formats an RFC 3339 time as a date, such as "4 Jan 2026". */
export function useDateFormatter(): (time: string) => string {
  const locale = useFormatLocale();
  return useMemo(() => {
    const format = new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    return time => format.format(new Date(time));
  }, [locale]);
}
