import type { TextBinding } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldProps } from '../../ui';

export function AutoAdvanceField(props: TextBinding & Pick<FieldProps, 'style'>): ReactElement {
  const { t } = useTranslation('songEditor');
  return (
    <TextField
      {...props}
      label={t('autoAdvance')}
      hint={t('autoAdvanceHint')}
      placeholder={t('autoAdvanceOff')}
      inputMode="numeric"
      maxLength={4}
    />
  );
}
