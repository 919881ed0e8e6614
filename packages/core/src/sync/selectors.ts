import type { RootState } from '../store/types';
import type { FailedWrite, QueuedWrite } from './outboxSlice';

export function selectPendingWrites(state: RootState): QueuedWrite[] {
  return state.outbox.writes;
}

/** Writes that the server refused. They keep their content until the user retries or discards. */
export function selectFailedWrites(state: RootState): FailedWrite[] {
  return state.outbox.failedWrites;
}
