import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Song } from '../api';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { recordSelectors, saveRecord } from '../records';
import { songLimits, songSchema } from '../songs';
import { useAppDispatch, type AppThunk } from '../store';
import { reportApi } from './reportApi';

export interface SongStep {
  song: Song;
  /** Such as "Song 1 of 3". Undefined if there is only one. */
  progress: string | undefined;
  /** Moves to the next song, or finishes. */
  openNextSong: () => void;
}

/** Steps through the `songs` of the first render, and calls `onFinished` after the last. */
export function useSongStep(songs: Song[], onFinished: () => void): SongStep | undefined {
  const { t } = useTranslation('report');
  const [initialSongs] = useState(songs);
  const [index, setIndex] = useState(0);
  const song = initialSongs[index];
  const total = initialSongs.length;
  return (
    song && {
      song,
      progress: total > 1 ? t('fixProgress', { position: index + 1, total }) : undefined,
      openNextSong: () => (index + 1 < total ? setIndex(index + 1) : onFinished()),
    }
  );
}

function saveCcliNumber(songId: string, ccliNumber: string): AppThunk {
  return (dispatch, getState) => {
    const song = recordSelectors.songs.selectById(getState(), songId);
    if (song !== undefined) {
      dispatch(saveRecord('songs', { ...song, ccliNumber }));
      dispatch(reportApi.util.invalidateTags(['Usage']));
    }
  };
}

export function useCcliNumberForm({
  song,
  openNextSong,
}: SongStep): ValidatedForm<{ ccliNumber: string }> {
  const { t } = useTranslation('report');
  const dispatch = useAppDispatch();
  const requiredNumberSchema = z
    .string()
    .trim()
    .refine(
      value => value !== '' && songSchema.shape.ccliNumber.safeParse(value).success,
      t('numberInvalid', { maxLength: songLimits.ccliNumberLength }),
    );
  return useValidatedForm({
    schema: z.object({ ccliNumber: requiredNumberSchema }),
    defaultValues: { ccliNumber: '' },
    onSubmit({ ccliNumber }) {
      dispatch(saveCcliNumber(song.id, ccliNumber));
      openNextSong();
    },
  });
}
