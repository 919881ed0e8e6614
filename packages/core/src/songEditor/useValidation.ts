import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type english from '../i18n/locales/en/songEditor';
import { songLimits } from '../songs';

type ErrorKey = keyof typeof english.errors;

interface Validation<Values extends FieldValues> {
  resolver: Resolver<Values>;
  /** Returns the first error of each invalid field by its dotted path, in field order. */
  findErrors: (values: Values) => Record<string, FieldError>;
}

/** Validates with a `schema` whose messages are keys under `songEditor:errors`, and translates them. */
export function useValidation<Values extends FieldValues>(
  schema: z.ZodType<Values>,
): Validation<Values> {
  const { t } = useTranslation('songEditor');

  function translateIssues(error: z.ZodError | undefined): Record<string, FieldError> {
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of error?.issues ?? []) {
      errors[path.join('.')] ??= {
        type: code,
        message: t(`errors.${message as ErrorKey}`, songLimits),
      };
    }
    return errors;
  }

  return {
    findErrors: values => translateIssues(schema.safeParse(values).error),
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      return result.success
        ? { values: result.data, errors: {} }
        : { values: {}, errors: toNestErrors(translateIssues(result.error), options) };
    },
  };
}
