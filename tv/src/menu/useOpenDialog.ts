import type { DisplayState } from '@versicle/core/displayClient';
import { useEffect, useState } from 'react';
import type { TvPlatform } from '../platform/types';

/** A dialog that was opened by accident must not cover the lyrics for the rest of a service. */
const AUTO_CLOSE_TIMEOUT_MS = 20_000;

export type DialogName = 'menu' | 'server' | 'unpair' | 'exit';

const parentDialogs: Record<DialogName, DialogName | null> = {
  menu: null,
  server: 'menu',
  unpair: 'menu',
  exit: null,
};

/** Holds the name of the open dialog and handles the remote's Back button. */
export function useOpenDialog(
  { interceptBack, exitApp }: TvPlatform,
  state: DisplayState,
): [DialogName | null, (dialog: DialogName | null) => void] {
  const [dialog, setDialog] = useState<DialogName | null>(null);
  const isPaired = state.phase === 'paired';
  const isInService =
    isPaired && (state.output.update.slide !== null || state.output.update.blanked);

  useEffect(() => setDialog(null), [isPaired]);

  useEffect(() => {
    if (dialog === null) {
      return isInService ? interceptBack(() => setDialog('exit')) : undefined;
    }
    // Without exitApp, the way to confirm is a second Back, which the system must receive.
    if (dialog === 'exit' && !exitApp) {
      return undefined;
    }
    return interceptBack(() => setDialog(parentDialogs[dialog]));
  }, [dialog, isInService, interceptBack, exitApp]);

  useEffect(() => {
    // Typing an address with a remote takes longer than the timeout.
    if (dialog === null || dialog === 'server') {
      return undefined;
    }
    const timeout = setTimeout(() => setDialog(null), AUTO_CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [dialog]);

  return [dialog, setDialog];
}
