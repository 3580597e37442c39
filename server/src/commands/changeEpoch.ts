import pg from 'pg';
import { getDatabaseUrl } from './environment.js';

// After a restore, cursors name versions that the database has lost. A new epoch invalidates them.
const client = new pg.Client(getDatabaseUrl());
await client.connect();
await client.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
await client.end();
console.log('Changed the sync epoch. Every device will receive a snapshot.');
