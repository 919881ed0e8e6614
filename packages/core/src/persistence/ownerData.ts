import { socketDisconnected } from '../live/liveSlice';
import { navigationSlice } from '../live/navigationSlice';
import { collections, type RecordsState } from '../records/collections';
import { roomSelectionSlice } from '../rooms/roomSelectionSlice';
import type { OwnerData } from '../store/lifecycleActions';
import { feedSlice } from '../sync/feedSlice';
import type { FailedWrite, QueuedWrite } from '../sync/outboxSlice';

/** Values that are each stored under their own key: by property name, or by `id` in an array. */
export type Table = Record<string, unknown> | { id: string }[];
export type StoredTables = Record<string, Record<string, unknown>>;

const LOCAL_TABLE_PREFIX = 'local.';

export function splitIntoTables(data: OwnerData): Record<string, Table> {
  const { records, outbox, feed, roomSelection, liveNavigation, localTables } = data;
  return {
    ...records,
    ...Object.fromEntries(
      Object.entries(localTables).map(([name, table]) => [LOCAL_TABLE_PREFIX + name, table]),
    ),
    outbox: outbox.writes,
    failedWrites: outbox.failedWrites,
    slices: { feed, roomSelection, liveNavigation },
  };
}

function sortWrites<Entry extends QueuedWrite>(table: Record<string, unknown> = {}): Entry[] {
  // Storage holds only what this module wrote, so its values are not validated again.
  return (Object.values(table) as Entry[]).sort(
    (first, second) => first.sequence - second.sequence,
  );
}

/** The inverse of `splitIntoTables`. A missing table gets its initial value. */
export function joinTables(tables: StoredTables): OwnerData {
  const slices: Partial<OwnerData> = tables.slices ?? {};
  return {
    records: Object.fromEntries(
      collections.map(name => [name, tables[name] ?? {}]),
    ) as RecordsState,
    outbox: {
      writes: sortWrites(tables.outbox),
      failedWrites: sortWrites<FailedWrite>(tables.failedWrites),
      ownSongVersions: {},
    },
    feed: slices.feed ?? feedSlice.getInitialState(),
    roomSelection: slices.roomSelection ?? roomSelectionSlice.getInitialState(),
    // Commands that were unacknowledged when the app stopped are offline moves now.
    liveNavigation: navigationSlice.reducer(slices.liveNavigation, socketDisconnected()),
    localTables: Object.fromEntries(
      Object.entries(tables)
        .filter(([name]) => name.startsWith(LOCAL_TABLE_PREFIX))
        .map(([name, table]) => [name.slice(LOCAL_TABLE_PREFIX.length), table]),
    ),
  };
}

export function createEmptyOwnerData(): OwnerData {
  return joinTables({});
}
