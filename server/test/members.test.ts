import { expect, test } from 'vitest';
import { createConsumer, createTeamOwner } from './support/clients.js';
import { sendDeviceStatus } from './support/devices.js';
import {
  createMember,
  getMemberPath,
  previewInvitation,
  sendInvitation,
} from './support/members.js';

async function createTeamWithMember(role) {
  const owner = await createTeamOwner();
  const consumer = await createConsumer(owner);
  return { owner, consumer, member: await createMember(owner, role) };
}

function changeRole(owner, member, role) {
  return owner.api.patch(getMemberPath(member)).send({ role });
}

function removeMember(owner, member) {
  return owner.api.delete(getMemberPath(member));
}

function transferTeam(owner, member) {
  return owner.api
    .put(`/teams/${owner.teamId}/owner`)
    .send({ profile_id: member.profile.id });
}

const EDITOR_REVOCATIONS = [
  ['is removed', removeMember],
  ['becomes a viewer', (owner, member) => changeRole(owner, member, 'viewer')],
];

test.each([
  ['viewer', 'coach', 'salt:hash'],
  ['coach', 'viewer', null],
])(
  'a %s who becomes a %s receives pin_hash %s',
  async (previousRole, role, pin_hash) => {
    const { owner, member } = await createTeamWithMember(previousRole);
    const { cursor } = await member.readPage();

    await changeRole(owner, member, role).expect(204);

    const { rows } = await member.readPage({ since: cursor });
    expect(rows.consumers).toMatchObject([{ pin_hash }]);
  },
);

test('a coach who rejoins as a viewer between two syncs loses pin_hash', async () => {
  const { owner, member } = await createTeamWithMember('coach');
  const { cursor } = await member.readPage();
  await removeMember(owner, member).expect(204);
  const { id } = await sendInvitation(owner, {
    email: member.profile.email,
    role: 'viewer',
  });

  await member.api.post(`/invitations/${id}/accept`).expect(204);

  const { rows } = await member.readPage({ since: cursor });
  expect(rows.consumers).toMatchObject([{ pin_hash: null }]);
});

test("a removed member's long poll names the revoked team", async () => {
  const { owner, member } = await createTeamWithMember('coach');
  const { cursor } = await member.readPage();
  const longPoll = member.readPage({ since: cursor, timeout_seconds: 25 });

  await removeMember(owner, member).expect(204);

  expect((await longPoll).revoked_team_ids).toEqual([owner.teamId]);
});

test.each(EDITOR_REVOCATIONS)(
  "a member who %s no longer has a person's phone",
  async (_name, revokeEditor) => {
    const { owner, member, consumer } = await createTeamWithMember('coach');
    await sendDeviceStatus(owner, [consumer]).expect(204);
    await sendDeviceStatus(member, [consumer]).expect(204);

    await revokeEditor(owner, member).expect(204);

    expect(await owner.readLiveRows('devices')).toMatchObject([
      { profile_id: owner.profile.id },
    ]);
  },
);

test.each(EDITOR_REVOCATIONS)(
  'the invitations of a member who %s are cancelled',
  async (_name, revokeEditor) => {
    const { owner, member } = await createTeamWithMember('coach');
    const { token } = await sendInvitation(member);

    await revokeEditor(owner, member).expect(204);

    expect((await previewInvitation(token)).body.error.code).toBe(
      'invitation_cancelled',
    );
  },
);

test.each(EDITOR_REVOCATIONS)(
  'a request in which the owner %s is refused',
  async (_name, revokeEditor) => {
    const owner = await createTeamOwner();

    const { body } = await revokeEditor(owner, owner);

    expect(body.error.code).toBe('owner_required');
  },
);

test('a role change cannot make a second owner', async () => {
  const { owner, member } = await createTeamWithMember('coach');

  const { body } = await changeRole(owner, member, 'owner');

  expect(body.error.code).toBe('invalid_request');
});

test('the previous owner of a transferred crew is a coach', async () => {
  const { owner, member } = await createTeamWithMember('viewer');

  await transferTeam(owner, member).expect(204);

  const { rows } = await owner.readPage();
  expect(rows.teams).toMatchObject([{ owner_id: member.profile.id }]);
  expect(
    Object.fromEntries(rows.memberships.map(row => [row.profile_id, row.role])),
  ).toEqual({
    [owner.profile.id]: 'coach',
    [member.profile.id]: 'owner',
  });
});

test('two concurrent transfers leave one owner', async () => {
  const { owner, member } = await createTeamWithMember('coach');
  const secondMember = await createMember(owner, 'coach');

  await Promise.all([
    transferTeam(owner, member),
    transferTeam(owner, secondMember),
  ]);

  const members = await owner.readLiveRows('memberships');
  expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
});

test('a team cannot be transferred to an account outside it', async () => {
  const { body } = await transferTeam(
    await createTeamOwner(),
    await createTeamOwner(),
  );

  expect(body.error.code).toBe('not_found');
});

test("a team's new name reaches its members", async () => {
  const { owner, member } = await createTeamWithMember('viewer');
  const { cursor } = await member.readPage();

  await owner.api
    .patch(`/teams/${owner.teamId}`)
    .send({ name: ' Night crew ' })
    .expect(204);

  const { rows } = await member.readPage({ since: cursor });
  expect(rows.teams).toMatchObject([{ name: 'Night crew' }]);
});

test("an account's new display name reaches the other members", async () => {
  const { owner, member } = await createTeamWithMember('viewer');
  const { cursor } = await owner.readPage();

  await member.api.patch('/account').send({ display_name: 'Zoë' }).expect(200);

  const { rows } = await owner.readPage({ since: cursor });
  expect(rows.memberships).toMatchObject([{ display_name: 'Zoë' }]);
});
