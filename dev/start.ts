import { spawn } from 'node:child_process';
import path from 'node:path';
import { startBackend } from './backend/backend';
import { createDatabaseIfMissing, getDatabaseUrl } from './backend/database';
import { seedDemoData } from './demo/seedDemoData';
import { createPreviewConfig } from './previewConfig';

const API_PORT = 3000;
const PREVIEW_PORT = 5173;

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const backend = await startBackend({
    databaseUrl,
    apiPort: API_PORT,
    mediaDirectory: path.resolve(__dirname, '../.data/media'),
    watchesSource: true,
  });
  await seedDemoData(backend, Intl.DateTimeFormat().resolvedOptions().timeZone);

  const metro = spawn(
    process.execPath,
    [
      path.resolve(__dirname, '../node_modules/react-native/cli.js'),
      'start',
      '--no-interactive',
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.on('exit', () => metro.kill());

  // Vite must load as an ES module, and tsx compiles a static import to require.
  const { createServer, mergeConfig } = await import('vite');
  const previewServer = await createServer(
    mergeConfig(createPreviewConfig(backend), {
      // A lazily imported flow would otherwise be compiled when it first opens, which takes seconds.
      build: {
        rolldownOptions: { experimental: { devMode: { lazy: false } } },
      },
    }),
  );
  await previewServer.listen(PREVIEW_PORT);
  console.log(
    `\nPreview  ${previewServer.resolvedUrls?.local[0]}\nAPI      ${backend.apiUrl}\nMetro    http://localhost:8081\n`,
  );
}

// Exiting runs the handlers that stop the child processes.
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

startDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
