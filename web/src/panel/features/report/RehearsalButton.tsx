import { useRehearsal } from '@versicle/core/usage';
import { Guitar } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Popover, SwitchRow, Text } from '../../ui';

export function RehearsalButton(): ReactElement {
  const { t } = useTranslation('report');
  const { isOn, description, setIsOn } = useRehearsal();
  const trigger = (
    <Button
      variant={isOn ? 'primary' : 'secondary'}
      icon={Guitar}
      aria-label={t(isOn ? 'rehearsal.onLabel' : 'rehearsal.title')}
    >
      {t('rehearsal.badge')}
    </Button>
  );
  return (
    <Popover title={t('rehearsal.badge')} trigger={trigger}>
      <SwitchRow
        label={t('rehearsal.title')}
        description={description}
        value={isOn}
        onChange={setIsOn}
      />
      <Text variant="caption">{t('rehearsal.explanation')}</Text>
    </Popover>
  );
}
