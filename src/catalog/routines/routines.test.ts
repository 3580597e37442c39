import { findCatalogTask } from '../catalogTasks';
import { ROUTINES } from './routines';

test('there are at least 12 routines', () => {
  expect(ROUTINES.length).toBeGreaterThanOrEqual(12);
});

test('routine titles are unique', () => {
  expect(new Set(ROUTINES.map(({ title }) => title)).size).toBe(
    ROUTINES.length,
  );
});

describe.each(ROUTINES)('$title', ({ items, age, pictureTaskKey }) => {
  const taskKeys = items.map(item => item.taskKey);
  const times = items.flatMap(item => item.suggestedTime ?? []);

  test('every task is in the catalog', () => {
    expect(taskKeys.filter(key => !findCatalogTask(key))).toEqual([]);
  });

  test('no task repeats', () => {
    expect([...new Set(taskKeys)]).toEqual(taskKeys);
  });

  test('every task suits every age band of the routine', () => {
    const unsuitableKeys = taskKeys.filter(key =>
      age.some(ageBand => !findCatalogTask(key).age.includes(ageBand)),
    );

    expect(unsuitableKeys).toEqual([]);
  });

  test('the picture belongs to one of its tasks', () => {
    expect(taskKeys).toContain(pictureTaskKey);
  });

  test('suggested times have the format HH:mm', () => {
    expect(
      times.filter(time => !/^([01]\d|2[0-3]):[0-5]\d$/.test(time)),
    ).toEqual([]);
  });

  test('suggested times are in ascending order', () => {
    expect(times).toEqual([...times].sort());
  });
});
