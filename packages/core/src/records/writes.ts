import type { Collection, RecordTypes } from './collections';
import { createId } from './createId';

export interface WriteOptions {
  /** The live item that the user agreed to take off the screens with this write. */
  confirmedLiveItemId?: string;
}

interface BaseWrite extends WriteOptions {
  /** Also the idempotency key. */
  id: string;
}

export interface PutWrite<Name extends Collection = Collection> extends BaseWrite {
  type: 'put';
  collection: Name;
  recordId: string;
  record: RecordTypes[Name];
}

export interface DeleteWrite extends BaseWrite {
  type: 'delete';
  collection: Collection;
  recordId: string;
}

export interface QueuedRequest {
  method: 'POST' | 'PUT';
  path: string;
  body?: unknown;
  /** Marks a request that the user did not make, which the pending count leaves out. */
  isAutomatic?: boolean;
}

export interface RequestWrite extends BaseWrite, QueuedRequest {
  type: 'request';
}

export type RecordWrite = PutWrite | DeleteWrite;
export type Write = RecordWrite | RequestWrite;

export function createPutWrite<Name extends Collection>(
  collection: Name,
  record: RecordTypes[Name],
  options: WriteOptions = {},
): PutWrite<Name> {
  return { ...options, id: createId(), type: 'put', collection, recordId: record.id, record };
}

export function isPutWrite<Name extends Collection>(
  write: Write,
  collection: Name,
): write is PutWrite<Name> {
  return write.type === 'put' && write.collection === collection;
}
