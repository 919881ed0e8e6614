import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { selectIsConnected, selectLiveUpdate, selectPresence, sendLiveCommand } from '../live';
import { useAppDispatch, useAppSelector } from '../store';
import { getLanguageName } from './languageNames';
import { useGetTranslationEngineQuery } from './translationApi';

export interface TranslationSwitch {
  label: string;
  /** The readers per language, or else what the switch does. */
  description: string;
  isOn: boolean;
  isDisabled: boolean;
  setIsOn: (isOn: boolean) => Promise<void>;
}

function formatReaderCounts(countsByLanguage: Record<string, number>): string {
  return Object.entries(countsByLanguage)
    .filter(([language]) => language !== '')
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([language, count]) => `${getLanguageName(language)} ${count}`)
    .join(' · ');
}

export function useTranslationSwitch(): TranslationSwitch {
  const { t } = useTranslation('translation');
  const { confirm } = useFeedback();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectLiveUpdate(state)?.translationOn ?? false);
  const { followerLanguages } = useAppSelector(selectPresence);
  const hasNoEngine = useGetTranslationEngineQuery().data?.isConfigured === false;

  async function setIsOn(translationOn: boolean): Promise<void> {
    const isConfirmed =
      !translationOn ||
      (await confirm({
        title: t('enableTitle'),
        message: t('licenceReminder'),
        confirmLabel: t('enable'),
      }));
    if (isConfirmed) {
      await dispatch(sendLiveCommand({ translationOn }));
    }
  }

  return {
    label: t('title'),
    description:
      (isOn && formatReaderCounts(followerLanguages)) ||
      t(hasNoEngine ? 'ownWordingOnly' : 'switchDescription'),
    isOn,
    isDisabled: !useAppSelector(selectIsConnected),
    setIsOn,
  };
}
