import { useEffect } from 'react';
import { startPadPlayback } from '../pads';
import { useOperator } from '../store';
import { startUploadQueue } from './uploadQueue';

/** Runs the pad and the upload queue. An app calls it once, above its screens. */
export function useMediaPlayback(): void {
  const operator = useOperator();
  useEffect(() => startPadPlayback(operator), [operator]);
  useEffect(() => startUploadQueue(operator), [operator]);
}
