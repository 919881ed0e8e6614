import { createAction } from '@reduxjs/toolkit';
import type { ChangePage, SongWriteResult } from '../api';
import type { RecordsState } from '../records/collections';
import type { RecordWrite, Write } from '../records/writes';
import type { Recovery } from './planRecovery';

export interface Acknowledgement {
  write: Write;
  /** What the server stored for `write`, as writes to apply to the confirmed records. */
  storedWrites: RecordWrite[];
  songResult?: SongWriteResult;
}

/** Every record of a server whose `syncEpoch` changed. */
export interface Snapshot extends Recovery, Pick<ChangePage, 'syncEpoch' | 'cursor' | 'user'> {
  records: RecordsState;
}

export interface PulledPage extends ChangePage {
  /**
   * Whether writes were pending. A retried write returns its first result, which can be older than
   * this page, so the same changes are pulled again once the outbox is empty.
   */
  isProvisional: boolean;
}

export const changesPulled = createAction<PulledPage>('sync/changesPulled');
export const snapshotPulled = createAction<Snapshot>('sync/snapshotPulled');
export const writesAcknowledged = createAction<Acknowledgement[]>('sync/writesAcknowledged');
