import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/memoryAdapters';
import { generateId } from '../../domain/ids';
import { RecordStore } from './recordStore';

function indexById(rows) {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}

function buildRows(rowCount, fields) {
  return indexById(
    Array.from({ length: rowCount }, () => ({ id: generateId(), ...fields })),
  );
}

async function countStoredKeys(collections) {
  const storage = createMemoryStorage();
  await new RecordStore(storage).writeCollections(collections);
  return storage.values.size;
}

test('10,000 tasks are stored under 256 keys', async () => {
  expect(await countStoredKeys({ tasks: buildRows(10_000) })).toBe(256);
});

test.each([
  [250, 1],
  [251, 2],
  [1000, 4],
])(
  '%i completions of one person are stored under %i keys',
  async (rowCount, expectedCount) => {
    const completions = buildRows(rowCount, { consumer_id: generateId() });

    expect(await countStoredKeys({ completions })).toBe(expectedCount);
  },
);

test('a changed row rewrites only its bucket', async () => {
  const storage = createMemoryStorage();
  const recordStore = new RecordStore(storage);
  const tasks = indexById([{ id: 'aa1' }, { id: 'aa2' }, { id: 'bb1' }]);
  await recordStore.writeCollections({ tasks });
  const setMany = jest.spyOn(storage, 'setMany');

  await recordStore.writeCollections({
    tasks: { ...tasks, aa1: { id: 'aa1', title: 'Changed' } },
  });

  expect(Object.keys(setMany.mock.calls.at(-1)[0])).toEqual(['tasks/aa']);
});

test('a field that only some rows have is null in the others', async () => {
  const storage = createMemoryStorage();
  const tasks = indexById([{ id: 'aa1' }, { id: 'aa2', title: 'Sweep' }]);

  await new RecordStore(storage).writeCollections({ tasks });

  expect((await new RecordStore(storage).readCollections()).tasks).toEqual({
    aa1: { id: 'aa1', title: null },
    aa2: { id: 'aa2', title: 'Sweep' },
  });
});

test('a deleted row is removed from the key that it was read from', async () => {
  const storage = createMemoryStorage();
  const row = { id: 'aa1', consumer_id: 'first' };
  await storage.setMany({
    'list_items/aa': JSON.stringify({ ids: [row.id], records: [row] }),
  });
  const recordStore = new RecordStore(storage);
  await recordStore.readCollections();

  await recordStore.writeCollections({ list_items: {} });

  expect(await storage.getAll()).toEqual({});
});

test.each(['list_items', 'outbox', 'drafts'])(
  'any sequence of writes to %s reads back as its last state',
  async collectionName => {
    const rows = ['aa1', 'aa2', 'bb1'].flatMap(id => [
      { id, consumer_id: 'first', position: 0 },
      { id, consumer_id: 'first', position: 1 },
      { id, consumer_id: 'second', position: 0 },
    ]);
    const stateArbitrary = fc.shuffledSubarray(rows).map(indexById);

    await fc.assert(
      fc.asyncProperty(
        fc.array(stateArbitrary, { minLength: 1 }),
        async states => {
          const storage = createMemoryStorage();
          const recordStore = new RecordStore(storage);
          for (const records of states) {
            await recordStore.writeCollections({ [collectionName]: records });
          }

          const collections = await new RecordStore(storage).readCollections();
          expect(collections[collectionName] ?? {}).toEqual(states.at(-1));
        },
      ),
      { seed: 1 },
    );
  },
);
