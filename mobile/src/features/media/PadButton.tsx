import { usePadControl } from '@versicle/core/pads';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Card, DockButton, Slider, SwitchRow, useSheet } from '../../ui';

export function PadButton(): ReactElement {
  const { t } = useTranslation('pads');
  const pad = usePadControl();
  const sheet = useSheet();
  return (
    <>
      <DockButton
        icon={AudioWaveform}
        label={pad.buttonLabel}
        isActive={pad.isOn}
        onPress={() => sheet.open()}
      />
      <BottomSheet
        isVisible={sheet.isVisible}
        title={t('title')}
        subtitle={t('subtitle')}
        onClose={sheet.close}
      >
        {pad.isOnOtherDevice && (
          <Button variant="secondary" label={t('playHere')} onPress={() => pad.setIsOn(true)} />
        )}
        <SwitchRow
          icon={AudioWaveform}
          title={t('switch')}
          subtitle={pad.statusText}
          value={pad.isOn}
          onChange={pad.setIsOn}
        />
        <Card>
          {pad.sliders.map(({ min, max, onChange, ...slider }) => (
            <Slider
              key={slider.label}
              {...slider}
              minimumValue={min}
              maximumValue={max}
              onValueChange={onChange}
            />
          ))}
        </Card>
      </BottomSheet>
    </>
  );
}
