import { describe, expect, test } from 'vitest';
import { pairDevice } from './support/clients.js';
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

describe('tasks', () => {
  async function readTask(dailyCompletions, todayIndex = 7) {
    const maya = await createPerson();
    for (const [dayIndex, fields] of dailyCompletions.entries()) {
      await maya.completeItems(maya.items, [dayIndex], fields);
    }
    setDay(todayIndex);
    return (await maya.readReport('/reports/person', { week_count: 4 }))
      .tasks[0];
  }

  test('a task has its rate and prompts for each week', async () => {
    expect(await readTask([{ prompts: 1 }, { prompts: 2 }])).toMatchObject({
      weekly_completion_percents: [null, null, 29, null],
      weekly_average_prompts: [null, null, 1.5, null],
    });
  });

  test('prompts are summed per step', async () => {
    const task = await readTask([
      { prompts: 3, step_prompts: { rinse: 2, dry: 1 } },
      { prompts: 1, step_prompts: { rinse: 1 } },
    ]);

    expect(task.step_prompts).toEqual({ rinse: 3, dry: 1 });
  });

  test('step prompts older than 4 weeks are left out', async () => {
    const task = await readTask(
      [
        { prompts: 1, step_prompts: { rinse: 1 } },
        { prompts: 1, step_prompts: { dry: 1 } },
      ],
      28,
    );

    expect(task.step_prompts).toEqual({ dry: 1 });
  });

  test.each([
    [[0, 0, 0, 0], false],
    [[2, 0, 0, 0, 0, 0], true],
    [[0, 0, 0, 0, 0, 1], false],
    [[0, 0, 1, 0, 0, 0, 0], false],
  ])(
    'after prompts of %j, needs_no_replays is %s',
    async (promptCounts, expected) => {
      const task = await readTask(promptCounts.map(prompts => ({ prompts })));

      expect(task.needs_no_replays).toBe(expected);
    },
  );

  test('items that a caregiver marked done do not make a streak', async () => {
    const task = await readTask(Array(5).fill({ source: 'caregiver' }));

    expect(task.needs_no_replays).toBe(false);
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

describe('refusals', () => {
  test.each([0, 5, 520, 'all'])(
    'week_count %s is refused with the allowed values',
    async week_count => {
      const maya = await createPerson();

      expect(
        (await maya.readReport('/reports/person', { week_count })).error,
      ).toEqual({
        code: 'invalid_request',
        message: 'query.week_count: must be one of 4, 8, 26, 52',
      });
    },
  );

  test.each([
    ['2027-01-05', 'must be a Monday'],
    ['2027-01-11', 'must not be later than the current week'],
    ['soon', 'Invalid ISO date'],
  ])('week_start %s is refused: %s', async (week_start, expected) => {
    const maya = await createPerson();

    expect(
      (await maya.readReport('/reports/week', { week_start })).error.message,
    ).toContain(expected);
  });

  test.each(['person', 'week', 'pdf', 'csv'])(
    "/reports/%s does not find another team's person",
    async name => {
      const maya = await createPerson();
      const { consumer } = await createPerson();

      const { error } = await maya.readReport(`/reports/${name}`, {
        consumer_id: consumer.id,
        week_start: MONDAY,
      });

      expect(error.code).toBe('not_found');
    },
  );

  test.each([
    ['person', 200],
    ['team', 403],
  ])(
    'a paired device that names its person reads /reports/%s with status %i',
    async (name, expected) => {
      const { owner, consumer } = await createPerson();
      const device = await pairDevice(owner, consumer);

      const { status } = await device.api
        .get(`/reports/${name}`)
        .query({ team_id: owner.teamId, consumer_id: consumer.id });

      expect(status).toBe(expected);
    },
  );
});
