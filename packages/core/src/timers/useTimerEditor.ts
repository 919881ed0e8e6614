import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../feedback';
import { useStoredRecord, type RecordEditor } from '../library';
import { formatDuration } from '../output';
import { createId, recordSelectors, saveRecord } from '../records';
import { useAppDispatch, useAppSelector } from '../store';
import {
  buildTimerRecord,
  createTimerSchema,
  getNumberFields,
  getTimerFormValues,
  timerTypes,
  type TimerFormValues,
  type TimerNumberField,
  type TimerType,
} from './timerForm';

const PRESET_MINUTES = [5, 10, 30];

export interface TimerEditor extends RecordEditor {
  control: Control<TimerFormValues>;
  preview: { caption: string; timeText: string };
  type: {
    value: TimerType;
    options: { value: TimerType; label: string }[];
    onChange: (type: TimerType) => void;
  };
  /** Explains the selected type. */
  hint: string;
  numberFields: TimerNumberField[];
  /** Common durations. Empty for a countdown to a time of day. */
  presets: MenuAction[];
}

/** Edits the timer with `timerId`, or a new one if there is none. */
export function useTimerEditor(timerId = ''): TimerEditor {
  const { t } = useTranslation(['timers', 'media']);
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => recordSelectors.timers.selectById(state, timerId));
  const storedRecord = useStoredRecord('timer', stored && { id: stored.id, title: stored.label });
  const [id] = useState(() => stored?.id ?? createId());
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(createTimerSchema(t)),
    defaultValues: getTimerFormValues(stored),
  });
  const values = watch();
  const draft = buildTimerRecord(id, values);
  const setOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function createPreset(minutes: number): MenuAction {
    return {
      id: String(minutes),
      label: t('preset', { minutes }),
      isSelected: draft.durationSec === minutes * 60,
      onSelect() {
        setValue('seconds', '00', setOptions);
        setValue('minutes', String(minutes), setOptions);
      },
    };
  }

  return {
    ...storedRecord,
    heading: t(stored ? 'editTimer' : 'newTimer'),
    control,
    preview: {
      caption: draft.label.trim() || t('labelPlaceholder'),
      timeText: draft.targetTime ?? formatDuration(draft.durationSec),
    },
    type: {
      value: values.type,
      options: timerTypes.map(value => ({ value, label: t(`types.${value}`) })),
      onChange: type => setValue('type', type, setOptions),
    },
    hint: t(`hints.${values.type}`),
    numberFields: getNumberFields(values.type),
    presets: values.type === 'target' ? [] : PRESET_MINUTES.map(createPreset),
    isDirty: formState.isDirty,
    saveChanges: onSaved =>
      handleSubmit(validValues => {
        dispatch(saveRecord('timers', buildTimerRecord(id, validValues)));
        onSaved();
      })(),
  };
}
