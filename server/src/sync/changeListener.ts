import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Transaction } from '../database/transaction.js';

export const CHANNEL = 'sync_changes';
const ALL_KEYS = '*';
const RECONNECT_DELAY_MS = 500;

/** Returns the key of the changes that concern a team's members and only some of its consumers. */
export function getMembersKey(teamId: string): string {
  return `members:${teamId}`;
}

/** Signals a change to the profile or team `key` when the transaction commits. */
export function notifyChange(database: Transaction, key: string): void {
  database.sendStatement('SELECT pg_notify($1, $2)', [CHANNEL, key]);
}

/** Delivers PostgreSQL notifications to the long polls of this process, over one connection. */
export class ChangeListener {
  isClosed = false;
  private readonly events = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async connect(): Promise<void> {
    this.client = new pg.Client({
      connectionString: this.databaseUrl,
      keepAlive: true,
    });
    this.client.on('notification', ({ payload }) =>
      this.events.emit(payload ?? ALL_KEYS),
    );
    this.client.on('error', error => this.logFailure(error));
    this.client.on('end', () => this.scheduleReconnect());
    await this.client.connect();
    await this.client.query(`LISTEN ${CHANNEL}`);
    // Notifications sent while the connection was down are lost.
    this.events.emit(ALL_KEYS);
  }

  /** Returns a function that ends the subscription. */
  subscribe(keys: string[], onChange: () => void): () => void {
    const eventNames = [ALL_KEYS, ...keys];
    eventNames.forEach(eventName => this.events.on(eventName, onChange));
    return () =>
      eventNames.forEach(eventName => this.events.off(eventName, onChange));
  }

  /** Also ends every long poll. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.events.emit(ALL_KEYS);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) {
      this.reconnectTimer = setTimeout(
        () => this.connect().catch(error => this.logFailure(error)),
        RECONNECT_DELAY_MS,
      );
    }
  }

  private logFailure(error: Error): void {
    this.logger.warn({ reason: error.message }, 'LISTEN connection failed');
  }
}
