import { useAutoAdvance } from '@versicle/core/autoAdvance';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactElement } from 'react';
import { DockButton } from '../../ui';

export function AutoAdvanceButton(): ReactElement {
  const { isOn, label, toggleAutoAdvance } = useAutoAdvance();
  return (
    <DockButton
      role="switch"
      aria-checked={isOn}
      icon={TimerReset}
      label={label}
      isActive={isOn}
      onPress={toggleAutoAdvance}
    />
  );
}
