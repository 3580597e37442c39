import {
  generateEmail,
  issuePairingCode,
  requestSignInLink,
} from '../support/clients.js';
import { sendDeviceStatus, signOutClient } from '../support/devices.js';
import {
  ACCOUNTS,
  CONSUMER_WRITERS,
  DEVICES,
  EDITORS,
  EVERYONE,
  NOBODY,
} from './fixture.js';

async function verifyCaregiver({ api, profile }, consumer) {
  const { token } = await requestSignInLink(profile?.email ?? generateEmail());
  return api
    .post('/auth/verify-caregiver')
    .send({ consumer_id: consumer.id, proof: { token } });
}

export const AUTH_RULES = {
  'post /auth/link': [
    {
      action: 'request a link',
      allowed: EVERYONE,
      send: ({ api }) =>
        api.post('/auth/link').send({ email: generateEmail() }),
    },
  ],
  'get /sign-in': [
    {
      action: 'open the landing page',
      allowed: EVERYONE,
      send: ({ api }) => api.get('/sign-in').query({ token: 'token' }),
    },
  ],
  'post /auth/verify': [
    {
      action: 'redeem a link',
      allowed: EVERYONE,
      async send({ api }) {
        const { token } = await requestSignInLink(generateEmail());
        return api.post('/auth/verify').send({ token });
      },
    },
  ],
  'post /auth/verify-caregiver': [
    {
      action: 'reset a PIN',
      allowed: EDITORS,
      send: (caller, { consumer }) => verifyCaregiver(caller, consumer),
    },
    {
      action: 'reset a PIN in another team',
      allowed: NOBODY,
      send: (caller, { foreignTeam }) =>
        verifyCaregiver(caller, foreignTeam.consumer),
    },
  ],
  'delete /auth/session': [
    {
      action: 'sign out',
      allowed: [...ACCOUNTS, ...DEVICES],
      send: signOutClient,
    },
  ],
  'delete /account': [
    {
      action: 'delete their account',
      allowed: ACCOUNTS,
      send: ({ api }) => api.delete('/account'),
    },
  ],
  'patch /account': [
    {
      action: 'change their name',
      allowed: ACCOUNTS,
      send: ({ api }) => api.patch('/account').send({ display_name: 'Zoë' }),
    },
  ],
};

export const DEVICE_RULES = {
  'post /pairing': [
    {
      action: 'issue a code',
      allowed: EDITORS,
      send: ({ api }, { consumer }) =>
        api.post('/pairing').send({ consumer_id: consumer.id }),
    },
  ],
  'post /pairing/redeem': [
    {
      action: 'redeem a code',
      allowed: EVERYONE,
      async send({ api, installationId }, { owner, consumer }) {
        const code = await issuePairingCode(owner, consumer);
        return api.post('/pairing/redeem').send({
          code,
          installation_id: installationId,
          device_name: 'Phone',
        });
      },
    },
  ],
  'put /device-status': [
    {
      action: "report as the consumer's phone",
      allowed: CONSUMER_WRITERS,
      send: (caller, { consumer }) => sendDeviceStatus(caller, [consumer]),
      isGranted: async (_response, { owner }) =>
        (await owner.readLiveRows('devices')).some(
          device => device.notifications_enabled,
        ),
    },
  ],
  'delete /devices/:device_id': [
    {
      action: 'revoke a phone',
      allowed: EDITORS,
      send: ({ api }, { device }) => api.delete(`/devices/${device.deviceId}`),
    },
  ],
};
