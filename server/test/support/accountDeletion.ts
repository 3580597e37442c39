import { accountDeletionJob } from '../../src/accountDeletion/job.js';
import { expiredFilesJob } from '../../src/media/cleanup.js';
import { services } from './testServer.js';

export async function runDeletionJobs() {
  await accountDeletionJob.run(services);
  await expiredFilesJob.run(services);
}

/** Requests the deletion and runs the jobs that complete it. */
export async function deleteAccount(client) {
  await client.api.delete('/account').expect(204);
  await runDeletionJobs();
}
