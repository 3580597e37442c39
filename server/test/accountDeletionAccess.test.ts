import { describe, expect, test } from 'vitest';
import { accountDeletionJob } from '../src/accountDeletion/job.js';
import {
  createPairedTeam,
  issuePairingCode,
  redeemPairingCode,
  signInUser,
} from './support/clients.js';
import {
  createMember,
  previewInvitation,
  sendInvitation,
} from './support/members.js';
import { createApiClient, services } from './support/testServer.js';

describe.each([
  ['before the job', async () => {}],
  ['after the job', () => accountDeletionJob.run(services)],
])('%s', (_name, runJob) => {
  async function deleteAccount(client) {
    await client.api.delete('/account').expect(204);
    await runJob();
  }

  test("the account's other session is told access_revoked", async () => {
    const { owner } = await createPairedTeam();
    const { token } = await signInUser(owner.profile.email);
    await deleteAccount(owner);

    const { body } = await createApiClient(token).get('/sync');

    expect(body.error.code).toBe('access_revoked');
  });

  test('a paired device of an owned team is told access_revoked', async () => {
    const { owner, device } = await createPairedTeam();
    await deleteAccount(owner);

    const { body } = await device.api.get('/sync');

    expect(body.error.code).toBe('access_revoked');
  });

  test('a member of an owned team is told that the team is revoked', async () => {
    const { owner } = await createPairedTeam();
    const member = await createMember(owner, 'coach');
    const { cursor } = await member.readPage();
    await deleteAccount(owner);

    const page = await member.readPage({ since: cursor });

    expect(page.revoked_team_ids).toEqual([owner.teamId]);
  });

  test("a member's pairing code for an owned team is invalid", async () => {
    const { owner, consumer } = await createPairedTeam();
    const code = await issuePairingCode(
      await createMember(owner, 'coach'),
      consumer,
    );
    await deleteAccount(owner);

    expect((await redeemPairingCode(code)).body.error.code).toBe(
      'code_invalid',
    );
  });

  test("a member's invitation to an owned team is invalid", async () => {
    const { owner } = await createPairedTeam();
    const { token } = await sendInvitation(await createMember(owner, 'coach'));
    await deleteAccount(owner);

    expect((await previewInvitation(token)).body.error.code).toBe(
      'invitation_invalid',
    );
  });

  test('a team that was transferred first keeps its paired device', async () => {
    const { owner, device } = await createPairedTeam();
    const member = await createMember(owner, 'coach');
    await owner.api
      .put(`/teams/${owner.teamId}/owner`)
      .send({ profile_id: member.profile.id })
      .expect(204);
    await deleteAccount(owner);

    expect(await device.readLiveRows('list_items')).toHaveLength(1);
  });
});

test('the address gets a new account before the job runs', async () => {
  const { owner } = await createPairedTeam();
  await owner.api.delete('/account').expect(204);

  const { profile } = await signInUser(owner.profile.email);

  expect(profile.id).not.toBe(owner.profile.id);
});

test('the job keeps a new account with the same address', async () => {
  const { owner } = await createPairedTeam();
  await owner.api.delete('/account').expect(204);
  const { token } = await signInUser(owner.profile.email);

  await accountDeletionJob.run(services);

  expect(
    (await createApiClient(token).get('/sync').expect(200)).body.tables,
  ).toEqual({});
});

test('a paired device cannot delete an account', async () => {
  const { device } = await createPairedTeam();

  expect((await device.api.delete('/account')).body.error.code).toBe(
    'forbidden',
  );
});
