import { randomUUID } from 'node:crypto';
import { getMemberPath } from '../support/members.js';
import { ACCOUNTS, NOBODY, OWNER } from './fixture.js';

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
