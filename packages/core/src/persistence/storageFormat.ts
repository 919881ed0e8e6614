import type { KeyValueStorage } from '../platform';
import type { StoredTables, Table } from './ownerData';

/** Part of every key, so that a release never parses values of an incompatible format. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = `versicle/v${FORMAT_VERSION}/`;
/** Small enough to parse within a frame or two on a slow phone. */
const READ_BATCH_SIZE = 250;

export const DEVICE_KEY = `${KEY_PREFIX}device`;
/** Marks a deleted entry, so that one atomic `setMany` call can both write and delete. */
export const TOMBSTONE = 'null';

function getOwnerPrefix(ownerId: string): string {
  return `${KEY_PREFIX}owners/${ownerId}/`;
}

function indexTable(table: Table = {}): Record<string, unknown> {
  return Array.isArray(table) ? Object.fromEntries(table.map(entry => [entry.id, entry])) : table;
}

/** Returns the values that differ by reference, by storage key. A deleted value is null. */
export function diffTables(
  ownerId: string,
  previousTables: Record<string, Table>,
  nextTables: Record<string, Table>,
): Map<string, unknown> {
  const changes = new Map<string, unknown>();
  for (const [tableName, table] of Object.entries(nextTables)) {
    if (table === previousTables[tableName]) {
      continue;
    }
    const prefix = `${getOwnerPrefix(ownerId)}${tableName}/`;
    const previousEntries = indexTable(previousTables[tableName]);
    const nextEntries = indexTable(table);
    for (const key of Object.keys(nextEntries)) {
      if (nextEntries[key] !== previousEntries[key]) {
        changes.set(prefix + key, nextEntries[key] ?? null);
      }
    }
    for (const key of Object.keys(previousEntries)) {
      if (!(key in nextEntries)) {
        changes.set(prefix + key, null);
      }
    }
  }
  return changes;
}

export async function listOwnerKeys(storage: KeyValueStorage, ownerId: string): Promise<string[]> {
  const prefix = getOwnerPrefix(ownerId);
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Reads in batches: each storage call returns the JavaScript thread to the event loop. */
export async function readTables(storage: KeyValueStorage, ownerId: string): Promise<StoredTables> {
  const prefixLength = getOwnerPrefix(ownerId).length;
  const keys = await listOwnerKeys(storage, ownerId);
  const tables: StoredTables = {};
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    const values = await storage.getMany(keys.slice(startIndex, startIndex + READ_BATCH_SIZE));
    for (const [key, value] of Object.entries(values)) {
      if (value !== null && value !== TOMBSTONE) {
        const separatorIndex = key.indexOf('/', prefixLength);
        const table = (tables[key.slice(prefixLength, separatorIndex)] ??= {});
        table[key.slice(separatorIndex + 1)] = JSON.parse(value);
      }
    }
  }
  return tables;
}
