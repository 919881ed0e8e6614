import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatLocale } from '../dates';
import { useErrorMessage } from '../errors';
import { useAppSelector, useOperator } from '../store/hooks';

export interface FirstSync {
  /** From 0 to 1. */
  fraction: number;
  progressText: string;
  /** Why the download has stalled. The sync engine keeps retrying meanwhile. */
  errorMessage: string | undefined;
  retry: () => void;
}

export function useFirstSync(): FirstSync {
  const { t } = useTranslation('sync');
  const { sync } = useOperator().services;
  const getErrorMessage = useErrorMessage();
  const locale = useFormatLocale();
  const { receivedCount = 0, totalCount = null } =
    useAppSelector(state => state.feed.firstSync) ?? {};
  const [attemptCount, setAttemptCount] = useState(0);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    setError(undefined);
    sync.waitForSync().catch(setError);
  }, [sync, attemptCount, receivedCount]);

  return {
    fraction: totalCount ? receivedCount / totalCount : 0,
    progressText: totalCount
      ? t('firstSyncProgress', {
          received: receivedCount.toLocaleString(locale),
          total: totalCount.toLocaleString(locale),
        })
      : t('firstSyncStarting'),
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    retry: () => setAttemptCount(count => count + 1),
  };
}
