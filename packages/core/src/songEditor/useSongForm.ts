import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import type { Song } from '../api';
import { useFeedback } from '../feedback';
import { fillEmptyLabels, pruneTranslations, repairArrangements, songSchema } from '../songs';
import { hasSameContent } from './songContent';
import { translateSchema } from './translateSchema';
import { useSectionTypeNames } from './useSectionEditor';

export interface SongFormState {
  control: Control<Song>;
  /** The song with every edit so far. */
  song: Song;
  /** The song before any edit. */
  baseSong: Song;
  isDirty: boolean;
  /** Applies one of the pure edit operations of `core/songs`. */
  editSong: (edit: (song: Song) => Song) => void;
  /** Drops every edit and starts again from `baseSong`. */
  resetSong: (baseSong: Song) => void;
  /** Returns the message for a dotted path, such as "sections.0.text", after a failed submit. */
  getError: (path: string) => string | undefined;
  /** The path of the first invalid field. */
  firstErrorPath: string | undefined;
  submitCount: number;
  submit: (onValid: (song: Song) => void) => Promise<void>;
}

/** Returns the first message of each invalid field by its dotted path, in field order. */
function findErrors(schema: ZodType<Song>, song: Song): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(song).error?.issues ?? []) {
    errors[path.join('.')] ??= message;
  }
  return errors;
}

/** Edits and validates a song in memory. The song does not have to be in the library. */
export function useSongForm(initialSong: Song, draftSong?: Song): SongFormState {
  const { t } = useTranslation('songEditor');
  const { showToast } = useFeedback();
  const typeNames = useSectionTypeNames();
  const [baseSong, setBaseSong] = useState(initialSong);
  const [pristineSong, setPristineSong] = useState(() => repairArrangements(initialSong));
  const schema = translateSchema<Song>(songSchema, t);
  const { control, formState, handleSubmit, reset, setValues } = useForm<Song>({
    defaultValues: draftSong ?? pristineSong,
    resolver: zodResolver(schema),
  });
  // A copy, because the form mutates its own values and the store freezes a draft.
  const song = useWatch({ control, compute: (values: Song) => ({ ...values }) });
  // Derived from the values, because stored errors would not follow a section to its new index.
  const errors = formState.isSubmitted ? findErrors(schema, song) : {};

  const resetSong = useCallback(
    (nextBaseSong: Song) => {
      const nextPristineSong = repairArrangements(nextBaseSong);
      setBaseSong(nextBaseSong);
      setPristineSong(nextPristineSong);
      reset(nextPristineSong);
    },
    [reset],
  );

  // These errors have no input that could take the focus, so they may be scrolled out of view.
  function announceStructureError(): void {
    const [path = '', message] = Object.entries(findErrors(schema, song))[0] ?? [];
    if (message && (path === 'sections' || path.startsWith('arrangements'))) {
      showToast({ message, tone: 'error' });
    }
  }

  return {
    control,
    song,
    baseSong,
    isDirty: !hasSameContent(song, pristineSong),
    editSong: edit => setValues(edit),
    resetSong,
    getError: path => errors[path],
    firstErrorPath: Object.keys(errors)[0],
    submitCount: formState.submitCount,
    submit: onValid =>
      handleSubmit(
        validSong =>
          onValid({
            ...pruneTranslations(validSong),
            sections: fillEmptyLabels(validSong.sections, typeNames),
          }),
        announceStructureError,
      )(),
  };
}
