import type { ChangePage } from '../api';
import { createEmptyRecords } from '../records/collections';
import { applyChangePage } from '../records/recordsReducer';
import { changesPulled, snapshotPulled } from './actions';
import { planRecovery } from './planRecovery';
import type { SyncContext } from './syncContext';

async function fetchPage(
  { http, signal }: SyncContext,
  cursor: number,
  limit: number,
): Promise<ChangePage> {
  const response = await http.get<ChangePage>('/changes', { params: { cursor, limit }, signal });
  return response.data;
}

/** Replaces the confirmed records in one action, so that an interruption loses none of them. */
async function pullSnapshot(context: SyncContext, pageSize: number): Promise<void> {
  const deletedIds = new Set<string>();
  let records = createEmptyRecords();
  let page: ChangePage | undefined;
  do {
    page = await fetchPage(context, page?.cursor ?? 0, pageSize);
    records = applyChangePage(records, page);
    page.deletions.forEach(deletion => deletedIds.add(deletion.id));
  } while (page.hasMore);
  const { cursor, syncEpoch, user } = page;
  const recovery = planRecovery(context.getState().records, records, deletedIds);
  context.dispatch(snapshotPulled({ ...recovery, records, cursor, syncEpoch, user }));
}

/**
 * Applies one page of the change feed, or a snapshot if the server has been restored from a backup.
 * Returns whether more pages follow.
 */
export async function pullChanges(context: SyncContext, pageSize: number): Promise<boolean> {
  const { feed, outbox } = context.getState();
  const isProvisional = outbox.writes.length > 0;
  const cursor = isProvisional ? feed.provisionalCursor : feed.cursor;
  const page = await fetchPage(context, cursor, pageSize);
  if (feed.syncEpoch !== null && page.syncEpoch !== feed.syncEpoch) {
    await pullSnapshot(context, pageSize);
    return false;
  }
  context.dispatch(changesPulled({ ...page, isProvisional }));
  return page.hasMore;
}
