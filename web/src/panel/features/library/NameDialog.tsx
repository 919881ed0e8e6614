import { useNameForm, type NamePrompt } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Stack, TextField } from '../../ui';
import { useInputProps } from './formFields';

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
        <TextField label={t('name')} {...useInputProps(control, 'name')} />
        <Button type="submit" variant="primary" size="large">
          {t('common:save')}
        </Button>
      </Stack>
    </Dialog>
  );
}
