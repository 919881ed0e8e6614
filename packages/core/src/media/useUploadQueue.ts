import { useEffect } from 'react';
import { useOperator } from '../store';
import { startUploadQueue } from './uploadQueue';

/** Runs the upload queue. An app calls it once, above its screens. */
export function useUploadQueue(): void {
  const operator = useOperator();
  useEffect(() => startUploadQueue(operator), [operator]);
}
