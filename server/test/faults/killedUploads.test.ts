import { once } from 'node:events';
import { beforeEach, expect, test, vi } from 'vitest';
import { expiredFilesJob } from '../../src/media/cleanup.js';
import { createPairedTeam } from '../support/clients.js';
import {
  generateRef,
  listMediaFileNames,
  requestDownload,
  sendPhoto,
  startPartialUpload,
  uploadFixture,
} from '../support/media.js';
import { services } from '../support/testServer.js';
import { holdLock, WAIT_OPTIONS, waitForBlockedQueries } from './locks.js';
import { startServerProcess } from './serverProcess.js';
import { createTrigger } from './triggers.js';

// `server` is the process that is killed. `device` calls a second one on the same database and volume.

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

let device, server;

beforeEach(async () => {
  ({ device } = await createPairedTeam());
  server = await startServerProcess(device.token);
});

/** Starts an upload, and pauses it after its file has a name and before its row commits. */
async function startUncommittedUpload() {
  await createTrigger(
    'UPDATE',
    'media',
    'PERFORM pg_advisory_xact_lock(1) WHERE OLD.team_id IS DISTINCT FROM NEW.team_id',
  );
  const resumeUpload = await holdLock('SELECT pg_advisory_xact_lock(1)');
  const ref = generateRef('photo.jpg');
  const result = Promise.allSettled([
    sendPhoto({ ...device, api: server.api }, ref),
  ]);
  await waitForBlockedQueries(1);
  return { ref, result, resumeUpload };
}

async function killUncommittedUpload() {
  const { ref, resumeUpload } = await startUncommittedUpload();
  await server.stopProcess('SIGKILL');
  await resumeUpload();
  return ref;
}

test('SIGKILL keeps an acknowledged file', async () => {
  const ref = await uploadFixture({ ...device, api: server.api });

  await server.stopProcess('SIGKILL');

  await requestDownload(device, ref).expect(200);
});

test('SIGKILL during the transfer leaves no file', async () => {
  const previousNames = await listMediaFileNames();
  const request = await startPartialUpload(
    server.url,
    device,
    generateRef('a.mp4'),
  );

  await Promise.all([once(request, 'error'), server.stopProcess('SIGKILL')]);

  expect(await listMediaFileNames()).toEqual(previousNames);
});

test('a starting process deletes the file of an upload that was killed before its commit', async () => {
  const ref = await killUncommittedUpload();
  expect(await listMediaFileNames()).toContain(ref);

  await startServerProcess(device.token);

  await expect.poll(listMediaFileNames, WAIT_OPTIONS).not.toContain(ref);
});

test('an upload that was killed before its commit can be repeated', async () => {
  const ref = await killUncommittedUpload();

  await sendPhoto(device, ref).expect(200);

  await requestDownload(device, ref).expect(200);
});

test("the cleanup keeps the file of another process's running upload", async () => {
  const { ref, result, resumeUpload } = await startUncommittedUpload();

  await expiredFilesJob.run(services);
  await resumeUpload();
  await result;

  await requestDownload(device, ref).expect(200);
});
