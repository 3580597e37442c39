import { describe, expect, test, vi } from 'vitest';
import { RATE_LIMITS } from '../src/http/rateLimits.js';
import {
  createClient,
  createTeamOwner,
  generateEmail,
  signInUser,
} from './support/clients.js';
import {
  createMember,
  previewInvitation,
  requestInvitation,
  sendInvitation,
  signUpInvitee,
} from './support/members.js';
import {
  clock,
  createApiClient,
  sentMails,
  services,
} from './support/testServer.js';

const LIFETIME_MINUTES = 7 * 24 * 60;

async function listSentInvitations(owner) {
  return (await owner.api.get(`/teams/${owner.teamId}/invitations`)).body
    .invitations;
}

async function signInInvitee(invitation) {
  return createClient(
    (await signInUser(invitation.email)).token,
    invitation.team_id,
  );
}

test('an invitee without an account gets a session and the invited role', async () => {
  const member = await createMember(await createTeamOwner(), 'coach');

  expect(await member.readLiveRows('memberships')).toContainEqual(
    expect.objectContaining({ display_name: 'Priya', role: 'coach' }),
  );
});

test('an invitation link never opens an existing account', async () => {
  const { profile } = await signInUser();
  const { token } = await sendInvitation(await createTeamOwner(), {
    email: profile.email,
  });

  const { body } = await signUpInvitee(token);

  expect(body.error.code).toBe('account_exists');
});

test('an invitee who signs in without the link finds the invitation', async () => {
  const email = generateEmail();
  const invitation = await sendInvitation(await createTeamOwner(), {
    email: ` ${email.toUpperCase()} `,
  });
  const invitee = await signInInvitee({ email });

  const { body } = await invitee.api.get('/invitations');

  expect(body.invitations).toMatchObject([
    { id: invitation.id, team_name: 'Test team' },
  ]);
});

test('the landing page opens the app and leaves the invitation unused', async () => {
  const { token } = await sendInvitation(await createTeamOwner());

  const page = await createApiClient().get('/invitation').query({ token });

  expect(page.text).toContain(`steplark://invitation?token=${token}`);
  await signUpInvitee(token).expect(200);
});

describe.each([
  ['expired', () => clock.advanceMinutes(LIFETIME_MINUTES)],
  ['used', (_owner, { token }) => signUpInvitee(token)],
  ['cancelled', (owner, { id }) => owner.api.delete(`/invitations/${id}`)],
])('an invitation that is %s', (fault, invalidateInvitation) => {
  async function createFaultyInvitation() {
    const owner = await createTeamOwner();
    const invitation = await sendInvitation(owner);
    await invalidateInvitation(owner, invitation);
    return invitation;
  }

  test('says so on its landing page', async () => {
    const { token } = await createFaultyInvitation();

    const page = await createApiClient().get('/invitation').query({ token });

    expect(page.text).toContain(`${fault}</h1>`);
  });

  test('says so on sign-up', async () => {
    const { token } = await createFaultyInvitation();

    expect((await signUpInvitee(token)).body.error.code).toBe(
      `invitation_${fault}`,
    );
  });

  test('says so when an account accepts it', async () => {
    const invitation = await createFaultyInvitation();
    const invitee = await signInInvitee(invitation);

    const { body } = await invitee.api.post(
      `/invitations/${invitation.id}/accept`,
    );

    expect(body.error.code).toBe(`invitation_${fault}`);
  });

  test('is not offered to the invitee', async () => {
    const invitee = await signInInvitee(await createFaultyInvitation());

    expect((await invitee.api.get('/invitations')).body.invitations).toEqual(
      [],
    );
  });
});

test('two concurrent uses of a link create one session', async () => {
  const { token } = await sendInvitation(await createTeamOwner());

  const responses = await Promise.all([
    signUpInvitee(token),
    signUpInvitee(token),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('a resend renews the same invitation, including its first link', async () => {
  const owner = await createTeamOwner();
  const { id, email, token } = await sendInvitation(owner);
  clock.advanceMinutes(LIFETIME_MINUTES);

  await sendInvitation(owner, { email });

  expect(await listSentInvitations(owner)).toMatchObject([{ id }]);
  await previewInvitation(token).expect(200);
});

test('a cancelled link stays cancelled when the address is invited again', async () => {
  const owner = await createTeamOwner();
  const { id, email, token } = await sendInvitation(owner);
  await owner.api.delete(`/invitations/${id}`).expect(204);

  await sendInvitation(owner, { email });

  expect((await previewInvitation(token)).body.error.code).toBe(
    'invitation_cancelled',
  );
});

test('a member cannot be invited', async () => {
  const owner = await createTeamOwner();

  const { body } = await requestInvitation(owner, {
    email: owner.profile.email,
  });

  expect(body.error.code).toBe('already_member');
});

test('nobody can be invited as the owner', async () => {
  const { body } = await requestInvitation(await createTeamOwner(), {
    role: 'owner',
  });

  expect(body.error.code).toBe('invalid_request');
});

test('an invitation whose e-mail fails is not stored', async () => {
  const owner = await createTeamOwner();
  vi.spyOn(services.mailer, 'sendMail').mockRejectedValueOnce(
    new Error('connection refused'),
  );

  await requestInvitation(owner).expect(503);

  expect(await listSentInvitations(owner)).toEqual([]);
});

test.each([
  ['invitations_per_email', { email: 'priya@example.com' }],
  ['invitations_per_account', {}],
])('%s is limited', async (limitName, fields) => {
  const owner = await createTeamOwner();
  for (let count = 0; count < RATE_LIMITS[limitName]; count += 1) {
    await requestInvitation(owner, fields).expect(204);
  }

  const { body } = await requestInvitation(owner, fields);

  expect(body.error.code).toBe('rate_limited');
});

test("a team's name stays text in the e-mail", async () => {
  const owner = await createTeamOwner();
  await owner.api.patch(`/teams/${owner.teamId}`).send({ name: '<b>Crew</b>' });

  await sendInvitation(owner);

  expect(sentMails.at(-1).html).toContain('&lt;b&gt;Crew&lt;/b&gt;');
});
