import type { StorageAdapter } from '../../platform/adapters';
import { type Collections, getBucketPrefixLength } from './storageFormat';

type Records = Record<string, unknown>;

interface Bucket {
  ids: string[];
  records: unknown[];
}

function serializeBucket(ids: string[], records: Records): string {
  const bucket: Bucket = { ids, records: ids.map(id => records[id]) };
  return JSON.stringify(bucket);
}

// Only setMany is atomic, so a bucket is first written empty and then removed.
const EMPTY_BUCKET = serializeBucket([], {});

export async function readCollections(
  storage: StorageAdapter,
): Promise<Collections> {
  const values = await storage.getMany(await storage.getAllKeys());
  const collections: Collections = {};
  for (const [key, value] of Object.entries(values)) {
    const records = (collections[key.slice(0, key.indexOf('/'))] ??= {});
    const bucket: Bucket = JSON.parse(value ?? EMPTY_BUCKET);
    bucket.ids.forEach((id, index) => {
      records[id] = bucket.records[index];
    });
  }
  return collections;
}

/** Returns, by prefix, the current ids of each bucket that has an added, replaced or deleted record. */
function listChangedBuckets(
  storedRecords: Records,
  records: Records,
  prefixLength: number,
): [prefix: string, ids: string[]][] {
  const idsByPrefix: Record<string, string[]> = {};
  const changedPrefixes = new Set<string>();
  for (const id of Object.keys(records)) {
    const prefix = id.slice(0, prefixLength);
    (idsByPrefix[prefix] ??= []).push(id);
    if (records[id] !== storedRecords[id]) {
      changedPrefixes.add(prefix);
    }
  }
  for (const id of Object.keys(storedRecords)) {
    if (!(id in records)) {
      changedPrefixes.add(id.slice(0, prefixLength));
    }
  }
  return [...changedPrefixes].map(prefix => [
    prefix,
    idsByPrefix[prefix] ?? [],
  ]);
}

/** Writes, atomically, the records whose identity differs between `stored` and `current`. */
export async function writeChangedRecords(
  storage: StorageAdapter,
  stored: Collections,
  current: Collections,
): Promise<void> {
  const changedValues: Record<string, string> = {};
  for (const [name, records = {}] of Object.entries(current)) {
    if (records === stored[name]) {
      continue;
    }
    const buckets = listChangedBuckets(
      stored[name] ?? {},
      records,
      getBucketPrefixLength(name),
    );
    for (const [prefix, ids] of buckets) {
      changedValues[`${name}/${prefix}`] = serializeBucket(ids, records);
    }
  }

  const changedKeys = Object.keys(changedValues);
  if (changedKeys.length > 0) {
    await storage.setMany(changedValues);
  }
  const emptyKeys = changedKeys.filter(
    key => changedValues[key] === EMPTY_BUCKET,
  );
  if (emptyKeys.length > 0) {
    await storage.removeMany(emptyKeys);
  }
}
