import type { Timer, TimerRun } from '../api';

export interface TimerReading {
  /** What the congregation sees: a countdown stops at "0:00". */
  text: string;
  /** What the stage and the operator see: a countdown continues as "+0:12". */
  overtimeText: string;
  isOvertime: boolean;
  isPaused: boolean;
}

/** Formats whole seconds as "4:05", or as "1:04:05" from one hour. */
export function formatDuration(totalSec: number): string {
  const padTwoDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function readTimerRun(run: TimerRun, serverTimeMs: number): TimerReading {
  const elapsedSec = Math.max(0, serverTimeMs - Date.parse(run.startedAt)) / 1000;
  const remainingSec = Math.ceil(run.pausedRemaining ?? run.durationSec - elapsedSec);
  const isPaused = run.pausedRemaining !== null;
  if (run.mode === 'up') {
    const text = formatDuration(run.durationSec - remainingSec);
    const isOvertime = run.durationSec > 0 && remainingSec < 0;
    return { text, overtimeText: text, isOvertime, isPaused };
  }
  const text = formatDuration(Math.max(0, remainingSec));
  const isOvertime = remainingSec < 0;
  const overtimeText = isOvertime ? `+${formatDuration(-remainingSec)}` : text;
  return { text, overtimeText, isOvertime, isPaused };
}

/** Reads `run` if it belongs to `timer`; otherwise returns the timer's initial value. */
export function readTimer(timer: Timer, run: TimerRun | null, serverTimeMs: number): TimerReading {
  if (run?.timerId === timer.id) {
    return readTimerRun(run, serverTimeMs);
  }
  const text = timer.targetTime ?? formatDuration(timer.mode === 'up' ? 0 : timer.durationSec);
  return { text, overtimeText: text, isOvertime: false, isPaused: true };
}
