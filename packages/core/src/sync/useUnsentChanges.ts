import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useErrorToast } from '../errors';
import { createId } from '../records';
import { useAppSelector, useOperator } from '../store/hooks';
import { describeWrite, type WriteDescription } from './describeWrite';
import { failedWriteDiscarded, writesQueued, type FailedWrite } from './outboxSlice';
import { selectFailedWrites, selectPendingWrites } from './selectors';

/** An import can queue thousands of writes; the rest are summarised in `overflowText`. */
const MAX_PENDING_ROW_COUNT = 30;

export interface PendingRow extends WriteDescription {
  id: string;
}

export interface FailedRow extends PendingRow {
  errorMessage: string;
  retry: () => void;
  discard: () => Promise<void>;
}

export interface UnsentChanges {
  pendingRows: PendingRow[];
  overflowText: string | undefined;
  failedRows: FailedRow[];
  isSending: boolean;
  sendNow: () => Promise<void>;
}

export interface SyncSummary {
  status: 'synced' | 'pending' | 'failed';
  text: string;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const pendingCount = useAppSelector(state => selectPendingWrites(state).length);
  const failedCount = useAppSelector(state => selectFailedWrites(state).length);
  if (failedCount > 0) {
    return { status: 'failed', text: t('failedCount', { count: failedCount }) };
  }
  return pendingCount > 0
    ? { status: 'pending', text: t('pendingCount', { count: pendingCount }) }
    : { status: 'synced', text: t('allSent') };
}

export function useUnsentChanges(): UnsentChanges {
  const { t } = useTranslation('sync');
  const { store, services } = useOperator();
  const { feedback, i18n, sync } = services;
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const pendingWrites = useAppSelector(selectPendingWrites);
  const failedWrites = useAppSelector(selectFailedWrites);
  const [isSending, setIsSending] = useState(false);
  const overflowCount = pendingWrites.length - MAX_PENDING_ROW_COUNT;

  async function sendNow(): Promise<void> {
    setIsSending(true);
    await sync.waitForSync().catch(showError);
    setIsSending(false);
  }

  function buildFailedRow({ error, ...write }: FailedWrite): FailedRow {
    return {
      ...describeWrite(store.getState(), write, t),
      id: write.id,
      errorMessage: getErrorMessage(error),
      retry() {
        store.dispatch(writesQueued([{ ...write, id: createId() }]));
        store.dispatch(failedWriteDiscarded(write.id));
      },
      async discard() {
        const isConfirmed = await feedback.confirm({
          title: t('discardTitle'),
          message: t('discardMessage'),
          confirmLabel: i18n.t('common:discard'),
          isDestructive: true,
        });
        if (isConfirmed) {
          store.dispatch(failedWriteDiscarded(write.id));
        }
      },
    };
  }

  return {
    pendingRows: pendingWrites
      .slice(0, MAX_PENDING_ROW_COUNT)
      .map(write => ({ ...describeWrite(store.getState(), write, t), id: write.id })),
    overflowText: overflowCount > 0 ? t('overflow', { count: overflowCount }) : undefined,
    failedRows: failedWrites.map(buildFailedRow),
    isSending,
    sendNow,
  };
}
