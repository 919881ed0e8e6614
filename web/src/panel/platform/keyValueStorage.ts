import type { KeyValueStorage } from '@versicle/core/platform';
import { createStore, delMany, keys, promisifyRequest, setMany } from 'idb-keyval';

/** Reads the whole key range in two requests, because start-up asks for runs of adjacent keys. */
async function readValues(
  objectStore: IDBObjectStore,
  requestedKeys: string[],
): Promise<Record<string, string | null>> {
  if (requestedKeys.length === 0) {
    return {};
  }
  const sortedKeys = [...requestedKeys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
  const [storedKeys, storedValues] = await Promise.all([
    promisifyRequest(objectStore.getAllKeys(range)),
    promisifyRequest<string[]>(objectStore.getAll(range)),
  ]);
  const valuesByKey = new Map(storedKeys.map((key, index) => [key, storedValues[index]]));
  return Object.fromEntries(requestedKeys.map(key => [key, valuesByKey.get(key) ?? null]));
}

/** Uses IndexedDB, because a large library exceeds the 5 MB quota of localStorage. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('versicle', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getMany: requestedKeys =>
      store('readonly', objectStore => readValues(objectStore, requestedKeys)),
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}
