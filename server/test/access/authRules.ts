import { generateEmail, requestSignInLink } from '../support/clients.js';
import { signOutClient } from '../support/devices.js';
import { ACCOUNTS, DEVICES, EDITORS, EVERYONE, NOBODY } from './fixture.js';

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
