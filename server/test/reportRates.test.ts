import { expect, test } from 'vitest';
import { createTeamOwner, pairDevice } from './support/clients.js';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildDayMove,
  buildDelete,
  buildExceptionEntry,
  buildPermanentMove,
  buildUndoEntry,
  buildUpdate,
} from './support/entries.js';
import {
  addPerson,
  createPerson,
  getDate,
  MONDAY,
  setDay,
} from './support/reports.js';
import { clock } from './support/testServer.js';

const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6];

test.each(
  WHOLE_WEEK.flatMap(firstDay => [
    [firstDay, 6],
    [firstDay, 7],
  ]),
)(
  '4 of 5 on 7 days from weekday index %i is 80%%, read %i days later',
  async (firstDay, elapsedDays) => {
    setDay(firstDay);
    const maya = await addPerson(await createTeamOwner(), Array(5).fill({}));
    await maya.completeItems(
      maya.items.slice(1),
      WHOLE_WEEK.map(day => firstDay + day),
    );
    setDay(firstDay + elapsedDays);

    const { latest_week, weeks } = await maya.readReport('/reports/person');

    expect(latest_week.figures.completion_percent).toBe(80);
    expect(new Set(weeks.map(week => week.figures.completion_percent))).toEqual(
      new Set([null, 80]),
    );
  },
);

test('items on Monday, Wednesday and Friday, all done, are 100%', async () => {
  const maya = await createPerson([{ weekdays: [1, 3, 5] }]);
  await maya.completeItems(maya.items, [0, 2, 4]);
  setDay(7);

  expect(await maya.readRate()).toBe(100);
});

test('1 of 1 on Monday and 1 of 4 on Tuesday is 63%', async () => {
  const maya = await createPerson([
    { on_date: MONDAY },
    ...Array(4).fill({ on_date: getDate(1) }),
  ]);
  await maya.completeItems([maya.items[0]], [0]);
  await maya.completeItems([maya.items[1]], [1]);
  setDay(7);

  expect(await maya.readRate()).toBe(63);
});

test('reassigning on Thursday leaves Monday to Wednesday unchanged for both people', async () => {
  const maya = await createPerson();
  const rosa = await addPerson(maya.owner, [{}]);
  await maya.completeItems(maya.items, [0, 1]);
  await rosa.completeItems(rosa.items, [0, 1, 2]);
  setDay(3);

  await maya.owner.applyEntry(buildPermanentMove(maya.items[0], rosa.consumer));

  expect([await maya.readRate(), await rosa.readRate()]).toEqual([67, 100]);
});

test.each([
  [
    'editing an item',
    item => buildUpdate('list_items', item.id, { weekdays: [1] }),
  ],
  ['removing an item', item => buildDelete('list_items', item.id)],
  ['deleting its task', item => buildDelete('tasks', item.task_id)],
])('%s leaves past days unchanged', async (_name, buildEntry) => {
  const maya = await createPerson();
  await maya.completeItems(maya.items, [0]);
  setDay(4);

  await maya.owner.applyEntry(buildEntry(maya.items[0]));

  expect(await maya.readRate()).toBe(25);
});

test('a choosable item counts only on the day that it was picked', async () => {
  const maya = await createPerson([{ choosable: true }]);
  await maya.owner.applyEntry(
    buildExceptionEntry(maya.items[0], { local_date: MONDAY, kind: 'include' }),
  );
  setDay(7);

  expect((await maya.readWeek()).counts.item_count).toBe(1);
});

test('a day off is left out', async () => {
  const maya = await createPerson();
  await maya.completeItems(maya.items, [0]);
  await maya.owner.applyEntry(buildAbsenceEntry(maya.consumer.id, getDate(1)));
  setDay(2);

  expect(await maya.readRate()).toBe(100);
});

test('an item moved "Just today" counts for the other person on that day only', async () => {
  const maya = await createPerson();
  const rosa = await addPerson(maya.owner);
  await maya.owner.applyEntry(
    buildDayMove(maya.items[0], rosa.consumer, {
      day_timestamp: clock.getTime().toISOString(),
    }),
  );
  setDay(7);

  expect((await maya.readWeek()).counts.item_count).toBe(6);
  expect((await rosa.readWeek()).counts.item_count).toBe(1);
});

test('a day with the phone off counts as 0%', async () => {
  const maya = await createPerson();
  setDay(1);

  expect(await maya.readRate()).toBe(0);
});

test('a completion synced three days late counts on the day that it was made', async () => {
  const maya = await createPerson([{ on_date: getDate(5) }]);
  const device = await pairDevice(maya.owner, maya.consumer);
  setDay(8);

  await device.applyEntry(
    buildCompletionEntry(maya.items[0], { local_date: getDate(5) }),
  );

  expect([await maya.readRate(), await maya.readRate(getDate(7))]).toEqual([
    100,
    null,
  ]);
});

test.each([
  ['starts', '2027-03-08', '2027-03-15T05:00:00.000Z'],
  ['ends', '2027-11-01', '2027-11-08T06:00:00.000Z'],
])(
  'the week in which daylight saving %s ends at local midnight',
  async (_name, weekStart, midnight) => {
    clock.setTime(`${weekStart}T18:00:00.000Z`);
    const maya = await addPerson(await createTeamOwner(), [{}]);

    clock.setTime(Date.parse(midnight) - 1);
    expect(await maya.readWeek(weekStart)).toMatchObject({
      is_current: true,
      counts: { item_count: 6 },
    });
    clock.setTime(midnight);
    expect(await maya.readWeek(weekStart)).toMatchObject({
      is_current: false,
      counts: { item_count: 7 },
    });
  },
);

test('a completed item counts as listed on a day off', async () => {
  const maya = await createPerson([{}, {}]);
  await maya.owner.applyEntry(buildAbsenceEntry(maya.consumer.id, MONDAY));

  await maya.completeItems([maya.items[0]], [0]);

  expect((await maya.readWeek()).counts).toMatchObject({
    item_count: 1,
    completion_count: 1,
  });
});

test('today counts from its first completion', async () => {
  const maya = await createPerson([{}, {}]);
  expect(await maya.readRate()).toBeNull();

  await maya.completeItems([maya.items[0]], [0]);

  expect(await maya.readRate()).toBe(50);
});

test('a removed completion does not count', async () => {
  const maya = await createPerson();
  const completion = buildCompletionEntry(maya.items[0], {
    local_date: MONDAY,
  });
  await maya.owner.sendEntries([completion, buildUndoEntry(completion)]);
  setDay(1);

  expect(await maya.readRate()).toBe(0);
});

test.each([
  [1, 100],
  [2, null],
])(
  'after a complete Monday and %i of 2 items today, percent_without_today is %s',
  async (itemCount, expectedPercent) => {
    const maya = await createPerson([{}, {}]);
    setDay(1);
    await maya.completeItems(maya.items, [0]);

    await maya.completeItems(maya.items.slice(0, itemCount), [1]);

    expect((await maya.readWeek()).percent_without_today).toBe(expectedPercent);
  },
);
