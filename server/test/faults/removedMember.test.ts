import { expect, test } from 'vitest';
import { createConsumer, createTeamOwner } from '../support/clients.js';
import { sendDeviceStatus } from '../support/devices.js';
import { buildConsumerEntry } from '../support/entries.js';
import { createMember } from '../support/members.js';
import { holdLock, waitForBlockedQueries } from './locks.js';

/** Commits the removal of `member` while the request waits for the team's lock. */
async function removeDuringRequest(member, sendRequest) {
  const releaseLock = await holdLock(
    `WITH team AS (SELECT id FROM teams WHERE id = $1 FOR UPDATE)
     UPDATE memberships SET deleted_at = now() FROM team WHERE team_id = team.id AND profile_id = $2`,
    [member.teamId, member.profile.id],
  );
  const response = sendRequest();
  await waitForBlockedQueries(1);
  await releaseLock('COMMIT');
  return response;
}

test('an entry is refused when its author is removed during the request', async () => {
  const member = await createMember(await createTeamOwner(), 'caregiver');

  const result = await removeDuringRequest(member, () =>
    member.sendEntry(buildConsumerEntry()),
  );

  expect(result.error_code).toBe('forbidden');
});

test('a status adds no phone when its author is removed during the request', async () => {
  const owner = await createTeamOwner();
  const consumer = await createConsumer(owner);
  const member = await createMember(owner, 'caregiver');

  await removeDuringRequest(member, async () =>
    sendDeviceStatus(member, [consumer]),
  );

  expect(await owner.readLiveRows('devices')).toEqual([]);
});
