export * from './useSecondLanguage';
export * from './useSongTranslations';
export * from './useTranslationEditor';
export * from './useTranslationSwitch';
