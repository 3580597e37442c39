import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { BackendUrls } from '../demo/apiCaller';
import { startInbox } from './inbox';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

interface BackendOptions {
  databaseUrl: string;
  apiPort: number;
  mediaDirectory: string;
  watchesSource?: boolean;
  /** A file with an ISO timestamp, which the server uses instead of the system time. */
  clockFile?: string;
}

export interface Backend extends BackendUrls {
  serverProcessId: number;
  stopBackend(): Promise<void>;
}

async function assertServerCanStart(apiPort: number): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      "The server's packages are not installed. Run: npm ci --prefix server",
    );
  }
  // Another process on the port could otherwise pass the health check.
  const probeServer = createServer().listen(apiPort);
  await once(probeServer, 'listening').catch(error => {
    throw new Error(`Cannot listen on API port ${apiPort} (${error.code}).`);
  });
  await once(probeServer.close(), 'close');
}

async function waitUntilHealthy(
  apiUrl: string,
  serverProcess: ChildProcess,
): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`The server did not start at ${apiUrl}.`);
}

/** Migrates the database, then starts the real server with a local SMTP inbox. */
export async function startBackend({
  databaseUrl,
  apiPort,
  mediaDirectory,
  watchesSource,
  clockFile,
}: BackendOptions): Promise<Backend> {
  await assertServerCanStart(apiPort);
  const { smtpUrl, inboxUrl, stopInbox } = await startInbox();
  const apiUrl = `http://localhost:${apiPort}`;
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      NODE_ENV: 'development',
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Steplark <steplark@example.com>',
      PUBLIC_URL: apiUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: String(apiPort),
      TRUST_PROXY: '1',
      CLOCK_FILE: clockFile,
    },
  } as const;

  execFileSync(
    process.execPath,
    ['--import=tsx', 'src/commands/migrate.ts'],
    processOptions,
  );
  const watchFlags = watchesSource
    ? ['--watch', '--watch-preserve-output']
    : [];
  const entryPoint = clockFile
    ? 'test/support/fileClockMain.ts'
    : 'src/main.ts';
  const serverProcess = spawn(
    process.execPath,
    [...watchFlags, '--import=tsx', entryPoint],
    processOptions,
  );
  const killServer = (): boolean => serverProcess.kill();
  process.on('exit', killServer);
  await waitUntilHealthy(apiUrl, serverProcess);

  return {
    apiUrl,
    inboxUrl,
    serverProcessId: Number(serverProcess.pid),
    async stopBackend() {
      process.off('exit', killServer);
      killServer();
      await once(serverProcess, 'exit');
      stopInbox();
    },
  };
}
