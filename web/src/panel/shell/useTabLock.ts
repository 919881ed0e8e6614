import { BroadcastChannel, createLeaderElection } from 'broadcast-channel';
import { useEffect, useState } from 'react';

const CHANNEL_NAME = 'versicle-panel';

/** "wait" queues behind the current holder; "take" asks every other tab to withdraw. */
type LockRequest = 'wait' | 'take' | 'none';

interface TabLock {
  hasLock: boolean;
  takeLock: () => void;
}

/** Tabs share one IndexedDB outbox, so only the tab that holds this lock may run a store. */
export function useTabLock(): TabLock {
  const [request, setRequest] = useState<LockRequest>('wait');
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    if (request === 'none') {
      return undefined;
    }
    const channel = new BroadcastChannel<'withdraw'>(CHANNEL_NAME);
    channel.onmessage = () => {
      setHasLock(false);
      setRequest('none');
    };
    if (request === 'take') {
      void channel.postMessage('withdraw');
    }
    void createLeaderElection(channel)
      .awaitLeadership()
      .then(() => {
        if (!channel.isClosed) {
          // A tab resigns on beforeunload, but keeps running if the user cancels the unload.
          void channel.postMessage('withdraw');
          setHasLock(true);
        }
      });
    // Closing the channel also resigns from the election.
    return () => void channel.close();
  }, [request]);

  return { hasLock, takeLock: () => setRequest('take') };
}
