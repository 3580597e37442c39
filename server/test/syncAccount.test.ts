import { expect, test } from 'vitest';
import { holdLock, waitForBlockedQueries } from './faults/locks.js';
import {
  createConsumer,
  createPairedTeam,
  createTeamOwner,
} from './support/clients.js';
import {
  buildCompletionEntry,
  buildConsumerEntry,
  buildDelete,
} from './support/entries.js';
import { services, START_TIME } from './support/testServer.js';

test('a cursor returns only the rows changed since', async () => {
  const { owner, item } = await createPairedTeam();
  const { cursor } = await owner.readPage();
  await owner.applyEntry(buildCompletionEntry(item));

  const page = await owner.readPage({ since: cursor });

  expect(Object.keys(page.rows).sort()).toEqual(['completions', 'teams']);
});

test('a deletion arrives as a tombstone', async () => {
  const { owner, item } = await createPairedTeam();
  const { cursor } = await owner.readPage();
  await owner.applyEntry(buildDelete('list_items', item.id));

  const page = await owner.readPage({ since: cursor });

  expect(page.rows.list_items).toMatchObject([
    { id: item.id, deleted_at: START_TIME },
  ]);
});

test('completions older than a week are left out', async () => {
  const { owner, item } = await createPairedTeam();
  await owner.applyEntry(
    buildCompletionEntry(item, { local_date: '2027-01-01' }),
  );

  expect(await owner.readLiveRows('completions')).toEqual([]);
});

/** Returns the owner of a team that has `batchCount` versions of 900 completions each. */
async function createTeamWithBatches(batchCount) {
  const { owner, item } = await createPairedTeam();
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const dates = Array.from(
      { length: 900 },
      (_, index) => new Date(Date.UTC(2028, 0, batchIndex * 900 + index)),
    );
    await owner.sendEntries(
      dates.map(date =>
        buildCompletionEntry(item, {
          local_date: date.toISOString().slice(0, 10),
        }),
      ),
    );
  }
  return owner;
}

test('a page includes a remainder of fewer than 2,500 rows', async () => {
  const owner = await createTeamWithBatches(13);

  const page = await owner.readPage();

  expect([page.rows.completions.length, page.has_more]).toEqual([
    11_700,
    false,
  ]);
});

test('a page ends at the end of a version', async () => {
  const owner = await createTeamWithBatches(15);

  const firstPage = await owner.readPage();
  const secondPage = await owner.readPage({ since: firstPage.cursor });

  expect([firstPage.rows.completions.length, firstPage.has_more]).toEqual([
    10_800,
    true,
  ]);
  expect([secondPage.rows.completions.length, secondPage.has_more]).toEqual([
    2_700,
    false,
  ]);
});

test('a row that changes while its page is read is on the next page', async () => {
  const { owner, item } = await createPairedTeam();
  const releaseLock = await holdLock(`
    LOCK list_items;
    UPDATE teams SET sync_version = sync_version + 1;
    UPDATE list_items SET sync_version = teams.sync_version FROM teams WHERE teams.id = team_id`);
  const firstPage = owner.readPage();
  await waitForBlockedQueries(1);

  await releaseLock('COMMIT');

  const { has_more, cursor } = await firstPage;
  expect(has_more).toBe(true);
  expect(
    (await owner.readPage({ since: cursor })).rows.list_items,
  ).toMatchObject([{ id: item.id }]);
});

test('a reader misses no row of concurrent writers', async () => {
  const owner = await createTeamOwner();
  const receivedIds = new Set();
  let cursor;
  async function readChanges() {
    const page = await owner.readPage({ since: cursor });
    page.rows.consumers?.forEach(row => receivedIds.add(row.id));
    cursor = page.cursor;
  }

  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 60 }, () => owner.applyEntry(buildConsumerEntry())),
  ).finally(() => {
    isWriting = false;
  });
  while (isWriting) {
    await readChanges();
  }
  await writes;
  await readChanges();

  expect(receivedIds.size).toBe(60);
});

test("another account's cursor gives no access", async () => {
  const { owner } = await createPairedTeam();
  const { cursor } = await owner.readPage();
  await createConsumer(owner);
  const outsider = await createTeamOwner();

  const page = await outsider.readPage({ since: cursor });

  expect(page.rows.consumers).toBeUndefined();
});

test('a cursor of another epoch gets a snapshot', async () => {
  const { owner } = await createPairedTeam();
  const { cursor } = await owner.readPage();
  await services.pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');

  const page = await owner.readPage({ since: cursor });

  expect(page).toMatchObject({
    is_snapshot: true,
    rows: { list_items: [expect.anything()] },
  });
});
