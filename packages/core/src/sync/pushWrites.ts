import { isRetryableError, toRequestError, type RequestError } from '../api';
import { writesAcknowledged, type Acknowledgement } from './actions';
import { writeFailed, type QueuedWrite } from './outboxSlice';
import { sendWrite } from './sendWrite';
import type { SyncContext } from './syncContext';

const MAX_BATCH_DURATION_MS = 500;
/** A write that keeps causing an internal server error must not block the outbox for ever. */
const MAX_INTERNAL_ERROR_COUNT = 8;

const internalErrorCounts = new WeakMap<QueuedWrite, number>();

function shouldRetry(write: QueuedWrite, error: RequestError): boolean {
  if (error.code !== 'internal') {
    return isRetryableError(error);
  }
  const errorCount = (internalErrorCounts.get(write) ?? 0) + 1;
  internalErrorCounts.set(write, errorCount);
  return errorCount < MAX_INTERNAL_ERROR_COUNT;
}

/**
 * Sends a prefix of `writes` in order and dispatches their acknowledgements as one action, so that
 * a large import does not render the library once per song. It rejects on a retryable error.
 */
export async function pushWrites(
  { dispatch, http, signal }: SyncContext,
  writes: QueuedWrite[],
  shouldYield: () => boolean,
): Promise<void> {
  const deadline = Date.now() + MAX_BATCH_DURATION_MS;
  const acknowledgements: Acknowledgement[] = [];
  const sentRecordIds = new Set<string>();
  try {
    for (const write of writes) {
      const recordId = write.type === 'request' ? write.id : write.recordId;
      // A second write to a record must be rebased on the first one's acknowledgement.
      if (sentRecordIds.has(recordId)) {
        return;
      }
      sentRecordIds.add(recordId);
      try {
        acknowledgements.push(await sendWrite(http, write, signal));
      } catch (cause) {
        const error = toRequestError(cause);
        if (shouldRetry(write, error)) {
          throw cause;
        }
        dispatch(writeFailed({ ...write, error }));
      }
      if (Date.now() >= deadline || shouldYield()) {
        return;
      }
    }
  } finally {
    if (acknowledgements.length > 0) {
      dispatch(writesAcknowledged(acknowledgements));
    }
  }
}
