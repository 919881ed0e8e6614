import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Song } from '../api';
import { getPrimarySubtag } from '../i18n';
import { recordSelectors, saveRecord } from '../records';
import { selectLiveEntry } from '../setlistEditor';
import { createArrangement, createSection, createSong, numberSections } from '../songs';
import { defineLocalTable, useAppSelector, useAppStore } from '../store';
import { useSectionTypeNames } from './useSectionEditor';
import { useSongForm, type SongFormState } from './useSongForm';

/** `baseSong` keeps the version that the edit started from, so an old draft cannot overwrite. */
interface SongDraft {
  baseSong: Song;
  song: Song;
}

const songDrafts = defineLocalTable<SongDraft>('songDrafts');
const NEW_SONG_DRAFT_KEY = 'new';

export interface SongEditor extends SongFormState {
  /** Undefined until a new song is saved. */
  storedSong: Song | undefined;
  isLive: boolean;
  hasRestoredDraft: boolean;
  discardDraft: () => void;
  saveSong: (onSaved: (song: Song) => void) => Promise<void>;
}

function useBlankSong(): Song {
  const { t, i18n } = useTranslation('songEditor');
  const typeNames = useSectionTypeNames();
  const [blankSong] = useState(() => {
    const section = createSection();
    return createSong({
      language: getPrimarySubtag(i18n.language),
      sections: numberSections([section], typeNames),
      arrangements: [
        createArrangement({ name: t('defaultArrangementName'), sectionIds: [section.id] }),
      ],
    });
  });
  return blankSong;
}

/** Edits the library song with `songId`, or a new song, and persists a draft of every change. */
export function useSongEditor(songId = NEW_SONG_DRAFT_KEY): SongEditor {
  const { dispatch, getState } = useAppStore();
  const storedSong = useAppSelector(state => recordSelectors.songs.selectById(state, songId));
  const isLive = useAppSelector(state => selectLiveEntry(state)?.item.refId === songId);
  const blankSong = useBlankSong();
  const [restoredDraft, setRestoredDraft] = useState(() =>
    songDrafts.selectByKey(getState(), songId),
  );
  const form = useSongForm(restoredDraft?.baseSong ?? storedSong ?? blankSong, restoredDraft?.song);
  const { baseSong, song, isDirty, resetSong } = form;

  useEffect(() => {
    dispatch(
      isDirty ? songDrafts.setEntry(songId, { baseSong, song }) : songDrafts.removeEntry(songId),
    );
  }, [baseSong, dispatch, isDirty, song, songId]);

  // An untouched form follows edits from other devices, which avoids a needless conflict.
  useEffect(() => {
    if (storedSong && storedSong !== baseSong && !isDirty) {
      resetSong(storedSong);
    }
  }, [baseSong, isDirty, resetSong, storedSong]);

  // The editor may unmount before its effects run again, so the draft is removed here too.
  function finishEditing(nextBaseSong: Song): void {
    dispatch(songDrafts.removeEntry(songId));
    setRestoredDraft(undefined);
    resetSong(nextBaseSong);
  }

  return {
    ...form,
    storedSong,
    isLive,
    hasRestoredDraft: restoredDraft !== undefined && isDirty,
    discardDraft: () => finishEditing(storedSong ?? blankSong),
    saveSong: onSaved =>
      form.submit(validSong => {
        if (isDirty || !storedSong) {
          dispatch(saveRecord('songs', validSong));
        }
        finishEditing(validSong);
        onSaved(validSong);
      }),
  };
}
