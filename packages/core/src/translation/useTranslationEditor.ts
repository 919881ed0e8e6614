import { useTranslation } from 'react-i18next';
import type { SongTranslationLine } from '../api';
import { useFeedback } from '../feedback';
import { getPrimarySubtag } from '../i18n';
import type { SongFormState } from '../songEditor';
import {
  fillUntranslatedLines,
  getTranslatedTexts,
  listSourceLines,
  removeTranslation,
  setTranslatedLines,
} from '../songs';
import { getLanguageName } from './languageNames';
import { useDraftTranslationMutation, useGetTranslationEngineQuery } from './translationApi';

const MAX_DRAFT_LINE_COUNT = 200;

export interface TranslationEditor {
  lines: SongTranslationLine[];
  progress: string;
  /** Says how to treat automatic translation, or why there is none. */
  hint: string;
  canDraft: boolean;
  isDrafting: boolean;
  removeLabel: string;
  changeLine: (line: SongTranslationLine) => void;
  draftLines: () => Promise<void>;
  removeLanguage: () => Promise<void>;
}

/** Edits one translation of the song in `editor`, line by line. */
export function useTranslationEditor(
  { song, editSong }: SongFormState,
  language: string,
): TranslationEditor {
  const { t } = useTranslation(['translation', 'common']);
  const { confirm, showToast } = useFeedback();
  const engine = useGetTranslationEngineQuery().data;
  const [requestDraft, { isLoading: isDrafting }] = useDraftTranslationMutation();

  const texts = getTranslatedTexts(song, language);
  const lines = listSourceLines(song).map(source => ({ source, text: texts.get(source) ?? '' }));
  const untranslatedSources = lines.filter(line => !line.text.trim()).map(line => line.source);
  const translatedCount = lines.length - untranslatedSources.length;
  const pair = { source: getPrimarySubtag(song.language), target: language };
  const isSupported =
    engine?.pairs.some(each => each.source === pair.source && each.target === pair.target) ?? false;
  const languageName = getLanguageName(language);

  function getHint(): string {
    if (!engine) {
      return t('draftOffline');
    }
    if (!engine.isConfigured) {
      return t('draftNotSetUp');
    }
    return t(isSupported ? 'draftWarning' : 'draftUnsupported');
  }

  async function draftLines(): Promise<void> {
    const sources = untranslatedSources.slice(0, MAX_DRAFT_LINE_COUNT);
    const { data: draft } = await requestDraft({ pair, lines: sources });
    if (!draft) {
      showToast({ message: t('draftFailed'), tone: 'error' });
      return;
    }
    const suggestions = sources.map((source, index) => ({
      source,
      text: draft.lines[index] ?? '',
    }));
    editSong(current => fillUntranslatedLines(current, language, suggestions));
  }

  async function removeLanguage(): Promise<void> {
    const isConfirmed =
      translatedCount === 0 ||
      (await confirm({
        title: t('removeTitle', { language: languageName }),
        message: t('removeMessage', { count: translatedCount }),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editSong(current => removeTranslation(current, language));
    }
  }

  return {
    lines,
    progress: t('progress', { translatedCount, count: lines.length }),
    hint: getHint(),
    canDraft: isSupported && untranslatedSources.length > 0,
    isDrafting,
    removeLabel: t('remove', { language: languageName }),
    changeLine: line => editSong(current => setTranslatedLines(current, language, [line])),
    draftLines,
    removeLanguage,
  };
}
