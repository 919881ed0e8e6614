import type { i18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import englishOutput from '../i18n/locales/en/output';
import englishTv from '../i18n/locales/en/tv';
import spanishOutput from '../i18n/locales/es/output';
import spanishTv from '../i18n/locales/es/tv';
import portugueseOutput from '../i18n/locales/pt-BR/output';
import portugueseTv from '../i18n/locales/pt-BR/tv';

export * from '../i18n/languages';

/** Creates the i18next instance of displays, followers and the TV, without the operator's text. */
export function createOutputI18n(locale: string): i18n {
  const resources = {
    en: { output: englishOutput, tv: englishTv },
    es: { output: spanishOutput, tv: spanishTv },
    'pt-BR': { output: portugueseOutput, tv: portugueseTv },
  };
  return createI18n(resources, locale);
}
