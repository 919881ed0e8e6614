import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Display } from '../api';
import { useValidatedForm, type ValidatedForm } from '../forms';
import { createDisplayNameSchema } from './displayName';
import { displaysApi } from './displaysApi';

export function useRenameDisplayForm(
  display: Display,
  onSaved: () => void,
): ValidatedForm<{ name: string }> {
  const { t } = useTranslation('displays');
  const [updateDisplay] = displaysApi.useUpdateDisplayMutation();
  return useValidatedForm({
    schema: z.object({ name: createDisplayNameSchema(t).min(1, t('nameRequired')) }),
    defaultValues: { name: display.name },
    async onSubmit({ name }) {
      await updateDisplay({ displayId: display.id, name }).unwrap();
      onSaved();
    },
  });
}
