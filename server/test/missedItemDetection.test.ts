import { describe, expect, test } from 'vitest';
import {
  createConsumer,
  createItem,
  createTeamOwner,
} from './support/clients.js';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildCreate,
  buildDelete,
  buildExceptionEntry,
  buildTaskEntry,
  buildUndoEntry,
  buildUpdate,
} from './support/entries.js';
import {
  createSubscribedTeam,
  runJobAt,
  subscribeToConsumer,
} from './support/missedItems.js';
import { clock } from './support/testServer.js';

const AFTER_DUE_TIME = '2027-01-12T10:10-06:00';
const DEADLINE = '2027-01-12T10:30-06:00';

test.each([
  ['an ordinary day', '10:00', '2027-01-12T10:30-06:00'],
  ['across midnight', '23:45', '2027-01-13T00:15-06:00'],
  ['at a time that daylight saving skips', '02:15', '2027-03-14T03:45-05:00'],
  ['just before the clocks go forward', '01:50', '2027-03-14T03:20-05:00'],
  ['at a time that daylight saving repeats', '01:45', '2027-11-07T01:15-06:00'],
])(
  'an item is missed exactly 30 minutes after its time: %s',
  async (_name, dailyTime, deadline) => {
    const deadlineMs = Date.parse(deadline);
    clock.setTime(deadlineMs);
    clock.advanceMinutes(-240);
    await createSubscribedTeam({ daily_time: dailyTime });

    expect(await runJobAt(deadlineMs - 1000)).toEqual([]);
    expect(await runJobAt(deadlineMs)).toHaveLength(1);
  },
);

test("the due time is in the consumer's zone", async () => {
  await createSubscribedTeam({}, { timezone: 'Asia/Calcutta' });

  expect(await runJobAt('2027-01-13T10:29+05:30')).toEqual([]);
  expect(await runJobAt('2027-01-13T10:30+05:30')).toHaveLength(1);
});

test.each([
  ['completed', item => buildCompletionEntry(item)],
  ['skipped', item => buildExceptionEntry(item, { kind: 'exclude' })],
  ['on a day off', item => buildAbsenceEntry(item.consumer_id)],
  ['deleted', item => buildDelete('list_items', item.id)],
  ['untimed', item => buildUpdate('list_items', item.id, { daily_time: null })],
  [
    'choosable and not picked',
    item => buildUpdate('list_items', item.id, { choosable: true }),
  ],
  [
    'on another weekday',
    item => buildUpdate('list_items', item.id, { weekdays: [1] }),
  ],
])('an item that is %s is not missed', async (_name, buildEntry) => {
  const { owner, item } = await createSubscribedTeam();
  await owner.applyEntry(buildEntry(item));

  expect(await runJobAt(DEADLINE)).toEqual([]);
});

test('an item whose completion was undone is missed', async () => {
  const { owner, item } = await createSubscribedTeam();
  const completion = buildCompletionEntry(item);
  await owner.sendEntries([completion, buildUndoEntry(completion)]);

  expect(await runJobAt(DEADLINE)).toHaveLength(1);
});

test('an item moved for the day is missed only by the consumer who received it', async () => {
  const { owner, item } = await createSubscribedTeam();
  const daniel = await createConsumer(owner, { display_name: 'Daniel' });
  await subscribeToConsumer(owner, daniel);
  await owner.sendEntries([
    buildExceptionEntry(item, { kind: 'exclude' }),
    buildExceptionEntry(item, { kind: 'include', consumer_id: daniel.id }),
  ]);

  expect(await runJobAt(DEADLINE)).toMatchObject([
    { subject: "Daniel hasn't marked “Feed the cat” done" },
  ]);
});

describe('after the due time', () => {
  test('a new item is not missed', async () => {
    const { owner, consumer } = await createSubscribedTeam({
      daily_time: null,
    });
    clock.setTime(AFTER_DUE_TIME);
    await createItem(owner, consumer, { daily_time: '10:00' });

    expect(await runJobAt(DEADLINE)).toEqual([]);
  });

  test('an item that gets that time is not missed until the next day', async () => {
    const { owner, item } = await createSubscribedTeam({ daily_time: '18:00' });
    clock.setTime(AFTER_DUE_TIME);
    await owner.applyEntry(
      buildUpdate('list_items', item.id, { daily_time: '10:00' }),
    );

    expect(await runJobAt(DEADLINE)).toEqual([]);
    expect(await runJobAt('2027-01-13T10:30-06:00')).toHaveLength(1);
  });

  test('a newly picked item is not missed', async () => {
    const { owner, item } = await createSubscribedTeam({ choosable: true });
    clock.setTime(AFTER_DUE_TIME);
    await owner.applyEntry(buildExceptionEntry(item, { kind: 'include' }));

    expect(await runJobAt(DEADLINE)).toEqual([]);
  });

  test('a new subscription gets no e-mail', async () => {
    const owner = await createTeamOwner();
    const consumer = await createConsumer(owner);
    await createItem(owner, consumer, { daily_time: '10:00' });
    clock.setTime(AFTER_DUE_TIME);
    await subscribeToConsumer(owner, consumer).expect(204);

    expect(await runJobAt(DEADLINE)).toEqual([]);
  });

  test('an item whose other weekdays change is still missed', async () => {
    const { owner, item } = await createSubscribedTeam({ weekdays: [2] });
    clock.setTime(AFTER_DUE_TIME);
    await owner.applyEntry(
      buildUpdate('list_items', item.id, { weekdays: [2, 6] }),
    );

    expect(await runJobAt(DEADLINE)).toHaveLength(1);
  });

  test("an item that gets today's weekday is not missed", async () => {
    const { owner, item } = await createSubscribedTeam({ weekdays: [6] });
    clock.setTime(AFTER_DUE_TIME);
    await owner.applyEntry(
      buildUpdate('list_items', item.id, { weekdays: [2, 6] }),
    );

    expect(await runJobAt(DEADLINE)).toEqual([]);
  });

  test('an item whose removal is undone is still missed', async () => {
    const { owner, item } = await createSubscribedTeam();
    const { id, ...fields } = item;
    clock.setTime(AFTER_DUE_TIME);
    await owner.applyEntry(buildDelete('list_items', id));
    await owner.applyEntry(buildCreate('list_items', fields, id));

    expect(await runJobAt(DEADLINE)).toHaveLength(1);
  });

  test('an item that only changes its task is still missed', async () => {
    const { owner, item } = await createSubscribedTeam();
    clock.setTime(AFTER_DUE_TIME);
    const task = await owner.applyEntry(buildTaskEntry());
    await owner.applyEntry(
      buildUpdate('list_items', item.id, { task_id: task.id }),
    );

    expect(await runJobAt(DEADLINE)).toHaveLength(1);
  });
});
