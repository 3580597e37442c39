import type { Caller, DeviceCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import type { OutboxWrite } from '../outbox/outboxWrite.js';
import type { Services } from '../services.js';
import { selectDeviceTasks } from '../sync/deviceQueries.js';
import { listTeamIds } from '../teams/queries.js';
import { findMedia, type MediaRow, reserveMedia } from './queries.js';
import { listTaskReferences, type MediaReference } from './references.js';

export function getUploaderId(caller: Caller): string {
  return caller.kind === 'account' ? caller.profileId : caller.consumerId;
}

export async function listCallerTeamIds(
  database: Database,
  caller: Caller,
): Promise<string[]> {
  return caller.kind === 'account'
    ? listTeamIds(database, caller.profileId)
    : [caller.teamId];
}

/** A paired device sees its own uploads and the files of the tasks that it syncs. */
async function filterVisibleToDevice(
  database: Database,
  device: DeviceCaller,
  rows: MediaRow[],
  now: Date,
): Promise<MediaRow[]> {
  const tasks = await selectDeviceTasks(database, device, now);
  const taskRefs = tasks.flatMap(listTaskReferences).map(({ ref }) => ref);
  return rows.filter(
    row =>
      row.uploader_id === getUploaderId(device) || taskRefs.includes(row.ref),
  );
}

async function isMediaVisible(
  { pool, clock }: Services,
  caller: Caller,
  row: MediaRow & { is_referenced: boolean },
): Promise<boolean> {
  if (caller.kind === 'account') {
    return row.is_referenced || row.uploader_id === caller.profileId;
  }
  const visibleRows = await filterVisibleToDevice(
    pool,
    caller,
    [row],
    clock.getTime(),
  );
  return visibleRows.length > 0;
}

/** A file that the caller may not see gets the same error as one that does not exist. */
export async function getVisibleMedia(
  services: Services,
  caller: Caller,
  ref: string,
): Promise<MediaRow> {
  const teamIds = await listCallerTeamIds(services.pool, caller);
  const row = await findMedia(services.pool, teamIds, ref);
  if (!row || !(await isMediaVisible(services, caller, row))) {
    throw new ApiError('not_found', `media ${ref} does not exist`);
  }
  return row;
}

/** Call before writing a row that refers to uploaded files. */
export async function assertMediaUsable(
  { database, caller, teamId, now }: OutboxWrite,
  references: MediaReference[],
): Promise<void> {
  if (references.length === 0) {
    return;
  }
  const refs = references.map(({ ref }) => ref);
  const teamRows = await reserveMedia(database, [teamId], refs);
  const usableRows =
    caller.kind === 'account'
      ? teamRows
      : await filterVisibleToDevice(database, caller, teamRows, now);
  for (const { ref, kind } of references) {
    const row = usableRows.find(usableRow => usableRow.ref === ref);
    if (!row) {
      throw new ApiError('media_missing', `media ${ref} does not exist`);
    }
    if (kind && row.kind !== kind) {
      throw new ApiError(
        'media_invalid',
        `media ${ref} has kind ${row.kind}, expected ${kind}`,
      );
    }
  }
}
