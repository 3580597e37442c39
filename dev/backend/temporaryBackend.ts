import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { type Backend, startBackend } from './backend';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database';

export interface TemporaryBackend extends Backend {
  databaseUrl: string;
}

/** Starts a server with its own database and media directory. Stopping it deletes both. */
export async function startTemporaryBackend(
  clockFile?: string,
): Promise<TemporaryBackend> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'steplark-media-'));
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `steplark_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const backend = await startBackend({
    databaseUrl,
    apiPort: await getPort(),
    mediaDirectory,
    clockFile,
  });
  return {
    ...backend,
    databaseUrl,
    async stopBackend() {
      await backend.stopBackend();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
