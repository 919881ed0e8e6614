import type { TextBinding } from '@versicle/core/songEditor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';
import { toInputProps } from './toInputProps';

export function AutoAdvanceField({ binding }: { binding: TextBinding }): ReactElement {
  const { t } = useTranslation('songEditor');
  return (
    <TextField
      label={t('autoAdvance')}
      hint={t('autoAdvanceHint')}
      placeholder={t('autoAdvanceOff')}
      inputMode="numeric"
      maxLength={4}
      {...toInputProps(binding)}
    />
  );
}
