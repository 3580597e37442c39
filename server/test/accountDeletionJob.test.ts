import { mkdir, rm, writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { getMediaPath } from '../src/media/paths.js';
import { deleteAccount, runDeletionJobs } from './support/accountDeletion.js';
import { createPairedTeam, issuePairingCode } from './support/clients.js';
import {
  dumpDatabase,
  findDumpedRows,
  listTableNames,
} from './support/databaseDump.js';
import { sendDeviceStatus } from './support/devices.js';
import { buildCompletionEntry, buildTaskEntry } from './support/entries.js';
import {
  listMediaFileNames,
  requestDownload,
  uploadFixture,
} from './support/media.js';
import { createMember, sendInvitation } from './support/members.js';
import { subscribeToConsumer } from './support/missedItems.js';
import { createPopulatedTeam } from './support/populatedTeam.js';
import { services } from './support/testServer.js';

// These tables hold only hashes. Rate limits expire within a day.
const HASH_TABLE_PATTERN = /^(rate_limits|revoked_tokens) /;

async function readStoredData() {
  return {
    rows: (await dumpDatabase()).filter(line => !HASH_TABLE_PATTERN.test(line)),
    fileNames: (await listMediaFileNames()).sort(),
  };
}

test('createPopulatedTeam writes a row to every table', async () => {
  await createPopulatedTeam();

  const populatedNames = (await dumpDatabase()).map(line => line.split(' ')[0]);

  expect(new Set([...populatedNames, 'revoked_tokens'])).toEqual(
    new Set(await listTableNames()),
  );
});

test("no row or file of the account remains, and another team's are unchanged", async () => {
  const otherTeam = await createPopulatedTeam();
  const expectedData = await readStoredData();
  const { owner } = await createPopulatedTeam();

  await deleteAccount(owner);

  expect(await readStoredData()).toEqual(expectedData);
  expect(expectedData.fileNames).toContain(otherTeam.mediaRef);
});

test('parallel runs delete every account', async () => {
  const expectedData = await readStoredData();
  for (const { owner } of [
    await createPopulatedTeam(),
    await createPopulatedTeam(),
  ]) {
    await owner.api.delete('/account').expect(204);
  }

  await Promise.all(Array.from({ length: 4 }, runDeletionJobs));

  expect(await readStoredData()).toEqual(expectedData);
});

describe('the next run resumes', () => {
  test('after the connection is lost between deleting the teams and the profile', async () => {
    const expectedData = await readStoredData();
    const { owner } = await createPopulatedTeam();
    await services.pool.query(
      `CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN OLD; END';
       CREATE TRIGGER crash BEFORE DELETE ON profiles EXECUTE FUNCTION terminate_connection()`,
    );
    await deleteAccount(owner);
    expect(await findDumpedRows([owner.teamId])).not.toEqual([]);
    await services.pool.query('DROP FUNCTION terminate_connection CASCADE');

    await runDeletionJobs();

    expect(await readStoredData()).toEqual(expectedData);
  });

  test('after a failure between deleting the rows and the files', async () => {
    const expectedData = await readStoredData();
    const { owner, mediaRef } = await createPopulatedTeam();
    // A directory at the file's path makes its removal fail.
    const mediaPath = getMediaPath(services.config, mediaRef);
    await rm(mediaPath);
    await mkdir(mediaPath);
    await expect(deleteAccount(owner)).rejects.toThrow('EISDIR');
    await rm(mediaPath, { recursive: true });
    await writeFile(mediaPath, 'picture');

    await runDeletionJobs();

    expect(await readStoredData()).toEqual(expectedData);
  });
});

describe("in someone else's team", () => {
  test("no row keeps the account's id, name or address", async () => {
    const { owner, consumer, item } = await createPairedTeam();
    const member = await createMember(owner, 'caregiver');
    await member.api
      .patch('/account')
      .send({ display_name: 'Unique Name' })
      .expect(200);
    await member.applyEntry(
      buildTaskEntry({ image_ref: await uploadFixture(member) }),
    );
    await member.applyEntry(
      buildCompletionEntry(item, { source: 'caregiver' }),
    );
    await sendDeviceStatus(member, [consumer]).expect(204);
    await subscribeToConsumer(member, consumer).expect(204);
    await issuePairingCode(member, consumer);
    await sendInvitation(member);

    await deleteAccount(member);

    expect(
      await findDumpedRows([
        member.profile.id,
        member.profile.email,
        'Unique Name',
      ]),
    ).toEqual([]);
  });

  test("the account's tasks and their files stay", async () => {
    const { owner } = await createPairedTeam();
    const member = await createMember(owner, 'caregiver');
    const task = await member.applyEntry(
      buildTaskEntry({ image_ref: await uploadFixture(member) }),
    );

    await deleteAccount(member);

    expect(await owner.readLiveRows('tasks')).toContainEqual(
      expect.objectContaining({ id: task.id }),
    );
    await requestDownload(owner, task.image_ref).expect(200);
  });

  test("the account's unused files are deleted", async () => {
    const member = await createMember(
      (await createPairedTeam()).owner,
      'caregiver',
    );
    const mediaRef = await uploadFixture(member);

    await deleteAccount(member);

    expect((await readStoredData()).fileNames).not.toContain(mediaRef);
  });

  test("a phone that syncs after the job receives the membership's tombstone", async () => {
    const { owner } = await createPairedTeam();
    const member = await createMember(owner, 'caregiver');
    const { cursor } = await owner.readPage();

    await deleteAccount(member);

    expect(
      (await owner.readPage({ since: cursor })).rows.memberships,
    ).toMatchObject([
      { deleted_at: expect.any(String), display_name: '', email: '' },
    ]);
  });
});
