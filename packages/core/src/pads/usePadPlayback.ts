import { useEffect } from 'react';
import { useOperator } from '../store';
import { startPadPlayback } from './padPlayback';

/** Plays the room's pad on this device. An app calls it once, above its screens. */
export function usePadPlayback(): void {
  const operator = useOperator();
  useEffect(() => startPadPlayback(operator), [operator]);
}
