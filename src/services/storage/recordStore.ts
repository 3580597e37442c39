import type { StorageAdapter } from '../../platform/adapters';
import type { Collections } from './storageFormat';

// Only setMany is atomic, so a deletion is first written as this value and then removed.
const DELETED_VALUE = '';

export async function readCollections(
  storage: StorageAdapter,
): Promise<Collections> {
  const values = await storage.getMany(await storage.getAllKeys());
  const collections: Collections = {};
  for (const [key, value] of Object.entries(values)) {
    if (value !== null && value !== DELETED_VALUE) {
      const separatorIndex = key.indexOf('/');
      const records = (collections[key.slice(0, separatorIndex)] ??= {});
      records[key.slice(separatorIndex + 1)] = JSON.parse(value);
    }
  }
  return collections;
}

/** Writes, atomically, the records whose identity differs between `stored` and `current`. */
export async function writeChangedRecords(
  storage: StorageAdapter,
  stored: Collections,
  current: Collections,
): Promise<void> {
  const changedValues: Record<string, string> = {};
  const deletedKeys: string[] = [];
  for (const [name, records = {}] of Object.entries(current)) {
    const storedRecords = stored[name] ?? {};
    if (records === storedRecords) {
      continue;
    }
    for (const id of Object.keys(records)) {
      if (records[id] !== storedRecords[id]) {
        changedValues[`${name}/${id}`] = JSON.stringify(records[id]);
      }
    }
    for (const id of Object.keys(storedRecords)) {
      if (!(id in records)) {
        changedValues[`${name}/${id}`] = DELETED_VALUE;
        deletedKeys.push(`${name}/${id}`);
      }
    }
  }

  if (Object.keys(changedValues).length > 0) {
    await storage.setMany(changedValues);
  }
  if (deletedKeys.length > 0) {
    await storage.removeMany(deletedKeys);
  }
}
