import { createClient, generateEmail } from './clients.js';
import { createApiClient, sentMails } from './testServer.js';

export function requestInvitation(client, fields = {}) {
  return client.api
    .post(`/teams/${client.teamId}/invitations`)
    .send({ email: generateEmail(), role: 'caregiver', ...fields });
}

export function previewInvitation(token) {
  return createApiClient().post('/invitations/preview').send({ token });
}

/** Returns the invitation with the token of its e-mail. */
export async function sendInvitation(client, fields) {
  await requestInvitation(client, fields).expect(204);
  const token = sentMails.at(-1).text.match(/token=(\S+)/)[1];
  const { body } = await previewInvitation(token).expect(200);
  return { ...body.invitation, token };
}

export function signUpInvitee(token) {
  return createApiClient()
    .post('/invitations/sign-up')
    .send({ token, display_name: 'Priya' });
}

/** Adds a new account to the owner's team, and returns its client. */
export async function createMember(owner, role) {
  const invitation = await sendInvitation(owner, { role });
  const { body } = await signUpInvitee(invitation.token).expect(200);
  return { ...createClient(body.token, owner.teamId), profile: body.profile };
}

export function getMemberPath(member) {
  return `/teams/${member.teamId}/members/${member.profile.id}`;
}
