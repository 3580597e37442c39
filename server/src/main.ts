import { once } from 'node:events';
import { pino } from 'pino';
import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createPool } from './database/pool.js';
import { JOBS } from './jobs.js';
import { startJobs } from './jobs/scheduler.js';
import { createSmtpMailer } from './mail/mailer.js';
import { ChangeListener } from './sync/changeListener.js';
import { MINUTE_MS } from './time.js';

// Node's default of 5 minutes would end a 200 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 120 * MINUTE_MS;

const config = parseConfig(process.env);
const logger = pino({ level: config.LOG_LEVEL });
const pool = createPool(config.DATABASE_URL, logger);
const changeListener = new ChangeListener(config.DATABASE_URL, logger);
await changeListener.connect();

const services = {
  config,
  pool,
  logger,
  changeListener,
  mailer: createSmtpMailer(config),
  clock: { getTime: () => new Date() },
};
const server = createApp(services).listen(config.PORT);
server.requestTimeout = REQUEST_TIMEOUT_MS;
await once(server, 'listening');
logger.info({ port: config.PORT }, 'server listening');
const stopJobs = startJobs(JOBS, services);

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
server.close();
await Promise.all([once(server, 'close'), changeListener.close(), stopJobs()]);
await pool.end();
