import { initialFeedState, openLiveFeed } from '@versicle/core/displayClient';
import type { FeedEndReason, FeedState } from '@versicle/core/displayClient';
import { useEffect, useState } from 'react';

export interface FollowerFeed extends FeedState {
  endReason: FeedEndReason | null;
}

export function useFollowerFeed(followCode: string): FollowerFeed {
  const [state, setState] = useState(initialFeedState);
  const [endReason, setEndReason] = useState<FeedEndReason | null>(null);

  useEffect(() => {
    if (endReason !== null) {
      return undefined;
    }
    const feed = openLiveFeed({
      serverUrl: location.origin,
      credentials: { followCode },
      onChange: setState,
      onEnd: setEndReason,
    });
    function reconnectIfVisible(): void {
      if (document.visibilityState === 'visible') {
        feed.reconnect();
      }
    }
    document.addEventListener('visibilitychange', reconnectIfVisible);
    window.addEventListener('online', reconnectIfVisible);
    return () => {
      document.removeEventListener('visibilitychange', reconnectIfVisible);
      window.removeEventListener('online', reconnectIfVisible);
      feed.close();
    };
  }, [followCode, endReason]);

  return { ...state, endReason };
}
