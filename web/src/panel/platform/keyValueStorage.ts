import type { KeyValueStorage } from '@versicle/core/platform';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** Uses IndexedDB, because a large library exceeds the 5 MB quota of localStorage. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('versicle', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}
