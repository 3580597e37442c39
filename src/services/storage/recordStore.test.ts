import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/memoryAdapters';
import { generateId } from '../../domain/ids';
import { readCollections, writeChangedRecords } from './recordStore';

test('10,000 rows are stored under 256 keys', async () => {
  const storage = createMemoryStorage();
  const ids = Array.from({ length: 10_000 }, generateId);

  await writeChangedRecords(
    storage,
    {},
    { completions: Object.fromEntries(ids.map(id => [id, { id }])) },
  );

  expect(await storage.getAllKeys()).toHaveLength(256);
});

test('a changed row rewrites only its bucket', async () => {
  const storage = createMemoryStorage();

  await writeChangedRecords(
    storage,
    { tasks: { aa1: 'first', aa2: 'second', bb1: 'third' } },
    { tasks: { aa1: 'changed', aa2: 'second', bb1: 'third' } },
  );

  expect(await readCollections(storage)).toEqual({
    tasks: { aa1: 'changed', aa2: 'second' },
  });
});

test('any sequence of writes reads back as its last state', async () => {
  const recordsArbitrary = fc.dictionary(
    fc.constantFrom('aa1', 'aa2', 'aa3', 'ab1', 'bb1', 'bb2'),
    fc.integer({ min: 0, max: 2 }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(recordsArbitrary), async states => {
      const storage = createMemoryStorage();
      let storedTasks = {};
      for (const tasks of states) {
        await writeChangedRecords(storage, { tasks: storedTasks }, { tasks });
        storedTasks = tasks;
      }

      expect((await readCollections(storage)).tasks ?? {}).toEqual(storedTasks);
    }),
    { seed: 1 },
  );
});
