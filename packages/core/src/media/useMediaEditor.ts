import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MediaSlide } from '../api';
import { useStoredRecord, type RecordEditor } from '../library';
import { createId, recordSelectors, saveRecord } from '../records';
import { useAppDispatch, useAppSelector } from '../store';
import {
  createMediaSchema,
  getMediaFormValues,
  suggestTitle,
  type MediaFormValues,
} from './mediaForm';
import { queueUpload } from './uploads';
import { useMediaUri } from './useMediaUri';
import { usePickedFile } from './usePickedFile';

type Fit = MediaSlide['fit'];

/** The props of a form text field, which both component kits accept. */
interface FieldProps {
  control: Control<MediaFormValues>;
  name: keyof MediaFormValues;
  label: string;
  placeholder: string;
  hint?: string;
  inputMode?: 'numeric';
}

export interface MediaEditor extends RecordEditor {
  /** Undefined for a new slide. */
  mediaSlide: MediaSlide | undefined;
  fields: Record<'title' | 'autoAdvanceSec' | 'notes', FieldProps>;
  uri: string | null;
  /** Undefined until a file is chosen. */
  kind: MediaSlide['kind'] | undefined;
  fileError: string | undefined;
  fit: {
    label: string;
    value: Fit;
    options: { value: Fit; label: string }[];
    onChange: (fit: Fit) => void;
  };
  isPicking: boolean;
  pickFile: () => Promise<void>;
}

/** Edits the media slide with `mediaSlideId`, or a new one if there is none. */
export function useMediaEditor(mediaSlideId = ''): MediaEditor {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state =>
    recordSelectors.mediaSlides.selectById(state, mediaSlideId),
  );
  const storedRecord = useStoredRecord('media', stored);
  const picked = usePickedFile();
  const uri = useMediaUri(stored, picked.file);
  const { control, formState, getValues, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(createMediaSchema(t)),
    defaultValues: getMediaFormValues(stored),
  });
  const [newId] = useState(createId);
  const kind = picked.file?.kind ?? stored?.kind;

  async function pickFile(): Promise<void> {
    const file = await picked.pickFile();
    if (file !== null && getValues('title') === '') {
      setValue('title', suggestTitle(file.name), { shouldValidate: formState.isSubmitted });
    }
  }

  async function saveChanges(onSaved: () => void): Promise<void> {
    if (kind === undefined) {
      picked.reportMissingFile();
      return;
    }
    await handleSubmit(values => {
      const { id, storagePath } = stored ?? { id: newId, storagePath: '' };
      const autoAdvanceSec = values.autoAdvanceSec === '' ? null : Number(values.autoAdvanceSec);
      dispatch(saveRecord('mediaSlides', { ...values, id, kind, storagePath, autoAdvanceSec }));
      if (picked.file !== undefined) {
        dispatch(queueUpload(id, picked.file));
      }
      onSaved();
    })();
  }

  return {
    ...storedRecord,
    heading: stored ? t(`editor.editTitle.${stored.kind}`) : t('editor.newTitle'),
    mediaSlide: stored,
    fields: {
      title: {
        control,
        name: 'title',
        label: t('editor.title'),
        placeholder: t('editor.titlePlaceholder'),
      },
      autoAdvanceSec: {
        control,
        name: 'autoAdvanceSec',
        label: t('editor.autoAdvance'),
        placeholder: t('editor.autoAdvancePlaceholder'),
        hint: t('editor.autoAdvanceHint'),
        inputMode: 'numeric',
      },
      notes: {
        control,
        name: 'notes',
        label: t('editor.notes'),
        placeholder: t('editor.notesPlaceholder'),
      },
    },
    uri,
    kind,
    fileError: picked.error,
    fit: {
      label: t('editor.fit'),
      value: watch('fit'),
      options: (['contain', 'cover'] as const).map(value => ({
        value,
        label: t(`editor.${value}`),
      })),
      onChange: fit => setValue('fit', fit, { shouldDirty: true }),
    },
    isPicking: picked.isPicking,
    isDirty: formState.isDirty || picked.file !== undefined,
    pickFile,
    saveChanges,
  };
}
