import type { TFunction } from 'i18next';
import { z } from 'zod';
import type english from '../i18n/locales/en/songEditor';
import { songLimits } from '../songs';

type ErrorKey = keyof typeof english.errors;

/** Wraps a `schema` whose messages are keys under `songEditor:errors`, and translates them. */
export function translateSchema<Values>(
  schema: z.ZodType<Values>,
  t: TFunction<'songEditor'>,
): z.ZodType<Values, Values> {
  return z.custom<Values>().transform((values, context) => {
    const result = schema.safeParse(values);
    for (const { path, message } of result.error?.issues ?? []) {
      // Zod types every message as a string.
      const key = message as ErrorKey;
      context.addIssue({ code: 'custom', path, message: t(`errors.${key}`, songLimits) });
    }
    return result.success ? result.data : z.NEVER;
  });
}
