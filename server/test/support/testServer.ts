import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { createLookupPool, createPool } from '../../src/database/pool.js';
import { ChangeListener } from '../../src/sync/changeListener.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.js';

// Importing this module gives the test file its own server, database and media directory.

/** Tuesday, 09:00 in America/Chicago. */
export const START_TIME = '2027-01-12T15:00:00.000Z';
export const START_DATE = '2027-01-12';

const databaseName = await createDatabase(inject('templateName'));
export const ENVIRONMENT = {
  NODE_ENV: 'test',
  DATABASE_URL: getDatabaseUrl(databaseName),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'steplark@example.com',
  PUBLIC_URL: 'https://steplark.example.com',
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'steplark-media-')),
  APPLE_TEAM_ID: 'TEAM123456',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('00').join(':'),
};
const config = parseConfig(ENVIRONMENT);
const logger = pino({ level: 'error' });
let currentTime = new Date(START_TIME);

export const sentMails = [];

export const clock = {
  getTime: () => currentTime,
  setTime(timestamp) {
    currentTime = new Date(timestamp);
  },
  advanceMinutes(minutes) {
    currentTime = new Date(currentTime.getTime() + minutes * 60_000);
  },
};

export const services = {
  config,
  clock,
  logger,
  pool: createPool(config.DATABASE_URL, logger),
  lookupPool: createLookupPool(config.DATABASE_URL, logger),
  changeListener: new ChangeListener(config.DATABASE_URL, logger),
  mailer: { sendMail: async mail => sentMails.push(mail) },
};

await services.changeListener.connect();
const server = createApp(services).listen(0, '127.0.0.1');
await once(server, 'listening');

export const serverUrl = `http://127.0.0.1:${server.address().port}`;

/** Returns a supertest agent that sends `token`, or no token. */
export function createApiClient(token) {
  const agent = supertest.agent(serverUrl);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

/** Returns a client of another app on the same database, with other settings or services. */
export function createAppClient(settings, replacedServices = {}) {
  return supertest(
    createApp({
      ...services,
      config: parseConfig({ ...ENVIRONMENT, ...settings }),
      ...replacedServices,
    }),
  );
}

beforeEach(async () => {
  clock.setTime(START_TIME);
  sentMails.length = 0;
  await services.pool.query('DELETE FROM rate_limits');
});

afterAll(async () => {
  await services.changeListener.close();
  server.close();
  await services.pool.end();
  await services.lookupPool.end();
  await dropDatabase(databaseName);
  await rm(config.MEDIA_DIRECTORY, { recursive: true });
});
