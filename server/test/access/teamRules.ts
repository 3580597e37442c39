import { randomUUID } from 'node:crypto';
import {
  getMemberPath,
  requestInvitation,
  sendInvitation,
} from '../support/members.js';
import { ACCOUNTS, EDITORS, EVERYONE, NOBODY, OWNER } from './fixture.js';

async function inviteOtherTeamMember({ owner, callers }) {
  const { email } = callers.otherTeamMember.profile;
  return { invitation: await sendInvitation(owner, { email }) };
}

export const TEAM_RULES = {
  'post /teams': [
    {
      action: 'create a team',
      allowed: ACCOUNTS,
      send: ({ api }) =>
        api
          .post('/teams')
          .send({ id: randomUUID(), name: 'Crew', kind: 'work' }),
    },
    {
      action: "repeat the team's creation",
      allowed: OWNER,
      send: ({ api, teamId }) =>
        api.post('/teams').send({ id: teamId, name: 'Crew', kind: 'work' }),
    },
  ],
  'patch /teams/:team_id': [
    {
      action: 'rename the team',
      allowed: OWNER,
      send: ({ api, teamId }) =>
        api.patch(`/teams/${teamId}`).send({ name: 'Crew' }),
    },
  ],
  'delete /teams/:team_id': [
    {
      action: 'delete the team',
      allowed: OWNER,
      send: ({ api, teamId }) => api.delete(`/teams/${teamId}`),
    },
  ],
  'put /teams/:team_id/owner': [
    {
      action: 'transfer the team',
      allowed: OWNER,
      send: ({ api, teamId }, { callers }) =>
        api
          .put(`/teams/${teamId}/owner`)
          .send({ profile_id: callers.coach.profile.id }),
    },
  ],
  'patch /teams/:team_id/members/:profile_id': [
    {
      action: "change the viewer's role",
      allowed: OWNER,
      send: ({ api }, { callers }) =>
        api.patch(getMemberPath(callers.viewer)).send({ role: 'coach' }),
    },
    {
      action: 'give a role to an account that was not invited',
      allowed: NOBODY,
      send: ({ api }, { callers }) =>
        api
          .patch(getMemberPath(callers.otherTeamMember))
          .send({ role: 'coach' }),
    },
  ],
  'delete /teams/:team_id/members/:profile_id': [
    'caregiver',
    'coach',
    'viewer',
  ].map(role => ({
    action: `remove the ${role}`,
    allowed: [...OWNER, role],
    send: ({ api }, { callers }) => api.delete(getMemberPath(callers[role])),
  })),
};

export const INVITATION_RULES = {
  'post /teams/:team_id/invitations': [
    {
      action: 'invite',
      allowed: EDITORS,
      send: caller => requestInvitation(caller),
    },
  ],
  'get /teams/:team_id/invitations': [
    {
      action: 'list sent invitations',
      allowed: EDITORS,
      send: ({ api, teamId }) => api.get(`/teams/${teamId}/invitations`),
    },
  ],
  'get /invitations': [
    {
      action: 'list a received invitation',
      allowed: ['otherTeamMember'],
      prepare: inviteOtherTeamMember,
      send: ({ api }) => api.get('/invitations'),
      isGranted: ({ body }) => body.invitations.length > 0,
    },
  ],
  'get /invitation': [
    {
      action: 'open the landing page of a link',
      allowed: EVERYONE,
      send: ({ api }, { invitation: { token } }) =>
        api.get('/invitation').query({ token }),
    },
  ],
  'post /invitations/preview': [
    {
      action: 'preview a link',
      allowed: EVERYONE,
      send: ({ api }, { invitation: { token } }) =>
        api.post('/invitations/preview').send({ token }),
    },
  ],
  'post /invitations/sign-up': [
    {
      action: 'sign up with a link',
      allowed: EVERYONE,
      send: ({ api }, { invitation: { token } }) =>
        api.post('/invitations/sign-up').send({ token, display_name: 'Zoë' }),
    },
  ],
  'post /invitations/:invitation_id/accept': [
    {
      action: 'accept an invitation',
      allowed: ['otherTeamMember'],
      prepare: inviteOtherTeamMember,
      send: ({ api }, { invitation }) =>
        api.post(`/invitations/${invitation.id}/accept`),
    },
  ],
  'delete /invitations/:invitation_id': [
    {
      action: 'cancel or decline an invitation',
      allowed: [...EDITORS, 'otherTeamMember'],
      prepare: inviteOtherTeamMember,
      send: ({ api }, { invitation }) =>
        api.delete(`/invitations/${invitation.id}`),
    },
  ],
};
