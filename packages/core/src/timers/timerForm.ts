import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Timer } from '../api';

const MAX_DURATION_SEC = 24 * 3600;
const MAX_LABEL_LENGTH = 60;
const NEW_TIMER = { mode: 'down', durationSec: 300, label: '', targetTime: null } as const;
const SUGGESTED_TARGET_TIME = '10:30';

export const timerTypes = ['down', 'up', 'target'] as const;
export type TimerType = (typeof timerTypes)[number];

const fieldsSchema = z.object({
  type: z.enum(timerTypes),
  label: z.string().trim(),
  minutes: z.string(),
  seconds: z.string(),
  targetHour: z.string(),
  targetMinute: z.string(),
});

export type TimerFormValues = z.infer<typeof fieldsSchema>;
export type TimerNumberField = Exclude<keyof TimerFormValues, 'type' | 'label'>;

const MAX_VALUES = {
  minutes: MAX_DURATION_SEC / 60,
  seconds: 59,
  targetHour: 23,
  targetMinute: 59,
};

export function getNumberFields(type: TimerType): TimerNumberField[] {
  return type === 'target' ? ['targetHour', 'targetMinute'] : ['minutes', 'seconds'];
}

/** Returns null for an invalid field. An empty field is 0, except that the hour is required. */
function parseNumberField(values: TimerFormValues, name: TimerNumberField): number | null {
  const text = values[name].trim();
  const pattern = name === 'targetHour' ? /^\d+$/ : /^\d*$/;
  return pattern.test(text) && Number(text) <= MAX_VALUES[name] ? Number(text) : null;
}

/** Reads an invalid field as 0, so that a preview can follow the typing. */
export function buildTimerRecord(id: string, values: TimerFormValues): Timer {
  const readField = (name: TimerNumberField): number => parseNumberField(values, name) ?? 0;
  const { type, label } = values;
  if (type !== 'target') {
    return {
      id,
      label,
      mode: type,
      durationSec: readField('minutes') * 60 + readField('seconds'),
      targetTime: null,
    };
  }
  const targetTime = getNumberFields(type)
    .map(name => String(readField(name)).padStart(2, '0'))
    .join(':');
  return { ...NEW_TIMER, id, label, targetTime };
}

export function getTimerFormValues(timer: Omit<Timer, 'id'> = NEW_TIMER): TimerFormValues {
  const targetTime = timer.targetTime ?? SUGGESTED_TARGET_TIME;
  return {
    type: timer.targetTime === null ? timer.mode : 'target',
    label: timer.label,
    minutes: String(Math.floor(timer.durationSec / 60)),
    seconds: String(timer.durationSec % 60).padStart(2, '0'),
    targetHour: targetTime.slice(0, 2),
    targetMinute: targetTime.slice(3),
  };
}

export function createTimerSchema(
  t: TFunction<['timers', 'media']>,
): z.ZodType<TimerFormValues, TimerFormValues> {
  const label = fieldsSchema.shape.label
    .min(1, t('labelRequired'))
    .max(MAX_LABEL_LENGTH, t('media:errors.tooLong', { limit: MAX_LABEL_LENGTH }));

  return fieldsSchema.extend({ label }).superRefine((values, context) => {
    const invalidFields = getNumberFields(values.type).filter(
      name => parseNumberField(values, name) === null,
    );
    for (const name of invalidFields) {
      const message = t('media:errors.range', { min: 0, max: MAX_VALUES[name] });
      context.addIssue({ code: 'custom', path: [name], message });
    }
    const { durationSec } = buildTimerRecord('', values);
    if (invalidFields.length === 0 && (durationSec < 1 || durationSec > MAX_DURATION_SEC)) {
      context.addIssue({ code: 'custom', path: ['minutes'], message: t('durationRange') });
    }
  });
}
