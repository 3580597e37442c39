import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { ENVIRONMENT } from '../support/testServer.js';

/** The application_name of the process's database connections. */
export const APPLICATION_NAME = 'server_process';

async function readPort(output) {
  for await (const line of createInterface(output)) {
    const { port } = JSON.parse(line);
    if (port) {
      return port;
    }
  }
  throw new Error('server process exited before it listened');
}

/** Starts src/main.ts on the test file's database and media directory, with the real clock. */
export async function startServerProcess(token) {
  const childProcess = spawn(
    process.execPath,
    ['--import=tsx', 'src/main.ts'],
    {
      env: {
        ...process.env,
        ...ENVIRONMENT,
        PORT: '0',
        LOG_LEVEL: 'info',
        PGAPPNAME: APPLICATION_NAME,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(childProcess, 'exit');

  /** Resolves to the exit code. */
  async function stopProcess(signal) {
    childProcess.kill(signal);
    return (await exit)[0];
  }

  onTestFinished(() => stopProcess('SIGKILL'));
  const url = `http://127.0.0.1:${await readPort(childProcess.stdout)}`;
  childProcess.stdout.resume();
  return {
    url,
    api: supertest.agent(url).auth(token, { type: 'bearer' }),
    stopProcess,
  };
}
