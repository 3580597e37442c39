import { existsSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { mediaCleanupJob } from '../src/media/cleanup.js';
import { getMediaPath } from '../src/media/paths.js';
import { createTeamOwner } from './support/clients.js';
import { buildDelete, buildStep, buildTaskEntry } from './support/entries.js';
import { uploadFixture } from './support/media.js';
import { clock, services } from './support/testServer.js';

let owner;
let ref;
beforeEach(async () => {
  owner = await createTeamOwner();
  ref = await uploadFixture(owner);
});

/** Runs the job now and again after `dayCount` days. */
async function runJobForDays(dayCount) {
  await mediaCleanupJob.run(services);
  clock.advanceMinutes(dayCount * 24 * 60);
  await mediaCleanupJob.run(services);
}

function isFileStored() {
  return existsSync(getMediaPath(services.config, ref));
}

function reserveFile() {
  return owner.api
    .post('/media/reservations')
    .send({ refs: [ref] })
    .expect(200);
}

test('a task that arrives 29 days after its file is accepted', async () => {
  await runJobForDays(29);

  const result = await owner.sendEntry(buildTaskEntry({ image_ref: ref }));

  expect(result.status).toBe('applied');
});

test('the file of a step is kept', async () => {
  const step = buildStep({ image_ref: ref });
  await owner.applyEntry(buildTaskEntry({ steps: [step] }));

  await runJobForDays(31);

  expect(isFileStored()).toBe(true);
});

test('the file of a deleted task is removed after 30 days', async () => {
  const task = await owner.applyEntry(buildTaskEntry({ image_ref: ref }));
  await owner.applyEntry(buildDelete('tasks', task.id));

  await runJobForDays(31);

  expect(isFileStored()).toBe(false);
});

test('a reservation restarts the grace period', async () => {
  await runJobForDays(29);

  await reserveFile();
  await runJobForDays(29);

  expect(isFileStored()).toBe(true);
});

test('a reservation names a file that was removed', async () => {
  await runJobForDays(31);

  expect((await reserveFile()).body.missing_refs).toEqual([ref]);
});

test('the files of a deleted team are removed without a grace period', async () => {
  await services.pool.query('DELETE FROM teams WHERE id = $1', [owner.teamId]);

  await mediaCleanupJob.run(services);

  expect(isFileStored()).toBe(false);
});
