import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../forms';
import type { DateRange } from './dateRanges';

/** A date input gives the year 0026 when "26" is typed. */
const FOUR_DIGIT_YEAR_PATTERN = /^[1-9]/;

export function useDateRangeForm(
  { from, to }: DateRange,
  onSubmit: (range: DateRange) => void,
): ValidatedForm<DateRange> {
  const { t } = useTranslation('report');
  const dateSchema = z.iso.date(t('dateInvalid')).regex(FOUR_DIGIT_YEAR_PATTERN, t('dateInvalid'));
  return useValidatedForm({
    schema: z
      .object({ from: dateSchema, to: dateSchema })
      .refine(range => range.from <= range.to, { path: ['to'], error: t('rangeInvalid') }),
    defaultValues: { from, to },
    onSubmit,
  });
}
