import type { LanguageList } from '@versicle/core/api';
import {
  findInterfaceLanguage,
  getPrimarySubtag,
  matchInterfaceLanguage,
} from '@versicle/core/outputI18n';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FollowerFeed } from './useFollowerFeed';
import { usePreference } from './usePreference';

// The list changes only when the operator edits the setlist or a translation.
const REFRESH_INTERVAL_MS = 60_000;

export interface FollowerLanguage {
  /** Empty while translation is off. */
  languages: string[];
  /** An empty string selects the original. */
  language: string;
  /** The browser's language, if it is on offer and the follower has not chosen yet. */
  suggestedLanguage: string | undefined;
  selectLanguage: (language: string) => void;
}

function useOfferedLanguages(followCode: string, isEnabled: boolean): string[] {
  const [languages, setLanguages] = useState<string[]>([]);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    async function loadLanguages(): Promise<void> {
      try {
        const response = await fetch(
          `/translation/languages?${new URLSearchParams({ followCode })}`,
        );
        if (response.ok) {
          setLanguages(((await response.json()) as LanguageList).languages);
        }
      } catch (error) {
        console.warn('failed to load the language list', error);
      }
    }
    void loadLanguages();
    const interval = setInterval(loadLanguages, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [followCode, isEnabled]);
  return languages;
}

/** Shows the page's own text in `language` if the interface has it, and else in the browser's. */
function useInterfaceLanguage(language: string): void {
  const { i18n } = useTranslation('output');
  const interfaceLanguage =
    matchInterfaceLanguage(language) ?? findInterfaceLanguage(navigator.language);
  useEffect(() => {
    document.documentElement.lang = interfaceLanguage;
    if (i18n.language !== interfaceLanguage) {
      void i18n.changeLanguage(interfaceLanguage);
    }
  }, [i18n, interfaceLanguage]);
}

/** Remembers the follower's language, and requests it whenever the room offers it. */
export function useFollowerLanguage(
  followCode: string,
  { update, isOffline, setLanguage }: FollowerFeed,
): FollowerLanguage {
  const [storedLanguage, selectLanguage] = usePreference('language');
  const isTranslationOn = update?.translationOn ?? false;
  const offeredLanguages = useOfferedLanguages(followCode, isTranslationOn && !isOffline);
  const languages = isTranslationOn ? offeredLanguages : [];
  const language = languages.find(each => each === storedLanguage) ?? '';
  useEffect(() => setLanguage(language || null), [language, setLanguage]);
  useInterfaceLanguage(language);

  const browserLanguage = getPrimarySubtag(navigator.language);
  const readsOriginal = getPrimarySubtag(update?.slide?.language ?? '') === browserLanguage;
  const suggestedLanguage =
    storedLanguage === null && !readsOriginal
      ? languages.find(each => getPrimarySubtag(each) === browserLanguage)
      : undefined;
  return { languages, language, suggestedLanguage, selectLanguage };
}
