import { describe, expect, test, vi } from 'vitest';
import {
  createConsumer,
  createItem,
  createPairedTeam,
  createTeamOwner,
} from './support/clients.js';
import { sendDeviceStatus } from './support/devices.js';
import {
  buildCompletionEntry,
  buildConsumerEntry,
  buildDelete,
  buildExceptionEntry,
  buildReorder,
  buildUpdate,
} from './support/entries.js';
import { services, START_TIME } from './support/testServer.js';

/** Resolves once the server has subscribed. The page is in the `response` promise. */
async function startLongPoll(client) {
  const { cursor } = await client.readPage();
  const subscribe = vi.spyOn(services.changeListener, 'subscribe');
  const response = client.readPage({ since: cursor, timeout_seconds: 25 });
  await vi.waitFor(() => expect(subscribe).toHaveBeenCalled(), 10_000);
  subscribe.mockRestore();
  return { response };
}

describe('account', () => {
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

  test('a page ends at the end of a version', async () => {
    const { owner, item } = await createPairedTeam();
    for (let batchIndex = 0; batchIndex < 7; batchIndex += 1) {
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

    const firstPage = await owner.readPage();
    const secondPage = await owner.readPage({ since: firstPage.cursor });

    expect([firstPage.rows.completions.length, firstPage.has_more]).toEqual([
      5400,
      true,
    ]);
    expect([secondPage.rows.completions.length, secondPage.has_more]).toEqual([
      900,
      false,
    ]);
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
    await services.pool.query(
      'UPDATE sync_epoch SET epoch = gen_random_uuid()',
    );

    const page = await owner.readPage({ since: cursor });

    expect(page).toMatchObject({
      is_snapshot: true,
      rows: { list_items: [expect.anything()] },
    });
  });
});

describe('paired device', () => {
  test("the snapshot has only its consumer's items and tasks", async () => {
    const { owner, item, device } = await createPairedTeam();
    await createItem(owner, await createConsumer(owner));

    const { rows } = await device.readPage();

    expect(rows).toMatchObject({
      consumers: [{ id: item.consumer_id }],
      list_items: [{ id: item.id }],
      tasks: [{ id: item.task_id }],
    });
  });

  test("the snapshot has an item included from someone else's list", async () => {
    const { owner, consumer, device } = await createPairedTeam();
    const otherItem = await createItem(owner, await createConsumer(owner));

    await owner.applyEntry(
      buildExceptionEntry(otherItem, {
        consumer_id: consumer.id,
        kind: 'include',
      }),
    );

    expect(await device.readLiveRows('list_items')).toHaveLength(2);
  });

  test("a reorder of an item included from someone else's list sends a snapshot", async () => {
    const { owner, consumer, device } = await createPairedTeam();
    const otherConsumer = await createConsumer(owner);
    const firstItem = await createItem(owner, otherConsumer);
    const otherItem = await createItem(owner, otherConsumer, { position: 0 });
    await owner.applyEntry(
      buildExceptionEntry(otherItem, {
        consumer_id: consumer.id,
        kind: 'include',
      }),
    );
    const { cursor } = await device.readPage();

    await owner.applyEntry(
      buildReorder(otherItem.consumer_id, [firstItem.id, otherItem.id]),
    );

    const { rows } = await device.readPage({ since: cursor });
    expect(rows.list_items).toContainEqual(
      expect.objectContaining({ id: otherItem.id, position: 1 }),
    );
  });

  test("another person's completion advances the team version", async () => {
    const { owner, device } = await createPairedTeam();
    const otherItem = await createItem(owner, await createConsumer(owner));
    const { cursor } = await device.readPage();

    await owner.applyEntry(buildCompletionEntry(otherItem));

    expect(await device.readPage({ since: cursor })).toMatchObject({
      is_snapshot: false,
      team_versions: (await owner.readPage()).team_versions,
    });
  });

  test("a change to another person's list sends no snapshot", async () => {
    const { owner, device } = await createPairedTeam();
    const { cursor } = await device.readPage();
    await createItem(owner, await createConsumer(owner));

    expect((await device.readPage({ since: cursor })).is_snapshot).toBe(false);
  });
});

describe('long poll', () => {
  test('returns when a change commits', async () => {
    const { owner, item, device } = await createPairedTeam();
    const { response } = await startLongPoll(device);

    await owner.applyEntry(
      buildUpdate('list_items', item.id, { daily_time: '08:00' }),
    );

    expect((await response).rows.list_items).toMatchObject([
      { daily_time: '08:00' },
    ]);
  });

  test.each(['owner', 'device'])(
    'returns a new completion to the %s',
    async clientName => {
      const team = await createPairedTeam();
      const { response } = await startLongPoll(team[clientName]);

      await team.owner.applyEntry(buildCompletionEntry(team.item));

      expect((await response).rows.completions).toHaveLength(1);
    },
  );

  test("returns a paired device's status to a member", async () => {
    const { owner, consumer, device } = await createPairedTeam();
    const { response } = await startLongPoll(owner);

    await sendDeviceStatus(device, [consumer]);

    expect((await response).rows.devices).toMatchObject([
      { name: 'iPhone', list_version: 3 },
    ]);
  });

  test('returns no rows after its timeout', async () => {
    const owner = await createTeamOwner();
    const { cursor } = await owner.readPage();

    expect(
      (await owner.readPage({ since: cursor, timeout_seconds: 1 })).rows,
    ).toEqual({});
  });

  test('returns a change that committed while LISTEN was disconnected', async () => {
    const owner = await createTeamOwner();
    const { response } = await startLongPoll(owner);
    await services.pool.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );

    await createConsumer(owner);

    expect((await response).rows.consumers).toHaveLength(1);
  });
});
