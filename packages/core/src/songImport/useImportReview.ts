import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback';
import { saveRecords } from '../records';
import { useAppDispatch, useAppSelector } from '../store';
import type { FailureEntry, ImportEntry } from './entries';
import { importActions, isSongEntry, selectImportState } from './importSlice';

export interface ImportReview {
  entries: ImportEntry[];
  title: string;
  /** Counts of duplicates and failures. Empty when there are none. */
  summary: string;
  hasSongs: boolean;
  canSave: boolean;
  saveLabel: string;
  toggleAllLabel: string;
  describeFailure: (entry: FailureEntry) => string;
  toggleEntry: (entryId: string) => void;
  toggleAllEntries: () => void;
  saveSelection: () => void;
}

/** The results of a batch, from which the user selects the songs to save. */
export function useImportReview(onSaved: () => void): ImportReview {
  const { t } = useTranslation('import');
  const { showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => selectImportState(state).entries);

  const songEntries = entries.filter(isSongEntry);
  const selectedSongs = songEntries.filter(entry => entry.isSelected).map(entry => entry.song);
  const duplicateCount = songEntries.filter(entry => entry.duplicateSource !== null).length;
  const failureCount = entries.length - songEntries.length;
  const areAllSelected = selectedSongs.length === songEntries.length;

  function saveSelection(): void {
    dispatch(saveRecords('songs', selectedSongs));
    dispatch(importActions.entriesCleared());
    showToast({ message: t('importedSongs', { count: selectedSongs.length }) });
    onSaved();
  }

  return {
    entries,
    title: songEntries.length > 0 ? t('foundSongs', { count: songEntries.length }) : t('noSongs'),
    summary: [
      duplicateCount > 0 && t('duplicateCount', { count: duplicateCount }),
      failureCount > 0 && t('failureCount', { count: failureCount }),
    ]
      .filter(Boolean)
      .join(' · '),
    hasSongs: songEntries.length > 0,
    canSave: selectedSongs.length > 0,
    saveLabel:
      selectedSongs.length > 0 ? t('importSongs', { count: selectedSongs.length }) : t('title'),
    toggleAllLabel: t(areAllSelected ? 'selectNone' : 'selectAll'),
    describeFailure: ({ errorCode }) => `${t('failureTitle')}. ${t(`causes.${errorCode}`)}`,
    toggleEntry: entryId => dispatch(importActions.entryToggled(entryId)),
    toggleAllEntries: () => dispatch(importActions.allEntriesToggled(!areAllSelected)),
    saveSelection,
  };
}
