import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import type { BackendUrls } from '../demo/apiCaller';
import { createPreviewConfig } from '../previewConfig';
import { startBackend } from './backend';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database';

export interface TemporaryEnvironment extends BackendUrls {
  databaseUrl: string;
  previewUrl: string;
  stopEnvironment(): Promise<void>;
}

/** Starts a server with its own database and media directory, and a production build of the preview. */
export async function startTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const directory = await mkdtemp(path.join(tmpdir(), 'steplark-'));
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `steplark_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const { stopBackend, ...urls } = await startBackend({
    databaseUrl,
    apiPort: await getPort(),
    mediaDirectory: path.join(directory, 'media'),
  });

  const { build, mergeConfig, preview } = await import('vite');
  const port = await getPort();
  const config = mergeConfig(createPreviewConfig(urls), {
    build: { outDir: path.join(directory, 'preview') },
    preview: { port },
  });
  await build(config);
  const previewServer = await preview(config);

  return {
    ...urls,
    databaseUrl,
    previewUrl: `http://localhost:${port}`,
    async stopEnvironment() {
      await previewServer.close();
      await stopBackend();
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}
