import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { runTransactionOnce } from '../database/transaction.js';
import type { Job } from '../jobs/scheduler.js';
import type { Services } from '../services.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import { getIncomingDirectory, getMediaPath } from './paths.js';
import { deleteExpiredMedia, markUnreferencedMedia } from './queries.js';

// A phone that was offline for longer learns of it from POST /media/reservations, and uploads again.
const GRACE_PERIOD_MS = 30 * DAY_MS;
// Longer than the server's inactivity timeout, so no running upload has a file this old.
const ABANDONED_UPLOAD_AGE_MS = 15 * MINUTE_MS;
const BATCH_ROW_COUNT = 100;

/** The rows commit after their files are gone, so the next run resumes after a crash. */
function deleteExpiredBatch({
  pool,
  config,
  clock,
}: Services): Promise<number> {
  const cutoffTime = addMilliseconds(clock.getTime(), -GRACE_PERIOD_MS);
  return runTransactionOnce(pool, async database => {
    const refs = await deleteExpiredMedia(
      database,
      cutoffTime,
      BATCH_ROW_COUNT,
    );
    for (const ref of refs) {
      await rm(getMediaPath(config, ref), { force: true });
    }
    return refs.length;
  });
}

export async function deleteExpiredFiles(services: Services): Promise<void> {
  let deletedCount;
  do {
    deletedCount = await deleteExpiredBatch(services);
  } while (deletedCount > 0);
}

/** Removes the partial uploads of a process that was killed. */
async function deleteStaleUploads({ config, clock }: Services): Promise<void> {
  const directory = getIncomingDirectory(config);
  const cutoffTime = addMilliseconds(clock.getTime(), -ABANDONED_UPLOAD_AGE_MS);
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    const filePath = path.join(directory, name);
    // An upload can finish between readdir and stat.
    const stats = await stat(filePath).catch(() => undefined);
    if (stats && stats.mtime < cutoffTime) {
      await rm(filePath, { force: true });
    }
  }
}

export const mediaCleanupJob: Job = {
  name: 'delete unreferenced media',
  intervalMs: 60 * MINUTE_MS,
  async run(services) {
    await markUnreferencedMedia(services.pool, services.clock.getTime());
    await deleteExpiredFiles(services);
    await deleteStaleUploads(services);
  },
};
