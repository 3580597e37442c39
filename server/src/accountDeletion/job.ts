import { runTransaction } from '../database/transaction.js';
import type { Job } from '../jobs/scheduler.js';
import { deleteExpiredFiles } from '../media/cleanup.js';
import { releaseUploaderMedia } from '../media/queries.js';
import type { Services } from '../services.js';
import { MINUTE_MS } from '../time.js';
import {
  claimProfile,
  deleteProfileAndTeams,
  listMarkedProfileIds,
} from './queries.js';
import { revokeAccountAccess } from './revocation.js';

function deleteAccountRows(
  { pool, clock }: Services,
  profileId: string,
): Promise<void> {
  return runTransaction(pool, async database => {
    if (await claimProfile(database, profileId)) {
      // A request concurrent with DELETE /account can have created or joined a team.
      await revokeAccountAccess(database, profileId, clock.getTime());
      await deleteProfileAndTeams(database, profileId);
      await releaseUploaderMedia(database, profileId);
    }
  });
}

/** A marked profile and a media row without a team stay until their step commits, so a run resumes after a crash. */
export const accountDeletionJob: Job = {
  name: 'delete accounts',
  intervalMs: 5 * MINUTE_MS,
  async run(services) {
    for (const profileId of await listMarkedProfileIds(services.pool)) {
      await deleteAccountRows(services, profileId).catch(error =>
        services.logger.error(
          { profileId, stack: error.stack },
          'account deletion failed',
        ),
      );
    }
    // Also deletes the files of deleted teams and interrupted uploads, sooner than the hourly cleanup.
    await deleteExpiredFiles(services);
  },
};
