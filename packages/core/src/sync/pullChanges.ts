import type { ChangePage } from '../api';
import { createEmptyRecords } from '../records/collections';
import { applyChangePage } from '../records/recordsReducer';
import { changesPulled, snapshotPulled } from './actions';
import { createRecoveryWrites } from './recoveryWrites';
import type { SyncContext } from './syncContext';

async function fetchPage({ http, signal }: SyncContext, cursor: number): Promise<ChangePage> {
  const response = await http.get<ChangePage>('/changes', { params: { cursor }, signal });
  return response.data;
}

/** Replaces the confirmed records in one action, so that an interruption loses none of them. */
async function pullSnapshot(context: SyncContext): Promise<void> {
  const deletedIds = new Set<string>();
  let records = createEmptyRecords();
  let page: ChangePage | undefined;
  do {
    page = await fetchPage(context, page?.cursor ?? 0);
    records = applyChangePage(records, page);
    page.deletions.forEach(deletion => deletedIds.add(deletion.id));
  } while (page.hasMore);
  const recoveryWrites = createRecoveryWrites(context.getState().records, records, deletedIds);
  context.dispatch(
    snapshotPulled({ records, recoveryWrites, cursor: page.cursor, syncEpoch: page.syncEpoch }),
  );
}

/**
 * Returns the page after this device's cursor. If the server has been restored from a backup, it
 * pulls a snapshot instead and returns null.
 */
export async function fetchNextPage(context: SyncContext): Promise<ChangePage | null> {
  const { cursor, syncEpoch } = context.getState().feed;
  const page = await fetchPage(context, cursor);
  if (syncEpoch !== null && page.syncEpoch !== syncEpoch) {
    await pullSnapshot(context);
    return null;
  }
  return page;
}

/** Applies one page of the change feed. Returns whether more pages follow. */
export async function pullChanges(context: SyncContext): Promise<boolean> {
  const page = await fetchNextPage(context);
  if (page !== null) {
    context.dispatch(changesPulled(page));
  }
  return page?.hasMore ?? false;
}
