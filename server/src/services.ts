import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Mailer } from './mail/mailer.js';
import type { ChangeListener } from './sync/changeListener.js';

export interface Clock {
  getTime(): Date;
}

/** The dependencies of the routes. runServer and the tests each build one. */
export interface Services {
  config: Config;
  pool: Pool;
  lookupPool: Pool;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  changeListener: ChangeListener;
}
