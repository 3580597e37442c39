import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createLookupPool, createPool } from './database/pool.js';
import { closeHttpServer, createHttpServer } from './http/server.js';
import { JOBS } from './jobs.js';
import { startJobs } from './jobs/scheduler.js';
import { createSmtpMailer } from './mail/mailer.js';
import type { Clock } from './services.js';
import { ChangeListener } from './sync/changeListener.js';

/** Serves the API and runs the jobs until SIGTERM or SIGINT. */
export async function runServer(clock: Clock): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const pool = createPool(config.DATABASE_URL, logger);
  const lookupPool = createLookupPool(config.DATABASE_URL, logger);
  const changeListener = new ChangeListener(config.DATABASE_URL, logger);
  await changeListener.connect();

  const services = {
    config,
    pool,
    lookupPool,
    logger,
    changeListener,
    mailer: createSmtpMailer(config),
    clock,
  };
  const server = createHttpServer(createApp(services)).listen(config.PORT);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'server listening');
  const stopJobs = startJobs(JOBS, services);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('server stopping');
  await Promise.all([
    closeHttpServer(server),
    changeListener.close(),
    stopJobs(),
  ]);
  await Promise.all([pool.end(), lookupPool.end()]);
}
