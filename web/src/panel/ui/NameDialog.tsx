import { useNameForm, type NamePrompt } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { Form } from './Form';
import { FormTextField } from './FormTextField';

interface NameDialogProps {
  prompt: NamePrompt;
  onClose: () => void;
}

export function NameDialog({ prompt, onClose }: NameDialogProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const form = useNameForm(prompt, onClose);
  return (
    <Dialog title={prompt.title} onClose={onClose}>
      <Form form={form} submitLabel={t('common:save')}>
        <FormTextField control={form.control} name="name" label={t('name')} />
      </Form>
    </Dialog>
  );
}
