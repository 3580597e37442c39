import { expect, test } from 'vitest';
import {
  createConsumer,
  createItem,
  createPairedTeam,
} from './support/clients.js';
import {
  buildCompletionEntry,
  buildDelete,
  buildExceptionEntry,
  buildReorder,
  buildUndoEntry,
  buildUpdate,
} from './support/entries.js';
import { services, START_TIME } from './support/testServer.js';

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

test("a reorder of an item included from someone else's list is sent", async () => {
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

test('an edit sends only the item and its person', async () => {
  const { owner, consumer, item, device } = await createPairedTeam();
  await createItem(owner, consumer);
  const { cursor } = await device.readPage();

  await owner.applyEntry(
    buildUpdate('list_items', item.id, { daily_time: '08:00' }),
  );

  expect((await device.readPage({ since: cursor })).rows).toEqual({
    consumers: [expect.objectContaining({ id: consumer.id })],
    list_items: [expect.objectContaining({ id: item.id, daily_time: '08:00' })],
  });
});

test('a removed completion arrives as a tombstone', async () => {
  const { owner, item, device } = await createPairedTeam();
  const doneEntry = buildCompletionEntry(item);
  const { id } = await owner.applyEntry(doneEntry);
  const { cursor } = await device.readPage();

  await owner.applyEntry(buildUndoEntry(doneEntry));

  expect((await device.readPage({ since: cursor })).rows).toEqual({
    completions: [expect.objectContaining({ id, deleted_at: START_TIME })],
  });
});

test('a new item arrives with its task, which is older than the cursor', async () => {
  const { owner, consumer, device } = await createPairedTeam();
  const { task_id } = await createItem(owner, await createConsumer(owner));
  const { cursor } = await device.readPage();

  await createItem(owner, consumer, { task_id });

  const { rows } = await device.readPage({ since: cursor });
  expect(rows.tasks.map(task => task.id)).toContain(task_id);
});

test('a removed item sends a snapshot without it and its task', async () => {
  const { owner, item, device } = await createPairedTeam();
  const { cursor } = await device.readPage();

  await owner.applyEntry(buildDelete('list_items', item.id));

  const page = await device.readPage({ since: cursor });
  expect(page.is_snapshot).toBe(true);
  expect(Object.keys(page.rows)).toEqual(['teams', 'consumers', 'devices']);
});

test("the team's new name is sent", async () => {
  const { owner, device } = await createPairedTeam();
  const { cursor } = await device.readPage();

  await owner.api
    .patch(`/teams/${owner.teamId}`)
    .send({ name: 'Oak House' })
    .expect(204);

  expect((await device.readPage({ since: cursor })).rows.teams).toMatchObject([
    { name: 'Oak House' },
  ]);
});

test('a cursor of another epoch gets a snapshot', async () => {
  const { item, device } = await createPairedTeam();
  const { cursor } = await device.readPage();

  await services.pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');

  expect(await device.readPage({ since: cursor })).toMatchObject({
    is_snapshot: true,
    rows: { list_items: [{ id: item.id }] },
  });
});
