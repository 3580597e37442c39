import { createStore, delMany, entries, setMany } from 'idb-keyval';
import type { StorageAdapter } from '../../../../src/platform/adapters';

export function createStorageAdapter(phoneName: string): StorageAdapter {
  const database = createStore(`steplark-${phoneName}`, 'entries');
  return {
    getAll: async () => Object.fromEntries(await entries(database)),
    setMany: values => setMany(Object.entries(values), database),
    removeMany: keys => delMany(keys, database),
  };
}
