import { useRehearsal } from '@versicle/core/usage';
import Guitar from 'lucide-react-native/icons/guitar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../ui';

export function RehearsalSwitchRow(): ReactElement {
  const { t } = useTranslation('report');
  const { isOn, description, setIsOn } = useRehearsal();
  return (
    <SwitchRow
      icon={Guitar}
      title={t('rehearsal.title')}
      subtitle={description}
      value={isOn}
      onChange={setIsOn}
    />
  );
}
