import { runTransaction } from '../database/transaction.js';
import type { Job } from '../jobs/scheduler.js';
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

/** A marked profile stays until its deletion commits, so a run resumes after a crash. expiredFilesJob deletes the files. */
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
  },
};
