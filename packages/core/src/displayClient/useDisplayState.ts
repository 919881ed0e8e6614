import { useEffect, useSyncExternalStore } from 'react';
import type { DisplayClient, DisplayState } from './displayClient';

/** Runs `client` while the component is mounted, and returns its state. */
export function useDisplayState(client: DisplayClient): DisplayState {
  useEffect(() => {
    void client.start();
    return client.stop;
  }, [client]);

  return useSyncExternalStore(client.subscribe, client.getState);
}
