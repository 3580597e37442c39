import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { deleteAccount } from '../support/accountDeletion.js';
import { createPairedTeam, createTeamOwner } from '../support/clients.js';
import { sendPhoto } from '../support/media.js';
import { requestInvitation } from '../support/members.js';
import { subscribeToConsumer } from '../support/missedItems.js';
import { createAppClient } from '../support/testServer.js';
import { holdLock, waitForBlockedQueries } from './locks.js';
import { createTrigger } from './triggers.js';

/** Returns the error code of a request that waits for `table` while `deletion` commits. */
async function sendDuringDeletion(request, table, deletion) {
  const endTransaction = await holdLock(`LOCK ${table}`);
  const errorCode = request.then(response => response.body.error?.code);
  await waitForBlockedQueries(1);
  await endTransaction(`${deletion}; COMMIT`);
  return errorCode;
}

test.each([
  ['an upload', 'rate_limits', ({ owner }) => sendPhoto(owner)],
  ['an invitation', 'rate_limits', ({ owner }) => requestInvitation(owner)],
  [
    'a pairing code request',
    'rate_limits',
    ({ owner, consumer }) =>
      owner.api.post('/pairing').send({ consumer_id: consumer.id }),
  ],
  [
    'a subscription',
    'missed_item_subscriptions',
    ({ owner, consumer }) => subscribeToConsumer(owner, consumer),
  ],
  [
    'a History export',
    'completions',
    ({ owner }) =>
      owner.api.get('/history/csv').query({ team_id: owner.teamId }),
  ],
])(
  '%s whose team is deleted after the access check gets not_found',
  async (_name, table, buildRequest) => {
    const team = await createPairedTeam();

    const errorCode = await sendDuringDeletion(
      buildRequest(team),
      table,
      `DELETE FROM teams WHERE id = '${team.owner.teamId}'`,
    );

    expect(errorCode).toBe('not_found');
  },
);

test('a request whose account is deleted after authentication gets access_revoked', async () => {
  const owner = await createTeamOwner();
  await createTrigger('INSERT', 'teams', 'PERFORM pg_advisory_xact_lock(1)');
  const releaseLock = await holdLock('SELECT pg_advisory_xact_lock(1)');
  const body = owner.api
    .post('/teams')
    .send({ id: randomUUID(), name: 'Other', kind: 'work' })
    .then(response => response.body);
  await waitForBlockedQueries(1);

  await deleteAccount(owner);
  await releaseLock();

  expect((await body).error.code).toBe('access_revoked');
});

describe('without a deletion', () => {
  /** Renames the owner through an app that records its error logs. */
  async function renameAccount(owner) {
    const logLines = [];
    const logger = pino(
      { level: 'error' },
      { write: line => logLines.push(line) },
    );
    const { status } = await createAppClient({}, { logger })
      .patch('/account')
      .auth(owner.token, { type: 'bearer' })
      .send({ display_name: 'Rosa' });
    return { status, log: logLines.join('') };
  }

  test.each([
    ['an empty result', 'profiles', 'RETURN NULL', 'UPDATE returned 0 rows'],
    [
      'a foreign-key violation',
      'memberships',
      'NEW.profile_id = gen_random_uuid()',
      'memberships_profile_id_fkey',
    ],
  ])('%s is a logged 500', async (_name, table, statement, expectedLog) => {
    const owner = await createTeamOwner();
    await createTrigger('UPDATE', table, statement);

    expect(await renameAccount(owner)).toEqual({
      status: 500,
      log: expect.stringContaining(expectedLog),
    });
  });
});
