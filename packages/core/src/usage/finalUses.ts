import { createAuthorizationHeader, toRequestError, type FinalUses } from '../api';
import type { Unsubscribe } from '../platform';
import { selectIsVolunteer, selectServerUrl, selectSession } from '../session/selectors';
import type { Operator } from '../store/createOperator';
import type { AppThunk } from '../store/types';
import { writesRemoved } from '../sync/outboxSlice';
import { selectPendingWrites } from '../sync/selectors';
import { finalUsesQueued, finalUsesSent, type FinalUseBatch } from './finalUsesSlice';
import { listSongUses } from './songUseWrites';

const RETRY_INTERVAL_MS = 30_000;

/** Moves a volunteer's uses out of the outbox, which is sent again only after a new invitation. */
export function queueFinalUses(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const session = selectSession(state);
    const queuedUses = listSongUses(selectPendingWrites(state));
    if (session === null || !selectIsVolunteer(state) || queuedUses.length === 0) {
      return;
    }
    const uses = queuedUses.map(({ use }) => use);
    dispatch(finalUsesQueued({ serverUrl: selectServerUrl(state), token: session.token, uses }));
    dispatch(writesRemoved(queuedUses.map(({ writeId }) => writeId)));
  };
}

function ignoreUnauthorized(error: unknown): void {
  if (toRequestError(error).code !== 'unauthorized') {
    throw error;
  }
}

function sendBatch(batch: FinalUseBatch): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const config = { baseURL: batch.serverUrl, headers: createAuthorizationHeader(batch.token) };
    const body: FinalUses = { uses: batch.uses };
    // A volunteer who left offline still has a session. Each request gives 401 once it has succeeded.
    await http.post('/auth/logout', undefined, config).catch(ignoreUnauthorized);
    await http.post('/usage-logs/final', body, config).catch(ignoreUnauthorized);
    dispatch(finalUsesSent(batch));
  };
}

/** Sends the device's batches, whichever owner is open, until the result is called. */
export function startFinalUseSender({ store, services, startListening }: Operator): Unsubscribe {
  function sendBatches(): void {
    for (const batch of store.getState().finalUses) {
      // A failed batch stays for the next attempt.
      store.dispatch(sendBatch(batch)).catch(() => {});
    }
  }

  const retryInterval = setInterval(sendBatches, RETRY_INTERVAL_MS);
  const subscriptions = [
    () => clearInterval(retryInterval),
    startListening({ actionCreator: finalUsesQueued, effect: sendBatches }),
    services.platform.connectivity.onChange(sendBatches),
    services.platform.appLifecycle.onChange(sendBatches),
  ];
  sendBatches();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
