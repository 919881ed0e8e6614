import { useState } from 'react';
import type { MenuAction } from '../feedback';
import type { SongFormState } from '../songEditor';
import { addTranslation, songLanguageNames } from '../songs';
import { getLanguageName } from './languageNames';
import { useGetTranslationEngineQuery } from './translationApi';

export interface SongTranslations {
  /** One per translation of the song. Selecting one expands or collapses its lines. */
  languageOptions: MenuAction[];
  addOptions: MenuAction[];
  expandedLanguage: string | undefined;
}

export function useSongTranslations({ song, editSong }: SongFormState): SongTranslations {
  const [selectedLanguage, setSelectedLanguage] = useState<string>();
  const engineLanguages = useGetTranslationEngineQuery().data?.pairs.map(pair => pair.target) ?? [];
  const languages = song.translations.map(translation => translation.language);
  const addableLanguages = [
    ...new Set([...Object.keys(songLanguageNames), ...engineLanguages]),
  ].filter(language => language !== song.language && !languages.includes(language));

  return {
    languageOptions: languages.map(language => ({
      id: language,
      label: getLanguageName(language),
      isSelected: language === selectedLanguage,
      onSelect: () => setSelectedLanguage(language === selectedLanguage ? undefined : language),
    })),
    addOptions: addableLanguages.map(language => ({
      id: language,
      label: getLanguageName(language),
      onSelect() {
        editSong(current => addTranslation(current, language));
        setSelectedLanguage(language);
      },
    })),
    expandedLanguage: languages.find(language => language === selectedLanguage),
  };
}
