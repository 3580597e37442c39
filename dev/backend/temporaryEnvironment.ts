import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import type { BackendUrls } from '../demo/apiCaller';
import { createPreviewConfig } from '../previewConfig';
import { startTemporaryBackend } from './temporaryBackend';

export interface TemporaryEnvironment extends BackendUrls {
  databaseUrl: string;
  previewUrl: string;
  stopEnvironment(): Promise<void>;
}

/** Starts a temporary backend and a production build of the preview. */
export async function startTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const directory = await mkdtemp(path.join(tmpdir(), 'steplark-'));
  const { stopBackend, ...urls } = await startTemporaryBackend();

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
    previewUrl: `http://localhost:${port}`,
    async stopEnvironment() {
      await previewServer.close();
      await stopBackend();
      await rm(directory, { recursive: true });
    },
  };
}
