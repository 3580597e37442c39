import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../src/config.js';
import { createPool } from '../src/database/pool.js';
import {
  createPairedTeam,
  generateEmail,
  requestSignInLink,
} from './support/clients.js';
import { getDatabaseUrl } from './support/databases.js';
import {
  createApiClient,
  createAppClient,
  ENVIRONMENT,
  services,
} from './support/testServer.js';

describe('readiness', () => {
  test('a server without its database is healthy but not ready', async () => {
    const pool = createPool(
      getDatabaseUrl('steplark_missing'),
      services.logger,
    );
    const api = createAppClient(
      {},
      { pool, logger: pino({ level: 'silent' }) },
    );

    await api.get('/health').expect(204);
    await api.get('/ready').expect(503);
  });

  test('a pending migration is named', async () => {
    await services.pool.query('UPDATE migrations SET name = upper(name)');
    onTestFinished(() =>
      services.pool.query('UPDATE migrations SET name = lower(name)'),
    );

    const response = await createApiClient().get('/ready').expect(503);

    expect(response.body.error.message).toContain('0001_initial_schema');
  });
});

test('production refuses a PUBLIC_URL without HTTPS', () => {
  const environment = {
    ...ENVIRONMENT,
    NODE_ENV: 'production',
    PUBLIC_URL: 'http://steplark.example.com',
  };

  expect(() => parseConfig(environment)).toThrow('must use https');
});

test('after the epoch command, a current cursor gets a snapshot', async () => {
  const { owner, device } = await createPairedTeam();
  const pages = [await owner.readPage(), await device.readPage()];

  await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'src/commands/changeEpoch.ts'],
    {
      env: { ...process.env, ...ENVIRONMENT },
    },
  );

  expect([
    await owner.readPage({ since: pages[0].cursor }),
    await device.readPage({ since: pages[1].cursor }),
  ]).toMatchObject([{ is_snapshot: true }, { is_snapshot: true }]);
});

test('the log has no token, code, e-mail address or IP address', async () => {
  const email = generateEmail();
  const link = await requestSignInLink(email);
  const lines = [];
  const api = createAppClient(
    {},
    {
      logger: pino({ level: 'debug' }, { write: line => lines.push(line) }),
      mailer: {
        sendMail: ({ to }) =>
          Promise.reject(new Error(`550 <${to}> is unknown`)),
      },
    },
  );

  await api.get('/sign-in').query({ token: link.token }).expect(200);
  const { body } = await api
    .post('/auth/verify')
    .send({ email, code: link.code })
    .expect(200);
  await api.get('/sync').auth(body.token, { type: 'bearer' }).expect(200);
  await api.post('/auth/link').send({ email }).expect(503);

  const log = lines.join('');
  const secrets = [email, link.token, link.code, body.token, '127.0.0.1'];
  expect(log).toContain('mail delivery failed');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
