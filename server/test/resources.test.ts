import { expect, test } from 'vitest';
import { createTeamOwner } from './support/clients.js';
import { buildDelete, buildUpdate } from './support/entries.js';
import { buildResourceEntry, uploadAttachment } from './support/messages.js';

test('an update keeps the fields that it does not name', async () => {
  const owner = await createTeamOwner();
  const resource = await owner.applyEntry(
    buildResourceEntry({ file: await uploadAttachment(owner) }),
  );

  await owner.applyEntry(
    buildUpdate('resources', resource.id, { note: 'Open until 9' }),
  );

  expect(await owner.readLiveRows('resources')).toMatchObject([
    { ...resource, note: 'Open until 9' },
  ]);
});

test('an update can remove the file', async () => {
  const owner = await createTeamOwner();
  const { id } = await owner.applyEntry(
    buildResourceEntry({ file: await uploadAttachment(owner) }),
  );

  await owner.applyEntry(buildUpdate('resources', id, { file: null }));

  expect(await owner.readLiveRows('resources')).toMatchObject([{ file: null }]);
});

test('a deleted resource syncs as a tombstone', async () => {
  const owner = await createTeamOwner();
  const { id } = await owner.applyEntry(buildResourceEntry());
  const { cursor } = await owner.readPage();

  await owner.applyEntry(buildDelete('resources', id));

  expect(
    (await owner.readPage({ since: cursor })).rows.resources,
  ).toMatchObject([{ id, deleted_at: expect.any(String) }]);
});

test.each([
  ['an empty title', { title: ' ' }],
  ['a title of 61 characters', { title: 'a'.repeat(61) }],
  ['a note of 2,001 characters', { note: 'a'.repeat(2001) }],
])('%s is rejected', async (_name, fields) => {
  const owner = await createTeamOwner();

  expect((await owner.sendEntry(buildResourceEntry(fields))).error_code).toBe(
    'invalid_request',
  );
});
