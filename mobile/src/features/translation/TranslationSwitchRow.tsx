import { useTranslationSwitch } from '@versicle/core/translation';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui';

export function TranslationSwitchRow(): ReactElement {
  const { label, description, isOn, isDisabled, setIsOn } = useTranslationSwitch();
  return (
    <SwitchRow
      icon={Languages}
      title={label}
      subtitle={description}
      value={isOn}
      isDisabled={isDisabled}
      onChange={setIsOn}
    />
  );
}
