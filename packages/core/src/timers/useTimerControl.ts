import { useTranslation } from 'react-i18next';
import type { Timer, TimerChange } from '../api';
import { selectClockOffsetMs, selectLiveUpdate, sendLiveCommand } from '../live';
import { readTimer, useServerTime, type TimerReading } from '../output';
import { useAppDispatch, useAppSelector } from '../store';

export type TimerStatus = 'idle' | 'running' | 'paused' | 'overtime';

export interface TimerControl {
  timeText: string;
  status: TimerStatus;
  statusText: string;
  isCounting: boolean;
  /** "Start", "Pause" or "Resume". */
  toggleLabel: string;
  toggleTimer: () => void;
  resetTimer: () => void;
}

const TOGGLE_LABEL_KEYS = {
  idle: 'start',
  paused: 'resume',
  running: 'pause',
  overtime: 'pause',
} as const;

function getRunStatus({ isPaused, isOvertime }: TimerReading): TimerStatus {
  if (isPaused) {
    return 'paused';
  }
  return isOvertime ? 'overtime' : 'running';
}

/** Reads `timer` by the server's clock. A room runs one timer, so starting it replaces any other. */
export function useTimerControl(timer: Timer): TimerControl {
  const { t } = useTranslation('timers');
  const dispatch = useAppDispatch();
  const run = useAppSelector(state => {
    const roomRun = selectLiveUpdate(state)?.timerRunning;
    return roomRun?.timerId === timer.id ? roomRun : null;
  });
  const isCounting = run?.pausedRemaining === null;
  const serverTimeMs = useServerTime(useAppSelector(selectClockOffsetMs), isCounting);
  const reading = readTimer(timer, run, serverTimeMs);
  const status = run === null ? 'idle' : getRunStatus(reading);

  function sendAction(action: TimerChange['action']): void {
    void dispatch(sendLiveCommand({ timer: { action, timerId: timer.id } }));
  }

  return {
    timeText: reading.overtimeText,
    status,
    statusText: status === 'idle' && timer.targetTime ? t('timeOfDay') : t(`statuses.${status}`),
    isCounting,
    toggleLabel: t(TOGGLE_LABEL_KEYS[status]),
    toggleTimer: () => sendAction(isCounting ? 'pause' : 'start'),
    resetTimer: () => sendAction('reset'),
  };
}
