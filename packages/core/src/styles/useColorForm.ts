import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../forms';

/** Accepts a hex colour with or without "#", and submits it as "#rrggbb". */
export function useColorForm(
  initialColor: string,
  onSubmit: (color: string) => void,
): ValidatedForm<{ color: string }> {
  const { t } = useTranslation('styles');
  return useValidatedForm({
    schema: z.object({
      color: z
        .string()
        .trim()
        .toLowerCase()
        .regex(/^#?[0-9a-f]{6}$/, t('colorCodeInvalid')),
    }),
    defaultValues: { color: initialColor.toUpperCase() },
    onSubmit: ({ color }) => onSubmit(color.padStart(7, '#')),
  });
}
