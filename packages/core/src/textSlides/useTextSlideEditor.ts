import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { TextSlide } from '../api';
import { useStoredRecord, type RecordEditor } from '../library';
import { createId, recordSelectors, saveRecord } from '../records';
import { bindSeconds, translateSchema, type TextBinding } from '../songEditor';
import { autoAdvanceSchema, notesSchema, songLimits, titleSchema } from '../songs';
import { useAppDispatch, useAppSelector } from '../store';

const textSlideSchema = z.object({
  id: z.string(),
  title: titleSchema,
  text: z.string().trim().min(1, 'textRequired').max(songLimits.textSlideLength, 'textTooLong'),
  notes: notesSchema,
  autoAdvanceSec: autoAdvanceSchema,
});

export interface TextSlideEditor extends RecordEditor {
  control: Control<TextSlide>;
  textSlide: TextSlide;
  setText: (text: string) => void;
  autoAdvance: TextBinding;
}

/** Edits the text slide with `textSlideId`, or a new one if there is none. */
export function useTextSlideEditor(textSlideId = ''): TextSlideEditor {
  const { t } = useTranslation(['songEditor', 'library']);
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => recordSelectors.textSlides.selectById(state, textSlideId));
  const storedRecord = useStoredRecord('text', stored);
  const { control, formState, handleSubmit, setValue, watch } = useForm<TextSlide>({
    defaultValues: stored ?? {
      id: createId(),
      title: '',
      text: '',
      notes: '',
      autoAdvanceSec: null,
    },
    resolver: zodResolver(translateSchema<TextSlide>(textSlideSchema, t)),
  });
  const textSlide = watch();
  const setOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  return {
    ...storedRecord,
    heading: t(stored ? 'library:textSlide.editTitle' : 'library:textSlide.newTitle'),
    control,
    textSlide,
    setText: text => setValue('text', text, setOptions),
    autoAdvance: bindSeconds(
      textSlide.autoAdvanceSec,
      seconds => setValue('autoAdvanceSec', seconds, setOptions),
      formState.errors.autoAdvanceSec?.message,
    ),
    isDirty: formState.isDirty,
    saveChanges: onSaved =>
      handleSubmit(validTextSlide => {
        dispatch(saveRecord('textSlides', validTextSlide));
        onSaved();
      })(),
  };
}
