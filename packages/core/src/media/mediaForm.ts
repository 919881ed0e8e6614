import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { MediaSlide } from '../api';
import { songLimits } from '../songs';

export interface MediaFormValues extends Pick<MediaSlide, 'title' | 'fit' | 'notes'> {
  autoAdvanceSec: string;
}

export function createMediaSchema(
  t: TFunction<'media'>,
): z.ZodType<MediaFormValues, MediaFormValues> {
  const { titleLength, notesLength, minAutoAdvanceSec: min, maxAutoAdvanceSec: max } = songLimits;
  const isInRange = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return z.object({
    title: z
      .string()
      .trim()
      .min(1, t('errors.titleRequired'))
      .max(titleLength, t('errors.tooLong', { limit: titleLength })),
    fit: z.enum(['contain', 'cover']),
    notes: z
      .string()
      .trim()
      .max(notesLength, t('errors.tooLong', { limit: notesLength })),
    autoAdvanceSec: z
      .string()
      .trim()
      .refine(text => text === '' || isInRange(text), t('errors.range', { min, max })),
  });
}

export function getMediaFormValues(mediaSlide: MediaSlide | undefined): MediaFormValues {
  return {
    title: mediaSlide?.title ?? '',
    fit: mediaSlide?.fit ?? 'contain',
    notes: mediaSlide?.notes ?? '',
    autoAdvanceSec: String(mediaSlide?.autoAdvanceSec ?? ''),
  };
}

/** Returns "" for a name that a picker generated, such as a UUID or a number. */
export function suggestTitle(fileName: string): string {
  const baseName = fileName.replace(/\.\w+$/, '');
  const isGenerated = /^[\da-f-]{8,}$/i.test(baseName);
  return isGenerated ? '' : baseName.replace(/[\s_-]+/g, ' ').trim();
}
