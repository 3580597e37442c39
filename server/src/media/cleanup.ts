import { rm } from 'node:fs/promises';
import { runTransactionOnce } from '../database/transaction.js';
import type { Job } from '../jobs/scheduler.js';
import type { Services } from '../services.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import { getMediaPath } from './paths.js';
import { deleteExpiredMedia, markUnreferencedMedia } from './queries.js';

// A phone that was offline for longer learns of it from POST /media/reservations, and uploads again.
const GRACE_PERIOD_MS = 30 * DAY_MS;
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

export const unreferencedMediaJob: Job = {
  name: 'mark unreferenced media',
  intervalMs: 60 * MINUTE_MS,
  run: ({ pool, clock }) => markUnreferencedMedia(pool, clock.getTime()),
};

/** Deletes the files of deleted teams, of interrupted uploads, and those past the grace period. */
export const expiredFilesJob: Job = {
  name: 'delete expired files',
  intervalMs: 5 * MINUTE_MS,
  async run(services) {
    let deletedCount;
    do {
      deletedCount = await deleteExpiredBatch(services);
    } while (deletedCount > 0);
  },
};
