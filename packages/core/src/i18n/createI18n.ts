import { createInstance, type i18n, type Resource } from 'i18next';
import { findInterfaceLanguage } from './languages';
import type english from './locales/en';
import type englishTv from './locales/en/tv';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english & { tv: typeof englishTv };
  }
}

/** Creates an initialised i18next instance in the interface language that matches `locale`. */
export function createI18n(resources: Resource, locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: findInterfaceLanguage(locale),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React escapes interpolated values when it renders them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
