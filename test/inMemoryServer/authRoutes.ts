import { deriveId, generateId } from '../../src/domain/ids';
import { MINUTE_MS } from '../../src/domain/time';
import { buildDevice, buildMembership } from '../factories';
import { ApiRefusal } from './ApiRefusal';

function createSecret(code, fields) {
  return {
    code: String(code),
    token: generateId(),
    expiryTime: Date.now() + 15 * MINUTE_MS,
    ...fields,
  };
}

function redeemSecret(secret, kind) {
  if (!secret) {
    throw new ApiRefusal(`${kind}_invalid`);
  }
  if (secret.isUsed || Date.now() >= secret.expiryTime) {
    throw new ApiRefusal(secret.isUsed ? `${kind}_used` : `${kind}_expired`);
  }
  secret.isUsed = true;
  return secret;
}

function redeemProof({ signInLinks }, proof) {
  const link = signInLinks.find(
    ({ token, email, code }) =>
      token === proof.token || (email === proof.email && code === proof.code),
  );
  return redeemSecret(link, proof.token ? 'link' : 'code').email;
}

export function issueToken(server, caller) {
  const token = generateId();
  server.callersByToken.set(token, caller);
  return token;
}

export const PUBLIC_ROUTES = {
  'post /auth/link'({ signInLinks }, { body }) {
    const email = body.email.trim().toLowerCase();
    if (!/^\S+@\S+\.\S+$/.test(email)) {
      throw new ApiRefusal('invalid_email');
    }
    signInLinks.push(createSecret(10_000_000 + signInLinks.length, { email }));
  },

  'post /auth/verify'(server, { body }) {
    const email = redeemProof(server, body);
    const profile = {
      id: deriveId(email),
      email,
      display_name: email.split('@')[0],
    };
    return { token: issueToken(server, { profile }), profile };
  },

  'post /auth/verify-caregiver'(server, { body }) {
    const email = redeemProof(server, body.proof);
    if (
      !server
        .listLiveRows('memberships')
        .some(member => member.email === email && member.role !== 'viewer')
    ) {
      throw new ApiRefusal('forbidden');
    }
  },

  'post /pairing/redeem'(server, { body }) {
    const { consumer_id } = redeemSecret(
      server.pairingCodes.find(({ code }) => code === body.code),
      'code',
    );
    const { team_id } = server.tables.consumers[consumer_id];
    const device = buildDevice({
      team_id,
      consumer_id,
      installation_id: body.installation_id,
    });
    server.putRows('devices', [device]);
    const token = issueToken(server, {
      deviceId: device.id,
      teamId: team_id,
      consumerId: consumer_id,
    });
    return { token, device_id: device.id, team_id, consumer_id };
  },
};

export const AUTH_ROUTES = {
  'delete /auth/session'() {},

  'post /pairing'({ pairingCodes }, { body }) {
    const secret = createSecret(100_000 + pairingCodes.length, body);
    pairingCodes.push(secret);
    return { code: secret.code, expires_in_seconds: 15 * 60 };
  },

  'post /teams'(server, { caller: { profile }, body }) {
    server.putRows('teams', [{ ...body, owner_id: profile.id }]);
    server.putRows('memberships', [
      buildMembership({
        team_id: body.id,
        profile_id: profile.id,
        email: profile.email,
      }),
    ]);
  },
};
