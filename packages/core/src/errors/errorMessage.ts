import type { i18n as I18n } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../api';
import englishErrors from '../i18n/locales/en/errors';

function isTranslatedCode(code: string): code is keyof typeof englishErrors {
  return Object.keys(englishErrors).includes(code);
}

/** Returns the interface text for an error from axios, RTK Query or a socket acknowledgement. */
export function getErrorMessage(i18n: I18n, error: unknown): string {
  const { code } = toRequestError(error);
  return i18n.t(isTranslatedCode(code) ? code : 'unknown', { ns: 'errors' });
}

export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback(error => getErrorMessage(i18n, error), [i18n]);
}
