import { accountDeletionJob } from '../../src/accountDeletion/job.js';
import { services } from './testServer.js';

/** Requests the deletion and runs the job that completes it. */
export async function deleteAccount(client) {
  await client.api.delete('/account').expect(204);
  await accountDeletionJob.run(services);
}
