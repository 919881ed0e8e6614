import { useAutoAdvance } from '@versicle/core/autoAdvance';
import { TimerReset } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../../ui';

export function AutoAdvanceButton(): ReactElement {
  const { isOn, label, toggleAutoAdvance } = useAutoAdvance();
  return (
    <Button icon={TimerReset} aria-pressed={isOn} onClick={toggleAutoAdvance}>
      {label}
    </Button>
  );
}
