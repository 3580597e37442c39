import type { StorageAdapter } from '../../platform/adapters';
import { createArrayEquality } from '../../redux/equality';
import {
  type Bucket,
  groupIntoBuckets,
  parseBucket,
  serializeBucket,
} from './buckets';
import type { Collections } from './storageFormat';

// Only setMany is atomic, so a bucket is first written empty and then removed.
const EMPTY_BUCKET = JSON.stringify({ ids: [], records: [] } satisfies Bucket);

const areArraysEqual = createArrayEquality(Object.is);

function areBucketsEqual(first: Bucket, second: Bucket | undefined): boolean {
  return (
    second !== undefined &&
    areArraysEqual(first.ids, second.ids) &&
    areArraysEqual(first.records, second.records)
  );
}

/** Remembers what it has read or written, so that a write stores only the difference. */
export class RecordStore {
  private collections: Collections = {};
  private bucketsByCollection: Record<string, Map<string, Bucket>> = {};

  constructor(private readonly storage: StorageAdapter) {}

  async readCollections(): Promise<Collections> {
    const values = await this.storage.getAll();
    this.collections = {};
    this.bucketsByCollection = {};
    for (const [key, value] of Object.entries(values)) {
      const name = key.slice(0, key.indexOf('/'));
      const bucket = parseBucket(value);
      const buckets = (this.bucketsByCollection[name] ??= new Map());
      buckets.set(key.slice(`${name}/`.length), bucket);
      const records = (this.collections[name] ??= {});
      bucket.ids.forEach((id, index) => {
        records[id] = bucket.records[index];
      });
    }
    return this.collections;
  }

  /** Writes, atomically, each bucket in which a record was added, replaced or deleted. */
  async writeCollections(collections: Collections): Promise<void> {
    const bucketsByCollection = { ...this.bucketsByCollection };
    const changedValues: Record<string, string> = {};
    const emptyKeys: string[] = [];
    for (const [name, records = {}] of Object.entries(collections)) {
      if (records === this.collections[name]) {
        continue;
      }
      const storedBuckets = bucketsByCollection[name];
      const buckets = groupIntoBuckets(name, records);
      for (const [bucketName, bucket] of buckets) {
        if (!areBucketsEqual(bucket, storedBuckets?.get(bucketName))) {
          changedValues[`${name}/${bucketName}`] = serializeBucket(
            name,
            bucket,
          );
        }
      }
      for (const bucketName of storedBuckets?.keys() ?? []) {
        if (!buckets.has(bucketName)) {
          changedValues[`${name}/${bucketName}`] = EMPTY_BUCKET;
          emptyKeys.push(`${name}/${bucketName}`);
        }
      }
      bucketsByCollection[name] = buckets;
    }

    if (Object.keys(changedValues).length > 0) {
      await this.storage.setMany(changedValues);
    }
    this.collections = collections;
    this.bucketsByCollection = bucketsByCollection;
    if (emptyKeys.length > 0) {
      await this.storage.removeMany(emptyKeys);
    }
  }
}
