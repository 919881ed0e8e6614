import type { TFunction } from 'i18next';
import type { CopyrightNotice } from '../api';

/** Formats the notice that CCLI requires, leaving out its empty fields. */
export function formatCopyrightNotice(notice: CopyrightNotice, t: TFunction<'output'>): string {
  const { title, author, copyright, licenceNumber } = notice;
  const startsWithYear = /^\d{4}\b/.test(copyright);
  return [
    author ? t('copyright.titleAndAuthor', { title, author }) : t('copyright.title', { title }),
    startsWithYear ? `© ${copyright}` : copyright,
    licenceNumber && t('copyright.licence', { licenceNumber }),
  ]
    .filter(Boolean)
    .join(' · ')
    .replace(/\s+/g, ' ');
}
