import { listKeys } from '../objects';

/** Interface languages by BCP 47 tag, each with its name in that language. */
export const interfaceLanguageNames = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
} as const;

export type InterfaceLanguage = keyof typeof interfaceLanguageNames;

export const interfaceLanguages = listKeys(interfaceLanguageNames);

/** Returns the lower-case primary subtag of `locale`: "pt" for "pt-BR" and for "pt_PT". */
export function getPrimarySubtag(locale: string): string {
  return locale.toLowerCase().replace(/[-_].*/, '');
}

/** Returns the interface language with the same primary subtag as `locale`, if there is one. */
export function matchInterfaceLanguage(locale: string): InterfaceLanguage | undefined {
  const primarySubtag = getPrimarySubtag(locale);
  return interfaceLanguages.find(language => getPrimarySubtag(language) === primarySubtag);
}

/** Returns the interface language that matches `locale`, or English. */
export function findInterfaceLanguage(locale: string): InterfaceLanguage {
  return matchInterfaceLanguage(locale) ?? 'en';
}
