import { createAction } from '@reduxjs/toolkit';
import type { ChangePage, SongWriteResult } from '../api';
import type { RecordsState } from '../records/collections';
import type { RecordWrite, Write } from '../records/writes';

export interface Acknowledgement {
  write: Write;
  /** What the server stored for `write`, as writes to apply to the confirmed records. */
  storedWrites: RecordWrite[];
  songResult?: SongWriteResult;
}

/** Every record of a server whose `syncEpoch` changed. */
export interface Snapshot extends Pick<ChangePage, 'syncEpoch' | 'cursor'> {
  records: RecordsState;
  /** Uploads of the records that this device has and the server lacks. */
  recoveryWrites: Write[];
}

export const changesPulled = createAction<ChangePage>('sync/changesPulled');
export const snapshotPulled = createAction<Snapshot>('sync/snapshotPulled');
export const writesAcknowledged = createAction<Acknowledgement[]>('sync/writesAcknowledged');
