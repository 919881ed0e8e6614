import { useEffect } from 'react';
import { usePlatform } from '../platform';

/** Keeps the device's screen on while `isEnabled` is true and the caller is mounted. */
export function useWakeLock(isEnabled = true): void {
  const { acquireWakeLock } = usePlatform();
  useEffect(() => (isEnabled ? acquireWakeLock() : undefined), [acquireWakeLock, isEnabled]);
}
