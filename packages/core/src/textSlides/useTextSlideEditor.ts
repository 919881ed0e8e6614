import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { TextSlide } from '../api';
import { useDeleteContent } from '../library';
import { createId, recordSelectors, saveRecord } from '../records';
import { selectLiveEntry } from '../setlistEditor';
import { bindSeconds, useValidation, type TextBinding } from '../songEditor';
import { autoAdvanceSchema, notesSchema, songLimits, titleSchema } from '../songs';
import { useAppDispatch, useAppSelector } from '../store';

const textSlideSchema = z.object({
  id: z.string(),
  title: titleSchema,
  text: z.string().trim().min(1, 'textRequired').max(songLimits.textSlideLength, 'textTooLong'),
  notes: notesSchema,
  autoAdvanceSec: autoAdvanceSchema,
});

export interface TextSlideEditor {
  control: Control<TextSlide>;
  textSlide: TextSlide;
  setText: (text: string) => void;
  autoAdvance: TextBinding;
  isNew: boolean;
  isLive: boolean;
  isDirty: boolean;
  saveTextSlide: (onSaved: () => void) => Promise<void>;
  /** Null for a new text slide and for a volunteer. */
  deleteTextSlide: ((onDeleted: () => void) => Promise<void>) | null;
}

/** Edits the text slide with `textSlideId`, or a new one if there is none. */
export function useTextSlideEditor(textSlideId = ''): TextSlideEditor {
  const dispatch = useAppDispatch();
  const deleteContent = useDeleteContent();
  const stored = useAppSelector(state => recordSelectors.textSlides.selectById(state, textSlideId));
  const isLive = useAppSelector(state => selectLiveEntry(state)?.item.refId === textSlideId);
  const { resolver } = useValidation<TextSlide>(textSlideSchema);
  const { control, formState, handleSubmit, setValue, watch } = useForm<TextSlide>({
    defaultValues: stored ?? {
      id: createId(),
      title: '',
      text: '',
      notes: '',
      autoAdvanceSec: null,
    },
    resolver,
  });
  const textSlide = watch();
  const setOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  async function deleteTextSlide(onDeleted: () => void): Promise<void> {
    if (stored && (await deleteContent?.('text', stored.id, stored.title))) onDeleted();
  }

  return {
    control,
    textSlide,
    setText: text => setValue('text', text, setOptions),
    autoAdvance: bindSeconds(
      textSlide.autoAdvanceSec,
      seconds => setValue('autoAdvanceSec', seconds, setOptions),
      formState.errors.autoAdvanceSec?.message,
    ),
    isNew: !stored,
    isLive,
    isDirty: formState.isDirty,
    saveTextSlide: onSaved =>
      handleSubmit(validTextSlide => {
        dispatch(saveRecord('textSlides', validTextSlide));
        onSaved();
      })(),
    deleteTextSlide: stored && deleteContent ? deleteTextSlide : null,
  };
}
