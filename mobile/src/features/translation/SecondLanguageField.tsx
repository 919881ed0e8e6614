import type { StyleEditor } from '@versicle/core/styles';
import { useSecondLanguage } from '@versicle/core/translation';
import type { ReactElement } from 'react';
import { ActionSheet, Notice, SelectField, useSheet } from '../../ui';

export function SecondLanguageField({ editor }: { editor: StyleEditor }): ReactElement | null {
  const { isAvailable, label, value, options, notice } = useSecondLanguage(editor);
  const sheet = useSheet();
  if (!isAvailable) {
    return null;
  }
  return (
    <>
      <SelectField label={label} value={value} onPress={sheet.open} />
      {notice && <Notice {...notice} />}
      <ActionSheet
        title={label}
        actions={options}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      />
    </>
  );
}
