import { z } from 'zod';
import { isValidKey } from './keys';
import { songLimits } from './limits';
import { sectionTypes } from './sections';

// Every message is a key under `errors` in the songEditor namespace.

export const titleSchema = z
  .string()
  .trim()
  .min(1, 'titleRequired')
  .max(songLimits.titleLength, 'titleTooLong');

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameRequired')
  .max(songLimits.labelLength, 'nameTooLong');

export const notesSchema = z.string().max(songLimits.notesLength, 'notesTooLong');

export const autoAdvanceSchema = z
  .int('autoAdvanceRange')
  .min(songLimits.minAutoAdvanceSec, 'autoAdvanceRange')
  .max(songLimits.maxAutoAdvanceSec, 'autoAdvanceRange')
  .nullable();

const sectionSchema = z.object({
  id: z.string(),
  type: z.enum(sectionTypes),
  label: z.string().trim().max(songLimits.labelLength, 'nameTooLong'),
  text: z.string().trim().min(1, 'sectionEmpty'),
  notes: notesSchema,
  autoAdvanceSec: autoAdvanceSchema,
});

const arrangementSchema = z.object({
  id: z.string(),
  name: nameSchema,
  sectionIds: z
    .array(z.string())
    .min(1, 'arrangementEmpty')
    .max(songLimits.arrangementLength, 'arrangementTooLong'),
  isDefault: z.boolean(),
});

const translationSchema = z.object({
  language: z.string(),
  lines: z.array(z.object({ source: z.string(), text: z.string() })),
});

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Validates a song for saving, and trims its text fields. */
export const songSchema = z
  .object({
    id: z.string(),
    ownerId: z.string().optional(),
    title: titleSchema,
    author: z.string().trim().max(songLimits.authorLength, 'authorTooLong'),
    key: z.string().refine(key => key === '' || isValidKey(key), 'keyInvalid'),
    ccliNumber: z
      .string()
      .trim()
      .regex(/^\d*$/, 'ccliNumberInvalid')
      .max(songLimits.ccliNumberLength, 'ccliNumberInvalid')
      .nullable()
      .transform(ccliNumber => ccliNumber || null),
    copyright: z.string().trim().max(songLimits.copyrightLength, 'copyrightTooLong'),
    language: z.string(),
    sections: z
      .array(sectionSchema)
      .min(1, 'sectionRequired')
      .max(songLimits.sectionCount, 'tooManySections'),
    arrangements: z
      .array(arrangementSchema)
      .max(songLimits.arrangementCount, 'tooManyArrangements'),
    translations: z.array(translationSchema),
    version: z.int(),
    updatedAt: z.string(),
  })
  .refine(song => countUtf8Bytes(JSON.stringify(song)) <= songLimits.byteCount, {
    message: 'songTooLarge',
    path: ['sections'],
  });
