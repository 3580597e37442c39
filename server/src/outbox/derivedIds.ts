import {
  parse as parseUuid,
  v5 as uuidV5,
  version as getUuidVersion,
} from 'uuid';
import { ApiError } from '../http/errors.js';

// Part of the sync protocol: the app derives ids with the same namespace.
const ID_NAMESPACE = parseUuid('6f1d3c52-8a47-4e0b-9c35-2b7e5d9a4f18');

export function deriveId(...parts: string[]): string {
  return uuidV5(Buffer.from(parts.join(':')), ID_NAMESPACE);
}

/** Ids are unique across teams, so a row with a derived id could block another team's row. */
export function assertRandomId(rowId: string): void {
  if (getUuidVersion(rowId) !== 4) {
    throw new ApiError('forbidden', `row_id ${rowId} must be a version 4 UUID`);
  }
}

export function assertDerivedId(rowId: string, parts: string[]): void {
  if (rowId !== deriveId(...parts)) {
    throw new ApiError(
      'invalid_request',
      `row_id ${rowId} is not derived from ${parts.join(':')}`,
    );
  }
}
