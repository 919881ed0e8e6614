import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { getPrimarySubtag } from '../i18n';
import { usePlatform, type PickedDocument } from '../platform';
import { useSectionTypeNames } from '../songEditor';
import { parseSongText, toImportError, type SongDefaults } from '../songFormats';
import { useAppDispatch, useAppSelector, useAppStore } from '../store';
import { importActions, isSongEntry, selectImportState } from './importSlice';
import { loadDocuments, loadPastedSongs } from './loadEntries';

function useSongDefaults(): SongDefaults {
  const { t, i18n } = useTranslation('songEditor');
  return {
    typeNames: useSectionTypeNames(),
    arrangementName: t('defaultArrangementName'),
    language: getPrimarySubtag(i18n.language),
  };
}

/** Returns a function that clears the entries. It asks first if a batch has unsaved songs. */
export function useDiscardEntries(): () => Promise<boolean> {
  const { t } = useTranslation(['import', 'common']);
  const { confirm } = useFeedback();
  const { dispatch, getState } = useAppStore();
  return async () => {
    const { entries } = selectImportState(getState());
    const hasUnsavedBatch = entries.length > 1 && entries.some(isSongEntry);
    const isConfirmed =
      !hasUnsavedBatch ||
      (await confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      dispatch(importActions.entriesCleared());
    }
    return isConfirmed;
  };
}

export interface FileImport {
  importDocuments: (documents: PickedDocument[]) => Promise<void>;
  pickFiles: () => Promise<void>;
}

export function useFileImport(): FileImport {
  const { t } = useTranslation('import');
  const { showToast } = useFeedback();
  const { documentPicker } = usePlatform();
  const dispatch = useAppDispatch();
  const defaults = useSongDefaults();
  const discardEntries = useDiscardEntries();

  async function importDocuments(documents: PickedDocument[]): Promise<void> {
    if (documents.length > 0 && (await discardEntries())) {
      await dispatch(loadDocuments(documents, defaults));
    }
  }

  return {
    importDocuments,
    pickFiles: () =>
      documentPicker
        .pickDocuments()
        .then(importDocuments, () => showToast({ message: t('pickerFailed'), tone: 'error' })),
  };
}

export interface PasteImport {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  previewText: () => void;
}

export function usePasteImport(): PasteImport {
  const { t } = useTranslation('import');
  const dispatch = useAppDispatch();
  const defaults = useSongDefaults();
  const text = useAppSelector(state => selectImportState(state).pastedText);
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setError(undefined);
    dispatch(importActions.pastedTextChanged(nextText));
  }

  function previewText(): void {
    try {
      void dispatch(loadPastedSongs(parseSongText(text), defaults));
    } catch (parseError) {
      const { code } = toImportError(parseError, 'no_lyrics');
      setError(t(code === 'song_too_large' ? 'causes.song_too_large' : 'pasteWithoutLyrics'));
    }
  }

  return { text, error, changeText, previewText };
}
