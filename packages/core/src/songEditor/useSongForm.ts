import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { Song } from '../api';
import { repairArrangements, songSchema } from '../songs';
import { hasSameContent } from './songContent';
import { useValidation } from './useValidation';

export interface SongFormState {
  control: Control<Song>;
  /** The song with every edit so far. */
  song: Song;
  /** The song before any edit. */
  baseSong: Song;
  isDirty: boolean;
  /** Applies one of the pure edit operations of `core/songs`. */
  editSong: (edit: (song: Song) => Song) => void;
  /** Starts again from `baseSong`, optionally with the edits of `song`. */
  resetSong: (baseSong: Song, song?: Song) => void;
  /** Returns the message for a dotted path, such as "sections.0.text", after a failed submit. */
  getError: (path: string) => string | undefined;
  /** The path of the first invalid field. */
  firstErrorPath: string | undefined;
  submitCount: number;
  submit: (onValid: (song: Song) => void) => Promise<void>;
}

/** Edits and validates a song in memory. The song does not have to be in the library. */
export function useSongForm(initialSong: Song): SongFormState {
  const [baseSong, setBaseSong] = useState(initialSong);
  const [pristineSong, setPristineSong] = useState(() => repairArrangements(initialSong));
  const { resolver, findErrors } = useValidation<Song>(songSchema);
  const { control, formState, getValues, handleSubmit, reset, watch } = useForm<Song>({ defaultValues: pristineSong, resolver });
  const song = watch();
  // Derived from the values, because stored errors would not follow a section to its new index.
  const errors = formState.isSubmitted ? findErrors(song) : {};

  const resetSong = useCallback(
    (nextBaseSong: Song, editedSong?: Song) => {
      const nextPristineSong = repairArrangements(nextBaseSong);
      setBaseSong(nextBaseSong);
      setPristineSong(nextPristineSong);
      reset(editedSong ?? nextPristineSong);
    },
    [reset],
  );

  return {
    control,
    song,
    baseSong,
    isDirty: !hasSameContent(song, pristineSong),
    editSong: edit => reset(edit(getValues()), { keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true, keepFieldsRef: true }),
    resetSong,
    getError: path => errors[path]?.message,
    firstErrorPath: Object.keys(errors)[0],
    submitCount: formState.submitCount,
    submit: onValid => handleSubmit(validSong => onValid(validSong))(),
  };
}
