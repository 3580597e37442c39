import { existsSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { expiredFilesJob, unreferencedMediaJob } from '../src/media/cleanup.js';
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

async function runJobs() {
  await unreferencedMediaJob.run(services);
  await expiredFilesJob.run(services);
}

/** Runs the jobs now and again after `dayCount` days. */
async function runJobsForDays(dayCount) {
  await runJobs();
  clock.advanceMinutes(dayCount * 24 * 60);
  await runJobs();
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
  await runJobsForDays(29);

  const result = await owner.sendEntry(buildTaskEntry({ image_ref: ref }));

  expect(result.status).toBe('applied');
});

test('the file of a step is kept', async () => {
  const step = buildStep({ image_ref: ref });
  await owner.applyEntry(buildTaskEntry({ steps: [step] }));

  await runJobsForDays(31);

  expect(isFileStored()).toBe(true);
});

test('the file of a deleted task is removed after 30 days', async () => {
  const task = await owner.applyEntry(buildTaskEntry({ image_ref: ref }));
  await owner.applyEntry(buildDelete('tasks', task.id));

  await runJobsForDays(31);

  expect(isFileStored()).toBe(false);
});

test('a reservation restarts the grace period', async () => {
  await runJobsForDays(29);

  await reserveFile();
  await runJobsForDays(29);

  expect(isFileStored()).toBe(true);
});

test('a reservation names a file that was removed', async () => {
  await runJobsForDays(31);

  expect((await reserveFile()).body.missing_refs).toEqual([ref]);
});

test('the files of a deleted team are removed without a grace period', async () => {
  await services.pool.query('DELETE FROM teams WHERE id = $1', [owner.teamId]);

  await expiredFilesJob.run(services);

  expect(isFileStored()).toBe(false);
});
