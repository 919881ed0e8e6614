import { useEffect, useRef, type RefObject } from 'react';
import type { SongFormState } from './useSongForm';

/** Returns a ref whose input is focused, and so scrolled into view, if a submit fails under `path`. */
export function useFocusOnError<Input extends { focus(): void }>(
  editor: SongFormState,
  path: string,
): RefObject<Input | null> {
  const { firstErrorPath, submitCount } = editor;
  const inputRef = useRef<Input>(null);
  const handledSubmitCount = useRef(submitCount);
  useEffect(() => {
    if (submitCount === handledSubmitCount.current) {
      return;
    }
    handledSubmitCount.current = submitCount;
    if (firstErrorPath?.startsWith(`${path}.`)) {
      inputRef.current?.focus();
    }
  }, [firstErrorPath, path, submitCount]);
  return inputRef;
}
