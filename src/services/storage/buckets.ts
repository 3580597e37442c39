import {
  type Columns,
  convertToColumns,
  convertToRows,
} from '../../domain/columns';
import { EMPTY_TABLES } from '../../domain/localCopy';

export type Records = Record<string, unknown>;

/** The records that are stored as one JSON value, under the key `<collection>/<bucket name>`. */
export interface Bucket {
  ids: string[];
  records: unknown[];
}

// Android cannot read a value of more than 2 MB.
const MAX_BUCKET_RECORDS = 250;

function isTable(collectionName: string): boolean {
  return collectionName in EMPTY_TABLES;
}

/**
 * A key costs more to read or write than a row. A person's rows therefore share a bucket, and so do
 * the other rows and the Outbox entries whose ids begin alike. Any other record has its own.
 */
function getBucketName(
  collectionName: string,
  id: string,
  record: unknown,
): string {
  if (isTable(collectionName)) {
    return (record as { consumer_id?: string }).consumer_id ?? id.slice(0, 2);
  }
  return collectionName === 'outbox' ? id.slice(0, 2) : id;
}

export function groupIntoBuckets(
  collectionName: string,
  records: Records,
): Map<string, Bucket> {
  const bucketsByName = new Map<string, Bucket>();
  for (const id of Object.keys(records)) {
    const record = records[id];
    let name = getBucketName(collectionName, id, record);
    // A full bucket overflows into another.
    while (bucketsByName.get(name)?.ids.length === MAX_BUCKET_RECORDS) {
      name += '+';
    }
    const bucket = bucketsByName.get(name);
    if (bucket) {
      bucket.ids.push(id);
      bucket.records.push(record);
    } else {
      bucketsByName.set(name, { ids: [id], records: [record] });
    }
  }
  return bucketsByName;
}

/** A person's rows are stored as columns, which name each field once. */
export function serializeBucket(
  collectionName: string,
  bucket: Bucket,
): string {
  return JSON.stringify(
    isTable(collectionName)
      ? { columns: convertToColumns(bucket.records as Records[]) }
      : bucket,
  );
}

export function parseBucket(value: string): Bucket {
  const bucket: Bucket | { columns: Columns } = JSON.parse(value);
  return 'columns' in bucket
    ? {
        ids: bucket.columns.id as string[],
        records: convertToRows(bucket.columns),
      }
    : bucket;
}
