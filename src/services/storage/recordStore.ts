import type { StorageAdapter } from '../../platform/adapters';
import { type Collections, getBucketPrefixLength } from './storageFormat';

// Only setMany is atomic, so a bucket is first written empty and then removed.
const EMPTY_BUCKET = '[]';

type Records = Record<string, unknown>;
type Bucket = [id: string, record: unknown][];

export async function readCollections(
  storage: StorageAdapter,
): Promise<Collections> {
  const values = await storage.getMany(await storage.getAllKeys());
  const collections: Collections = {};
  for (const [key, value] of Object.entries(values)) {
    const records = (collections[key.slice(0, key.indexOf('/'))] ??= {});
    for (const [id, record] of JSON.parse(value ?? EMPTY_BUCKET) as Bucket) {
      records[id] = record;
    }
  }
  return collections;
}

/** Returns, by id prefix, the content of each bucket that has an added, replaced or deleted record. */
function buildChangedBuckets(
  storedRecords: Records,
  records: Records,
  prefixLength: number,
): Map<string, Bucket> {
  const ids = Object.keys(records);
  const buckets = new Map<string, Bucket>();
  for (const id of ids.concat(Object.keys(storedRecords))) {
    if (records[id] !== storedRecords[id]) {
      buckets.set(id.slice(0, prefixLength), []);
    }
  }
  for (const id of ids) {
    buckets.get(id.slice(0, prefixLength))?.push([id, records[id]]);
  }
  return buckets;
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
    const buckets = buildChangedBuckets(
      stored[name] ?? {},
      records,
      getBucketPrefixLength(name),
    );
    for (const [prefix, bucket] of buckets) {
      changedValues[`${name}/${prefix}`] = JSON.stringify(bucket);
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
