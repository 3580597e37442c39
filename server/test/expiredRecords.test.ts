import { expect, test } from 'vitest';
import { expiredRecordsJob } from '../src/jobs/expiredRecords.js';
import { requestSignInLink } from './support/clients.js';
import { clock, services } from './support/testServer.js';

test('a sign-in link is deleted a day after it expires', async () => {
  await requestSignInLink('old@example.com');
  clock.advanceMinutes(24 * 60);
  await requestSignInLink('recent@example.com');
  clock.advanceMinutes(60);

  await expiredRecordsJob.run(services);

  const { rows } = await services.pool.query('SELECT email FROM sign_in_links');
  expect(rows).toEqual([{ email: 'recent@example.com' }]);
});
