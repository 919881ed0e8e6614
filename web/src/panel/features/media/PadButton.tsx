import { usePadControl } from '@versicle/core/pads';
import { AudioWaveform } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Popover, Slider, SwitchRow } from '../../ui';

export function PadButton(): ReactElement {
  const { t } = useTranslation('pads');
  const pad = usePadControl();
  return (
    <Popover
      title={t('title')}
      trigger={
        <Button icon={AudioWaveform} isActive={pad.isOn}>
          {pad.buttonLabel}
        </Button>
      }
    >
      {pad.isOnOtherDevice && <Button onClick={() => pad.setIsOn(true)}>{t('playHere')}</Button>}
      <SwitchRow
        label={t('switch')}
        description={pad.statusText}
        value={pad.isOn}
        onChange={pad.setIsOn}
      />
      {pad.sliders.map(({ valueText, ...slider }) => (
        <Slider
          key={slider.label}
          {...slider}
          formatValue={() => valueText}
          onCommit={slider.onChange}
        />
      ))}
    </Popover>
  );
}
