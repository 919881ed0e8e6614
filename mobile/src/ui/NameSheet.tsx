import { useNameForm, type NamePrompt } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import type { SheetState } from './useSheet';

export function NameSheet({ sheet }: { sheet: SheetState<NamePrompt> }): ReactElement {
  return (
    <BottomSheet title={sheet.value?.title ?? ''} isVisible={sheet.isVisible} onClose={sheet.close}>
      {sheet.value && <NameForm prompt={sheet.value} onSubmitted={sheet.close} />}
    </BottomSheet>
  );
}

interface NameFormProps {
  prompt: NamePrompt;
  onSubmitted: () => void;
}

function NameForm({ prompt, onSubmitted }: NameFormProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'common']);
  const { control, submit } = useNameForm(prompt, onSubmitted);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common:save')} onPress={submit} />
    </>
  );
}
