import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores the bytes past this length, so the server refuses them. */
const MAX_PASSWORD_BYTES = 72;

type StringSchema = z.ZodType<string, string>;

export function createEmailSchema(t: TFunction<'account'>): StringSchema {
  return z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('emailInvalid') }));
}

export function createCurrentPasswordSchema(t: TFunction<'account'>): StringSchema {
  return z.string().min(1, t('passwordRequired'));
}

export function createNewPasswordSchema(t: TFunction<'account'>): StringSchema {
  return z
    .string()
    .refine(
      password => [...password].length >= MIN_PASSWORD_LENGTH,
      t('passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }),
    )
    .refine(
      password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
      t('passwordTooLong'),
    );
}
