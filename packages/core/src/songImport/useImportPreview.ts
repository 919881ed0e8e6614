import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Song } from '../api';
import { useFeedback } from '../feedback';
import { saveRecord } from '../records';
import { buildSongSlides, type Slide } from '../slides';
import { useSongForm, type SongFormState } from '../songEditor';
import { songSchema } from '../songs';
import { useAppDispatch, useAppSelector, useAppStore } from '../store';
import type { SongEntry } from './entries';
import { findSongEntry, importActions, selectImportState } from './importSlice';

/** Returns the entry as it was on mount, so the screen keeps its content while it closes. */
export function usePreviewEntry(entryId: string): SongEntry | undefined {
  const { getState } = useAppStore();
  const [entry] = useState(() => findSongEntry(selectImportState(getState()).entries, entryId));
  return entry;
}

type PreviewView = 'slides' | 'edit';

export interface ImportPreview {
  /** The props of the control that switches between the slides and the editor. */
  view: {
    options: { value: PreviewView; label: string }[];
    value: PreviewView;
    onChange: (view: PreviewView) => void;
  };
  editor: SongFormState;
  isInBatch: boolean;
  slides: Slide[];
  subtitle: string;
  /** The author and the CCLI number. */
  credits: string;
  duplicateWarning: string | undefined;
  saveLabel: string;
  saveSong: (onSaved: () => void) => Promise<void>;
}

/** Saving adds a single song to the library. In a batch, it keeps the edits for the review. */
export function useImportPreview(entry: SongEntry): ImportPreview {
  const { t } = useTranslation(['import', 'common', 'library']);
  const { showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const isInBatch = useAppSelector(state => selectImportState(state).entries.length > 1);
  const [view, setView] = useState<PreviewView>('slides');
  const editor = useSongForm(entry.song);
  const slides = buildSongSlides(editor.song, null);
  const { author, ccliNumber } = editor.song;

  function storeSong(song: Song): void {
    if (isInBatch) {
      if (editor.isDirty) {
        dispatch(importActions.entryEdited(song));
      }
      return;
    }
    dispatch(saveRecord('songs', song));
    dispatch(importActions.entriesCleared());
    if (entry.fileName === '') {
      dispatch(importActions.pastedTextChanged(''));
    }
    showToast({ message: t('importedSong', { title: song.title }) });
  }

  function saveSong(onSaved: () => void): Promise<void> {
    // Errors appear beside their fields, which only the editor has.
    if (!songSchema.safeParse(editor.song).success) {
      setView('edit');
    }
    return editor.submit(song => {
      storeSong(song);
      onSaved();
    });
  }

  return {
    view: {
      options: [
        { value: 'slides', label: t('slides') },
        { value: 'edit', label: t('common:edit') },
      ],
      value: view,
      onChange: setView,
    },
    editor,
    isInBatch,
    slides,
    subtitle: `${t('slideCount', { count: slides.length })} · ${entry.fileName || t('pastedLyrics')}`,
    credits: [author, ccliNumber && t('library:ccliNumber', { number: ccliNumber })]
      .filter(Boolean)
      .join(' · '),
    duplicateWarning: entry.duplicateSource === 'library' ? t('duplicateWarning') : undefined,
    saveLabel: t(isInBatch ? 'common:done' : 'common:save'),
    saveSong,
  };
}
