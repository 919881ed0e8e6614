import type { TFunction } from 'i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

export function createDisplayNameSchema(t: TFunction<'displays'>): z.ZodString {
  return z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, t('nameTooLong', { maxLength: MAX_NAME_LENGTH }));
}

/** Returns `baseName`, numbered if `usedNames` contains it: "Projector", then "Projector 2". */
export function findUnusedName(baseName: string, usedNames: string[]): string {
  let name = baseName;
  for (let suffix = 2; usedNames.includes(name); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
