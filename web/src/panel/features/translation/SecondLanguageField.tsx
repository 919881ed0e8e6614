import type { StyleEditor } from '@versicle/core/styles';
import { useSecondLanguage } from '@versicle/core/translation';
import type { ReactElement } from 'react';
import { Button, Notice, SelectField } from '../../ui';

export function SecondLanguageField({ editor }: { editor: StyleEditor }): ReactElement | null {
  const { isAvailable, label, options, notice } = useSecondLanguage(editor);
  if (!isAvailable) {
    return null;
  }
  const action = notice?.action && (
    <Button onClick={notice.action.onSelect}>{notice.action.label}</Button>
  );
  return (
    <>
      <SelectField label={label} options={options} />
      {notice && <Notice action={action}>{notice.message}</Notice>}
    </>
  );
}
