import { deriveId, generateId } from '../../src/domain/ids';
import { DAY_MS } from '../../src/domain/time';
import { buildMembership } from '../factories';
import { ApiRefusal } from './ApiRefusal';
import { issueToken } from './authRoutes';

function updateRows(server, table, filter, fields) {
  const rows = server
    .listLiveRows(table)
    .filter(row =>
      Object.entries(filter).every(([column, value]) => row[column] === value),
    );
  server.putRows(
    table,
    rows.map(row => ({ ...row, ...fields })),
  );
}

function deleteRows(server, table, filter) {
  updateRows(server, table, filter, { deleted_at: new Date().toISOString() });
}

/** Stores an invitation. Its id is also the token of its link. */
export function putInvitation(server, fields) {
  const invitation = {
    id: generateId(),
    team_name: server.tables.teams[fields.team_id].name,
    inviter_name: 'Dana',
    role: 'coach',
    status: 'pending',
    expires_at: new Date(Date.now() + 7 * DAY_MS).toISOString(),
    ...fields,
  };
  server.invitations.set(invitation.id, invitation);
  return invitation;
}

function getPendingInvitation(server, id) {
  const invitation = server.invitations.get(id);
  if (invitation?.status !== 'pending') {
    throw new ApiRefusal(`invitation_${invitation?.status ?? 'invalid'}`);
  }
  if (Date.parse(invitation.expires_at) <= Date.now()) {
    throw new ApiRefusal('invitation_expired');
  }
  return invitation;
}

function listPendingInvitations(server, column, value) {
  return {
    invitations: [...server.invitations.values()].filter(
      invitation =>
        invitation.status === 'pending' && invitation[column] === value,
    ),
  };
}

function redeemInvitation(server, invitation, { id, email, display_name }) {
  const { team_id, role } = invitation;
  invitation.status = 'used';
  server.putRows('memberships', [
    buildMembership({ team_id, role, profile_id: id, email, display_name }),
  ]);
}

export const PUBLIC_TEAM_ROUTES = {
  'post /invitations/preview'(server, { body }) {
    const invitation = getPendingInvitation(server, body.token);
    return {
      invitation,
      has_account: server
        .listLiveRows('memberships')
        .some(member => member.email === invitation.email),
    };
  },

  'post /invitations/sign-up'(server, { body: { token, display_name } }) {
    const invitation = getPendingInvitation(server, token);
    const { email } = invitation;
    const profile = { id: deriveId(email), email, display_name };
    redeemInvitation(server, invitation, profile);
    return { token: issueToken(server, { profile }), profile };
  },
};

export const TEAM_ROUTES = {
  'patch /account'(server, { caller: { profile }, body }) {
    updateRows(server, 'memberships', { profile_id: profile.id }, body);
    return { ...profile, ...body };
  },

  'patch /teams/:id'(server, { params, body }) {
    updateRows(server, 'teams', params, body);
  },

  'delete /teams/:team_id'(server, { params }) {
    deleteRows(server, 'devices', params);
    deleteRows(server, 'memberships', params);
  },

  'put /teams/:team_id/owner'(server, { params, body }) {
    const role =
      server.tables.teams[params.team_id].kind === 'work'
        ? 'coach'
        : 'caregiver';
    updateRows(server, 'memberships', { ...params, role: 'owner' }, { role });
    updateRows(
      server,
      'memberships',
      { ...params, ...body },
      { role: 'owner' },
    );
    updateRows(
      server,
      'teams',
      { id: params.team_id },
      { owner_id: body.profile_id },
    );
  },

  'patch /teams/:team_id/members/:profile_id'(server, { params, body }) {
    updateRows(server, 'memberships', params, body);
  },

  'delete /teams/:team_id/members/:profile_id'(server, { params }) {
    deleteRows(server, 'memberships', params);
  },

  'delete /devices/:id'(server, { params }) {
    deleteRows(server, 'devices', params);
  },

  'post /teams/:team_id/invitations'(server, { caller, params, body }) {
    putInvitation(server, {
      id: deriveId(params.team_id, body.email),
      inviter_name: caller.profile.display_name,
      ...params,
      ...body,
    });
  },

  'get /teams/:team_id/invitations'(server, { params }) {
    return listPendingInvitations(server, 'team_id', params.team_id);
  },

  'get /invitations'(server, { caller }) {
    return listPendingInvitations(server, 'email', caller.profile.email);
  },

  'post /invitations/:id/accept'(server, { caller, params }) {
    redeemInvitation(
      server,
      getPendingInvitation(server, params.id),
      caller.profile,
    );
  },

  'delete /invitations/:id'(server, { params }) {
    server.invitations.get(params.id).status = 'cancelled';
  },
};
