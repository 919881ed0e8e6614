import { useNameForm, type NamePrompt } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';
import { Stack } from './Layout';

interface NameDialogProps {
  prompt: NamePrompt;
  onClose: () => void;
}

export function NameDialog({ prompt, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const { control, submit } = useNameForm(prompt, onClose);
  return (
    <Dialog title={prompt.title} onClose={onClose}>
      <Stack as="form" gap="lg" onSubmit={submit}>
        <FormTextField control={control} name="name" label={t('name')} />
        <Button type="submit" variant="primary" size="large">
          {t('common:save')}
        </Button>
      </Stack>
    </Dialog>
  );
}
