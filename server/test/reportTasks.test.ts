import { expect, test } from 'vitest';
import { createPerson, setDay } from './support/reports.js';

async function readTask(dailyCompletions, todayIndex = 7) {
  const maya = await createPerson();
  for (const [dayIndex, fields] of dailyCompletions.entries()) {
    await maya.completeItems(maya.items, [dayIndex], fields);
  }
  setDay(todayIndex);
  return (await maya.readReport('/reports/person', { week_count: 4 })).tasks[0];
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
