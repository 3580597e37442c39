import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deriveId } from '../src/outbox/derivedIds.js';
import {
  createConsumer,
  createItem,
  createPairedTeam,
  createTeamOwner,
} from './support/clients.js';
import {
  buildCompletionEntry,
  buildConsumerEntry,
  buildDelete,
  buildPermanentMove,
  buildReorder,
  buildTaskEntry,
  buildUndoEntry,
  buildUpdate,
} from './support/entries.js';
import { clock, START_TIME } from './support/testServer.js';

describe('batch', () => {
  test('a replayed entry changes nothing', async () => {
    const { owner, item } = await createPairedTeam();
    const entry = buildUpdate('list_items', item.id, { daily_time: '08:00' });
    await owner.applyEntry(entry);
    await owner.applyEntry(
      buildUpdate('list_items', item.id, { daily_time: '09:00' }),
    );

    expect((await owner.sendEntry(entry)).status).toBe('duplicate');
    expect(await owner.readLiveRows('list_items')).toMatchObject([
      { daily_time: '09:00' },
    ]);
  });

  test('bad entries do not block the others', async () => {
    const owner = await createTeamOwner();

    const results = await owner.sendEntries([
      buildConsumerEntry({ display_name: 'NUL \0' }),
      buildUpdate('consumers', randomUUID(), { display_name: 'Unknown' }),
      { ...buildConsumerEntry(), team_id: randomUUID() },
      buildConsumerEntry(),
    ]);

    expect(results.map(result => result.error_code ?? result.status)).toEqual([
      'invalid_request',
      'not_found',
      'forbidden',
      'applied',
    ]);
  });

  test('text that looks like SQL is stored as text', async () => {
    const owner = await createTeamOwner();
    const name = "Zoë'); DROP TABLE consumers; --";

    await createConsumer(owner, { display_name: name });

    expect(await owner.readLiveRows('consumers')).toMatchObject([
      { display_name: name },
    ]);
  });
});

describe('conflicts', () => {
  test('an update older than the row is stale', async () => {
    const { owner, item } = await createPairedTeam();

    const result = await owner.sendEntry({
      ...buildUpdate('list_items', item.id, { daily_time: '08:00' }),
      updated_at: '2027-01-12T14:59:59.999Z',
    });

    expect(result.status).toBe('stale');
  });

  test('a future stamp is clamped to the server time', async () => {
    const { owner, item } = await createPairedTeam();

    await owner.applyEntry({
      ...buildUpdate('list_items', item.id, { choosable: true }),
      updated_at: '2030-01-01T00:00:00.000Z',
    });

    expect(await owner.readLiveRows('list_items')).toMatchObject([
      { updated_at: START_TIME },
    ]);
  });

  test('a reorder does not make an earlier change of time stale', async () => {
    const { owner, consumer, item } = await createPairedTeam();
    clock.advanceMinutes(10);
    await owner.applyEntry(buildReorder(consumer.id, [item.id]));

    const result = await owner.sendEntry({
      ...buildUpdate('list_items', item.id, { daily_time: '08:00' }),
      updated_at: START_TIME,
    });

    expect(result.status).toBe('applied');
  });

  test('a reorder skips an item that was reassigned', async () => {
    const { owner, consumer, item, device } = await createPairedTeam();
    const keptItem = await createItem(owner, consumer, { position: 1 });
    const otherConsumer = await createConsumer(owner);
    await owner.applyEntry(buildPermanentMove(item, otherConsumer));

    await device.applyEntry(buildReorder(consumer.id, [keptItem.id, item.id]));

    const items = await owner.readLiveRows('list_items');
    expect(items.find(row => row.id === item.id)).toMatchObject({
      consumer_id: otherConsumer.id,
      position: 0,
    });
  });
});

describe('completions', () => {
  test('a second Done does not overwrite the first', async () => {
    const { owner, item, device } = await createPairedTeam();
    await device.applyEntry(buildCompletionEntry(item, { prompts: 1 }));

    const result = await owner.sendEntry(
      buildCompletionEntry(item, { prompts: 5 }),
    );

    expect(result.status).toBe('duplicate');
    expect(await owner.readLiveRows('completions')).toMatchObject([
      { prompts: 1 },
    ]);
  });

  test('Done, Undo, Done leaves one completion', async () => {
    const { item, device } = await createPairedTeam();
    const firstEntry = buildCompletionEntry(item);

    await device.sendEntries([
      firstEntry,
      buildUndoEntry(firstEntry),
      buildCompletionEntry(item, { prompts: 2 }),
    ]);

    expect(await device.readLiveRows('completions')).toMatchObject([
      { prompts: 2 },
    ]);
  });

  test("an Undo does not remove another phone's Done", async () => {
    const { owner, item, device } = await createPairedTeam();
    await device.applyEntry(buildCompletionEntry(item));
    const offlineEntry = buildCompletionEntry(item);

    await owner.sendEntries([offlineEntry, buildUndoEntry(offlineEntry)]);

    expect(await owner.readLiveRows('completions')).toHaveLength(1);
  });

  test('a late Undo does not remove a later Done of the same phone', async () => {
    const { owner, item, device } = await createPairedTeam();
    const firstEntry = buildCompletionEntry(item);
    const secondEntry = buildCompletionEntry(item, {
      ...firstEntry.payload,
      completed_at: '2027-01-12T15:05:00.000Z',
    });
    await device.sendEntries([
      firstEntry,
      buildUndoEntry(firstEntry),
      secondEntry,
    ]);

    await owner.sendEntry(buildUndoEntry(firstEntry));

    expect(await owner.readLiveRows('completions')).toHaveLength(1);
  });

  test('a completion of a removed item is accepted', async () => {
    const { owner, item, device } = await createPairedTeam();
    await owner.applyEntry(buildDelete('list_items', item.id));

    expect((await device.sendEntry(buildCompletionEntry(item))).status).toBe(
      'applied',
    );
  });

  test('the work of both people counts when an item was reassigned', async () => {
    const { owner, item, device } = await createPairedTeam();
    const otherConsumer = await createConsumer(owner);
    await owner.applyEntry(buildPermanentMove(item, otherConsumer));
    await owner.applyEntry(
      buildCompletionEntry(item, { consumer_id: otherConsumer.id }),
    );

    await device.sendEntry(buildCompletionEntry(item));

    expect(await owner.readLiveRows('completions')).toHaveLength(2);
  });

  test('an id that is not derived is rejected', async () => {
    const { item, device } = await createPairedTeam();

    const result = await device.sendEntry({
      ...buildCompletionEntry(item),
      row_id: randomUUID(),
    });

    expect(result.error_code).toBe('invalid_request');
  });
});

describe('tasks', () => {
  test('a built-in task cannot be edited', async () => {
    const owner = await createTeamOwner();
    const taskId = deriveId(owner.teamId, 'brush-teeth');
    await owner.applyEntry(
      buildTaskEntry({ source: 'builtin', builtin_key: 'brush-teeth' }, taskId),
    );

    const result = await owner.sendEntry(
      buildUpdate('tasks', taskId, { title: 'Changed' }),
    );

    expect(result.error_code).toBe('forbidden');
  });

  test('deleting a task removes it from every list', async () => {
    const { owner, item } = await createPairedTeam();

    await owner.applyEntry(buildDelete('tasks', item.task_id));

    expect(await owner.readLiveRows('list_items')).toEqual([]);
  });
});

test('deleting a consumer revokes their device', async () => {
  const { owner, consumer, device } = await createPairedTeam();

  await owner.applyEntry(buildDelete('consumers', consumer.id));

  expect((await device.api.get('/sync')).body.error.code).toBe(
    'access_revoked',
  );
});
