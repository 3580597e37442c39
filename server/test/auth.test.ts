import { describe, expect, test, vi } from 'vitest';
import {
  createConsumer,
  createTeamOwner,
  generateEmail,
  requestSignInLink,
  signInUser,
} from './support/clients.js';
import {
  clock,
  createApiClient,
  sentMails,
  services,
} from './support/testServer.js';

const api = createApiClient();
const DAY_MINUTES = 24 * 60;

function verifyProof(proof) {
  return api.post('/auth/verify').send(proof);
}

describe('sign-in link', () => {
  test('returns a session for its address', async () => {
    const email = generateEmail();

    const session = await signInUser(email);

    expect(session.profile.email).toBe(email);
    await createApiClient(session.token).get('/sync').expect(200);
  });

  test('ignores the case of the address and surrounding spaces', async () => {
    const first = await signInUser('sam@example.com');
    const second = await signInUser('  Sam@Example.COM ');

    expect(second.profile.id).toBe(first.profile.id);
  });

  test.each([
    'sam',
    'sam@example',
    'sam@example,com',
    'a@example.com\r\nBcc: b@example.com',
  ])('is not sent to %j', async email => {
    const response = await api.post('/auth/link').send({ email });

    expect(response.body.error.code).toBe('invalid_email');
    expect(sentMails).toEqual([]);
  });

  test('works once', async () => {
    const { token } = await requestSignInLink(generateEmail());
    await verifyProof({ token }).expect(200);

    expect((await verifyProof({ token })).body.error.code).toBe('link_used');
  });

  test('expires after 15 minutes', async () => {
    const { token } = await requestSignInLink(generateEmail());
    clock.advanceMinutes(15);

    expect((await verifyProof({ token })).body.error.code).toBe('link_expired');
  });

  test('is not redeemed by opening its landing page', async () => {
    const { token } = await requestSignInLink(generateEmail());

    const page = await api.get('/sign-in').query({ token });

    expect(page.text).toContain(`steplark://sign-in?token=${token}`);
    await verifyProof({ token }).expect(200);
  });

  test('is limited to 10 requests per address', async () => {
    const email = generateEmail();
    for (let requestCount = 0; requestCount < 10; requestCount += 1) {
      await requestSignInLink(email);
    }

    const response = await api.post('/auth/link').send({ email }).expect(429);

    expect(response.body.error.retry_after_seconds).toBeGreaterThan(0);
  });

  test('reports an SMTP failure', async () => {
    vi.spyOn(services.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('ECONNREFUSED'),
    );
    vi.spyOn(services.logger, 'error').mockImplementationOnce(() => {});

    const response = await api
      .post('/auth/link')
      .send({ email: generateEmail() });

    expect(response.body.error.code).toBe('mail_unavailable');
  });
});

describe('sign-in code', () => {
  test('ignores spaces and hyphens', async () => {
    const email = generateEmail();
    const { code } = await requestSignInLink(email);

    const response = await verifyProof({
      email,
      code: ` ${code.replace(' ', ' - ')} `,
    });

    expect(response.status).toBe(200);
  });

  test('does not work for another address', async () => {
    const { code } = await requestSignInLink(generateEmail());

    expect(
      (await verifyProof({ email: generateEmail(), code })).body.error.code,
    ).toBe('code_invalid');
  });

  test('is refused after 10 wrong guesses', async () => {
    const email = generateEmail();
    for (let guessCount = 0; guessCount < 10; guessCount += 1) {
      await verifyProof({ email, code: '00000000' });
    }
    const { code } = await requestSignInLink(email);

    expect((await verifyProof({ email, code })).body.error.code).toBe(
      'rate_limited',
    );
  });
});

describe('session', () => {
  test('ends on sign-out', async () => {
    const client = createApiClient((await signInUser()).token);

    await client
      .delete('/auth/session')
      .query({ installation_id: crypto.randomUUID() })
      .expect(204);

    expect((await client.get('/sync')).status).toBe(401);
  });

  test('expires after 90 days without a request', async () => {
    const client = createApiClient((await signInUser()).token);
    clock.advanceMinutes(90 * DAY_MINUTES);

    expect((await client.get('/sync')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const client = createApiClient((await signInUser()).token);
    clock.advanceMinutes(60 * DAY_MINUTES);
    await client.get('/sync');
    clock.advanceMinutes(60 * DAY_MINUTES);

    expect((await client.get('/sync')).status).toBe(200);
  });
});

describe('caregiver check', () => {
  test("accepts the link of the person's caregiver", async () => {
    const owner = await createTeamOwner();
    const consumer = await createConsumer(owner);
    const { token } = await requestSignInLink(owner.profile.email);

    const response = await api
      .post('/auth/verify-caregiver')
      .send({ consumer_id: consumer.id, proof: { token } });

    expect(response.status).toBe(204);
  });

  test('refuses the link of an address outside the team', async () => {
    const consumer = await createConsumer(await createTeamOwner());
    const { token } = await requestSignInLink(generateEmail());

    const response = await api
      .post('/auth/verify-caregiver')
      .send({ consumer_id: consumer.id, proof: { token } });

    expect(response.body.error.code).toBe('forbidden');
  });
});
