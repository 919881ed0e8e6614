import { initialFeedState, openLiveFeed } from '@versicle/core/displayClient';
import type { FeedEndReason, FeedState, LiveFeed } from '@versicle/core/displayClient';
import { useCallback, useEffect, useRef, useState } from 'react';

export interface FollowerFeed extends FeedState {
  endReason: FeedEndReason | null;
  setLanguage: LiveFeed['setLanguage'];
}

export function useFollowerFeed(followCode: string): FollowerFeed {
  const [state, setState] = useState(initialFeedState);
  const [endReason, setEndReason] = useState<FeedEndReason | null>(null);
  const feedRef = useRef<LiveFeed>(null);
  const setLanguage = useCallback(
    (language: string | null) => feedRef.current?.setLanguage(language),
    [],
  );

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
    feedRef.current = feed;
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

  return { ...state, endReason, setLanguage };
}
