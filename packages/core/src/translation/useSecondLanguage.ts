import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../feedback';
import { recordSelectors } from '../records';
import { useAppSelector } from '../store';
import type { StyleEditor } from '../styles';
import { getLanguageName } from './languageNames';
import { useGetTranslationEngineQuery } from './translationApi';
import { useTranslationSwitch } from './useTranslationSwitch';

const selectLibraryLanguages = createSelector([recordSelectors.songs.selectAll], songs =>
  songs.flatMap(song => song.translations.map(translation => translation.language)),
);

export interface SecondLanguage {
  /** False for the stage, which shows only the original. */
  isAvailable: boolean;
  label: string;
  value: string;
  options: MenuAction[];
  /** Explains why no second language can show yet. */
  notice?: { message: string; action?: { label: string; onSelect: () => void } };
}

export function useSecondLanguage({ style, saveChanges }: StyleEditor): SecondLanguage {
  const { t } = useTranslation('translation');
  const translationSwitch = useTranslationSwitch();
  const libraryLanguages = useAppSelector(selectLibraryLanguages);
  const engineLanguages = useGetTranslationEngineQuery().data?.pairs.map(pair => pair.target) ?? [];
  const languages = new Set([null, ...libraryLanguages, ...engineLanguages, style.secondLanguage]);

  function formatLanguage(language: string | null): string {
    return language === null ? t('noLanguage') : getLanguageName(language);
  }

  function getNotice(): SecondLanguage['notice'] {
    if (languages.size === 1) {
      return { message: t('noLanguagesYet') };
    }
    if (style.secondLanguage === null || translationSwitch.isOn) {
      return undefined;
    }
    return {
      message: t('translationIsOff'),
      action: { label: t('enable'), onSelect: () => translationSwitch.setIsOn(true) },
    };
  }

  return {
    isAvailable: style.role !== 'stage',
    label: t('secondLanguage'),
    value: formatLanguage(style.secondLanguage),
    options: Array.from(languages, language => ({
      id: language ?? 'none',
      label: formatLanguage(language),
      isSelected: language === style.secondLanguage,
      onSelect: () => saveChanges({ secondLanguage: language }),
    })),
    notice: getNotice(),
  };
}
