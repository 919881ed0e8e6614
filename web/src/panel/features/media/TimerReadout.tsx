import type { Timer } from '@versicle/core/api';
import { useTimerControl } from '@versicle/core/timers';
import type { ReactElement } from 'react';
import { TimerFace } from './TimerFace';

/** Fills the body of a timer's card on the Live page. */
export function TimerReadout({ timer }: { timer: Timer }): ReactElement {
  const { status, statusText, timeText } = useTimerControl(timer);
  return <TimerFace caption={statusText} timeText={timeText} isOvertime={status === 'overtime'} />;
}
