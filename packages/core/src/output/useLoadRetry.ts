import { useEffect, useState } from 'react';

const RETRY_DELAY_MS = 3_000;

interface LoadRetry {
  /** While true, the caller unmounts its media element; mounting it again retries the request. */
  hasFailed: boolean;
  handleError: () => void;
}

export function useLoadRetry(): LoadRetry {
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const timeout = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hasFailed]);

  return { hasFailed, handleError: () => setHasFailed(true) };
}
