import type { i18n } from 'i18next';
import { createI18n } from './createI18n';
import english from './locales/en';
import spanish from './locales/es';
import portuguese from './locales/pt-BR';

/** Creates the i18next instance of the phone app and the control panel. */
export function createOperatorI18n(locale: string): i18n {
  return createI18n({ en: english, es: spanish, 'pt-BR': portuguese }, locale);
}
