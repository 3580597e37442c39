import { requestInvitation, sendInvitation } from '../support/members.js';
import { EDITORS, EVERYONE } from './fixture.js';

async function inviteOtherTeamMember({ owner, callers }) {
  const { email } = callers.otherTeamMember.profile;
  return { invitation: await sendInvitation(owner, { email }) };
}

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
