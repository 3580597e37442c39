import { expect, test } from 'vitest';
import { pairDevice } from '../support/clients.js';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildDayMove,
  buildDelete,
  buildExceptionEntry,
  buildUpdate,
} from '../support/entries.js';
import { clock } from '../support/testServer.js';
import { createCrew, fillList, listExceptions } from './crew.js';

const MOVED_TO_ROSA = ['Daniel 2027-01-12 exclude', 'Rosa 2027-01-12 include'];

test('a day move excludes the owner and includes the target', async () => {
  const { coach, daniel, rosa, item } = await createCrew();

  await coach.applyEntry(buildDayMove(item, rosa));

  expect(await listExceptions(item)).toEqual(MOVED_TO_ROSA);
  expect(await coach.readLiveRows('list_items')).toMatchObject([
    { consumer_id: daniel.id },
  ]);
});

test("the target's paired device receives the item and its task", async () => {
  const { coach, rosa, item } = await createCrew();
  const device = await pairDevice(coach, rosa);

  await coach.applyEntry(buildDayMove(item, rosa));

  expect((await device.readPage()).rows).toMatchObject({
    list_items: [{ id: item.id }],
    tasks: [{ id: item.task_id }],
  });
});

test("a second day move removes the item from the first target's list", async () => {
  const { coach, rosa, tom, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, tom));

  await coach.applyEntry(buildDayMove(item, rosa));

  expect(await listExceptions(item)).toEqual(MOVED_TO_ROSA);
});

test('a second day move changes the list_version of all three people', async () => {
  const { coach, rosa, tom, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, tom));

  await coach.applyEntry(buildDayMove(item, rosa));

  const { rows, team_versions } = await coach.readPage();
  expect(rows.consumers.map(row => row.list_version)).toEqual(
    Array(3).fill(team_versions[coach.teamId]),
  );
});

test('a move back to the owner leaves no exception', async () => {
  const { coach, daniel, rosa, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, rosa));

  await coach.applyEntry(buildDayMove(item, daniel));

  expect(await listExceptions(item)).toEqual([]);
});

test("a choosable item that is moved back stays on the owner's list", async () => {
  const { coach, daniel, rosa, item } = await createCrew({
    itemFields: { choosable: true },
  });
  await coach.applyEntry(buildDayMove(item, rosa));

  await coach.applyEntry(buildDayMove(item, daniel));

  expect(await listExceptions(item)).toEqual(['Daniel 2027-01-12 include']);
});

test('a day move leaves the exceptions of other dates', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(
    buildExceptionEntry(item, { local_date: '2027-01-13', kind: 'exclude' }),
  );

  await coach.applyEntry(buildDayMove(item, rosa));

  expect(await listExceptions(item)).toContain('Daniel 2027-01-13 exclude');
});

test("a day move uses each person's local date", async () => {
  const { coach, rosa, item } = await createCrew({
    rosaFields: { timezone: 'Pacific/Auckland' },
  });

  await coach.applyEntry(buildDayMove(item, rosa));

  expect(await listExceptions(item)).toEqual([
    'Daniel 2027-01-12 exclude',
    'Rosa 2027-01-13 include',
  ]);
});

test('a second day move removes an inclusion in another zone', async () => {
  const { coach, rosa, tom, item } = await createCrew({
    rosaFields: { timezone: 'Pacific/Auckland' },
  });
  await coach.applyEntry(buildDayMove(item, rosa));

  await coach.applyEntry(buildDayMove(item, tom));

  expect(await listExceptions(item)).toEqual([
    'Daniel 2027-01-12 exclude',
    'Tom 2027-01-12 include',
  ]);
});

test.each([
  ['both people', 'America/Chicago', '2027-01-13T06:00:00.000Z'],
  ['the target', 'America/New_York', '2027-01-13T05:30:00.000Z'],
  ['the owner', 'America/Denver', '2027-01-13T06:30:00.000Z'],
])(
  'a day move is rejected after the day has ended for %s',
  async (_people, timezone, arrivalTime) => {
    const { coach, rosa, item } = await createCrew({
      rosaFields: { timezone },
    });
    clock.setTime(arrivalTime);

    expect(await coach.sendEntry(buildDayMove(item, rosa))).toMatchObject({
      error_code: 'day_ended',
    });
    expect(await listExceptions(item)).toEqual([]);
  },
);

test('a day move to an absent person is rejected without any write', async () => {
  const { coach, rosa, tom, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, rosa));
  await coach.applyEntry(buildAbsenceEntry(tom.id));

  expect(await coach.sendEntry(buildDayMove(item, tom))).toMatchObject({
    error_code: 'consumer_absent',
  });
  expect(await listExceptions(item)).toEqual(MOVED_TO_ROSA);
});

test('a day move of a completed item is rejected', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildCompletionEntry(item));

  expect(await coach.sendEntry(buildDayMove(item, rosa))).toMatchObject({
    error_code: 'item_completed',
  });
});

test("a day move does not count toward the target's item limit", async () => {
  const { coach, rosa, item } = await createCrew();
  await fillList(coach, rosa, item.task_id);

  expect(await coach.sendEntry(buildDayMove(item, rosa))).toMatchObject({
    status: 'applied',
  });
});

test("the owner's offline choice of a moved item is stale", async () => {
  const { coach, daniel, rosa, item } = await createCrew({
    itemFields: { choosable: true },
  });
  const device = await pairDevice(coach, daniel);
  await coach.applyEntry(buildDayMove(item, rosa));
  clock.advanceMinutes(5);

  expect(
    await device.sendEntry(buildExceptionEntry(item, { kind: 'include' })),
  ).toMatchObject({ status: 'stale' });
  expect(await listExceptions(item)).toEqual(MOVED_TO_ROSA);
});

test("deleting the owner's exclusion of a moved item is stale", async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, rosa));
  const { row_id } = buildExceptionEntry(item, { kind: 'exclude' });

  expect(
    await coach.sendEntry(buildDelete('schedule_exceptions', row_id)),
  ).toMatchObject({ status: 'stale' });
});

test('a moved item returns to its owner when the target is removed', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, rosa));

  await coach.applyEntry(buildDelete('consumers', rosa.id));

  expect(await listExceptions(item)).toEqual([]);
});

test.each([
  ['time', item => buildUpdate('list_items', item.id, { daily_time: '11:00' })],
  ['task', item => buildUpdate('tasks', item.task_id, { title: 'Sweep' })],
])(
  "an edit of a moved item's %s changes the target's list_version",
  async (_name, buildEntry) => {
    const { coach, rosa, item } = await createCrew();
    await coach.applyEntry(buildDayMove(item, rosa));

    await coach.applyEntry(buildEntry(item));

    const { rows, team_versions } = await coach.readPage();
    expect(rows.consumers.find(row => row.id === rosa.id).list_version).toBe(
      team_versions[coach.teamId],
    );
  },
);
