import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../feedback';
import { interfaceLanguageNames, interfaceLanguages, type InterfaceLanguage } from '../i18n';
import { usePlatform } from '../platform';
import { selectServerUrl, selectUser } from '../session';
import { useAppDispatch, useAppSelector } from '../store';
import { settingsChanged } from './settingsSlice';

export interface Settings {
  appVersion: string;
  serverUrl: string;
  licenceSummary: string;
  languageName: string;
  languageOptions: MenuAction[];
}

export function useSettings(): Settings {
  const { t } = useTranslation('account');
  const { appVersion } = usePlatform();
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  const user = useAppSelector(selectUser);
  const selectedLanguage = useAppSelector(state => state.settings.language);

  function getLanguageName(language: InterfaceLanguage | null): string {
    return language === null ? t('deviceLanguage') : interfaceLanguageNames[language];
  }

  return {
    appVersion,
    serverUrl,
    licenceSummary:
      [user?.ccliLicenceNumber, user?.streamingLicenceNumber].filter(Boolean).join(' · ') ||
      t('licenceNotSet'),
    languageName: getLanguageName(selectedLanguage),
    languageOptions: [null, ...interfaceLanguages].map(language => ({
      id: language ?? 'device',
      label: getLanguageName(language),
      isSelected: language === selectedLanguage,
      onSelect: () => dispatch(settingsChanged({ language })),
    })),
  };
}
