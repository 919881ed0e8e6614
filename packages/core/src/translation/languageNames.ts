import { songLanguageNames } from '../songs';

/** Targets of the supported engines that are not song languages. Hermes has no Intl.DisplayNames. */
// prettier-ignore
const engineLanguageNames: Record<string, string> = {
  bg: 'Български', bn: 'বাংলা', cs: 'Čeština', da: 'Dansk', eo: 'Esperanto', fi: 'Suomi',
  gl: 'Galego', hu: 'Magyar', nb: 'Norsk bokmål', 'pt-BR': 'Português (Brasil)', sk: 'Slovenčina',
  th: 'ไทย', tr: 'Türkçe', ur: 'اردو', 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文',
};

const namesByLanguage = new Map(Object.entries({ ...songLanguageNames, ...engineLanguageNames }));

/** Returns the language's name in that language, or its tag if the name is unknown. */
export function getLanguageName(language: string): string {
  return namesByLanguage.get(language) ?? language;
}
