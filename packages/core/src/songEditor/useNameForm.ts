import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { nameSchema } from '../songs';
import { translateSchema } from './translateSchema';

const nameFormSchema = z.object({ name: nameSchema });

/** A request for the name of an arrangement or playlist. */
export interface NamePrompt {
  title: string;
  initialName?: string;
  onSubmit: (name: string) => void;
}

export function useNameForm(
  prompt: NamePrompt,
  onSubmitted: () => void,
): ValidatedForm<{ name: string }> {
  const { t } = useTranslation('songEditor');
  return useValidatedForm({
    schema: translateSchema(nameFormSchema, t),
    defaultValues: { name: prompt.initialName ?? '' },
    onSubmit({ name }) {
      onSubmitted();
      prompt.onSubmit(name);
    },
  });
}
