import { useEffect, useReducer } from 'react';

// Shorter than a second, so that the digits of different displays change almost together.
const TICK_INTERVAL_MS = 250;

/** Returns the server's time in milliseconds, and re-renders periodically while `isTicking`. */
export function useServerTime(clockOffsetMs: number, isTicking: boolean): number {
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (!isTicking) {
      return undefined;
    }
    const interval = setInterval(incrementTickCount, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking]);

  return Date.now() + clockOffsetMs;
}
