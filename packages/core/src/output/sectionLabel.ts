import type { TFunction } from 'i18next';
import type { LiveSlide } from '../api';
import { interfaceLanguages, matchInterfaceLanguage } from '../i18n/languages';

/** Names a standard section, such as "Verse 2", in `language`. A custom label stays as it is. */
export function translateSectionLabel(
  { label, sectionType }: Pick<LiveSlide, 'label' | 'sectionType'>,
  language: string,
  t: TFunction<'output'>,
): string {
  const targetLanguage = matchInterfaceLanguage(language);
  if (!sectionType || !targetLanguage) {
    return label;
  }
  const key = `sectionTypes.${sectionType}` as const;
  const name = label.replace(/ \d+$/, '');
  const isStandardName = interfaceLanguages.some(lng => t(key, { lng }) === name);
  return isStandardName ? label.replace(name, t(key, { lng: targetLanguage })) : label;
}
