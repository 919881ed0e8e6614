import { useTranslationSwitch } from '@versicle/core/translation';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui';

export function TranslationSwitchRow(): ReactElement {
  const { label, description, isOn, isDisabled, setIsOn } = useTranslationSwitch();
  return (
    <SwitchRow
      label={label}
      description={description}
      value={isOn}
      disabled={isDisabled}
      onChange={setIsOn}
    />
  );
}
