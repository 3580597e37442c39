import { describe, expect, test } from 'vitest';
import { buildAbsenceEntry, buildDelete } from './support/entries.js';
import {
  addPerson,
  createPerson,
  getDate,
  MONDAY,
  setDay,
} from './support/reports.js';

describe('figures', () => {
  test('prompts are averaged over completed tasks', async () => {
    const maya = await createPerson([{}, {}, {}]);
    await maya.completeItems([maya.items[0]], [0], { prompts: 3 });
    await maya.completeItems([maya.items[1]], [0]);

    expect((await maya.readWeek()).figures.average_prompts).toBe(1.5);
  });

  test('late and missed timed items are not on time', async () => {
    const maya = await createPerson([{ daily_time: '08:00' }, {}]);
    await maya.completeItems(maya.items, [0]);
    await maya.completeItems([maya.items[0]], [1], { overdue: true });
    setDay(3);

    expect((await maya.readWeek()).figures.on_time_percent).toBe(33);
  });

  test('an item due later today does not lower the on-time share', async () => {
    const maya = await createPerson([
      { daily_time: '08:00' },
      { daily_time: '20:00' },
    ]);
    await maya.completeItems([maya.items[0]], [0]);

    expect((await maya.readWeek()).figures.on_time_percent).toBe(100);
  });

  test('a timed item that was done and then removed stays timed', async () => {
    const maya = await createPerson([{ daily_time: '08:00' }]);
    await maya.completeItems(maya.items, [0]);
    await maya.owner.applyEntry(buildDelete('list_items', maya.items[0].id));

    expect((await maya.readWeek()).counts.on_time_count).toBe(1);
  });
});

describe('changes', () => {
  test('only finished days are compared with the previous week', async () => {
    const maya = await createPerson(Array(2).fill({ weekdays: [1, 2] }));
    await maya.completeItems([maya.items[0]], [0, 1, 8], { prompts: 3 });
    await maya.completeItems(maya.items, [7], { prompts: 1 });
    setDay(8);

    expect((await maya.readWeek(getDate(7))).changes).toEqual({
      completion_percent: 50,
      average_prompts: -2,
      on_time_percent: null,
    });
  });

  test.each([
    ['previous', 0],
    ['current', 7],
  ])(
    'there is none when the %s week has no finished day',
    async (_name, dayIndex) => {
      const maya = await createPerson();
      await maya.completeItems(maya.items, [0, 7]);
      setDay(7);

      expect(
        (await maya.readWeek(getDate(dayIndex))).changes.completion_percent,
      ).toBeNull();
    },
  );

  test("a range's first week is compared with the week before the range", async () => {
    const maya = await createPerson([{ weekdays: [1] }]);
    await maya.completeItems(maya.items, [7]);
    setDay(28);

    const { weeks } = await maya.readReport('/reports/person', {
      week_count: 4,
    });

    expect(weeks[0].changes.completion_percent).toBe(100);
  });
});

test('a week lists its days up to today, with their items', async () => {
  const maya = await createPerson([{ position: 0 }, { position: 1 }]);
  await maya.completeItems([maya.items[0]], [0], { prompts: 2 });
  await maya.owner.applyEntry(buildAbsenceEntry(maya.consumer.id, getDate(1)));
  setDay(2);

  const { days } = await maya.readReport('/reports/week', {
    week_start: MONDAY,
  });

  expect(days).toMatchObject([
    {
      completion_percent: 50,
      items: [
        { prompts: 2, completed_at: expect.any(String) },
        { completed_at: null },
      ],
    },
    { completion_percent: null, is_day_off: true, items: [] },
    { completion_percent: null, items: [{}, {}] },
  ]);
});

describe('the team', () => {
  test('people are ordered by name, not by rate', async () => {
    const zoe = await createPerson([{}], { display_name: 'Zoe' });
    const emile = await addPerson(zoe.owner, [], { display_name: 'Émile' });
    await zoe.completeItems(zoe.items, [0]);

    const { people } = await zoe.readReport('/reports/team');

    expect(people.map(person => person.consumer_id)).toEqual([
      emile.consumer.id,
      zoe.consumer.id,
    ]);
  });

  test('a crew that is read in several transactions keeps its order and figures', async () => {
    const people = [await createPerson([{}], { display_name: 'A' })];
    for (const display_name of 'BCDEFGHIJKLMNOPQ') {
      people.push(await addPerson(people[0].owner, [{}], { display_name }));
    }
    await people[11].completeItems(people[11].items, [0]);

    const report = await people[0].readReport('/reports/team');

    expect(report.people).toMatchObject(
      people.map(({ consumer }, index) => ({
        consumer_id: consumer.id,
        latest_week: { counts: { completion_count: index === 11 ? 1 : 0 } },
      })),
    );
  });

  test("each person's current week follows their own zone", async () => {
    const maya = await createPerson([]);
    await addPerson(maya.owner, [], {
      display_name: 'Yuki',
      timezone: 'Asia/Tokyo',
    });
    setDay(6);

    const { people } = await maya.readReport('/reports/team');

    expect(people.map(person => person.latest_week.week_start)).toEqual([
      MONDAY,
      getDate(7),
    ]);
  });
});
