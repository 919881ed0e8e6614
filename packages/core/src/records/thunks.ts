import type { AppThunk } from '../store/types';
import { writesQueued } from '../sync/outboxSlice';
import type { Collection, RecordTypes } from './collections';
import { createId } from './createId';
import { createPutWrite, type QueuedRequest, type WriteOptions } from './writes';

/** Creates or replaces records. They show at once and reach the server through the outbox. */
export function saveRecords<Name extends Collection>(
  collection: Name,
  records: RecordTypes[Name][],
  options?: WriteOptions,
): AppThunk {
  return dispatch => {
    dispatch(writesQueued(records.map(record => createPutWrite(collection, record, options))));
  };
}

/** A song's `version` must be the version that the edit started from, or 0 for a new song. */
export function saveRecord<Name extends Collection>(
  collection: Name,
  record: RecordTypes[Name],
  options?: WriteOptions,
): AppThunk {
  return saveRecords(collection, [record], options);
}

/** Deletes a record with the setlist items, playlist items and styles that depend on it. */
export function deleteRecord(
  collection: Collection,
  recordId: string,
  options?: WriteOptions,
): AppThunk {
  return dispatch => {
    dispatch(writesQueued([{ ...options, id: createId(), type: 'delete', collection, recordId }]));
  };
}

/** Queues a write that is not a record. Its response is discarded. */
export function enqueueRequest(request: QueuedRequest): AppThunk {
  return dispatch => {
    dispatch(writesQueued([{ ...request, id: createId(), type: 'request' }]));
  };
}
