import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorageAdapter } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const MANY_VALUES = Object.fromEntries(
  Array.from({ length: 2500 }, (_, index) => [`rows/${index}`, `"${index}"`]),
);

function bindVariables(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

function createAndroid11Database() {
  const rows = new Map();
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(bindVariables(keys).map(key => [key, rows.get(key)])),
    setMany: jest.fn(async values =>
      bindVariables(Object.keys(values)).forEach(key =>
        rows.set(key, values[key]),
      ),
    ),
    removeMany: jest.fn(async keys =>
      bindVariables(keys).forEach(key => rows.delete(key)),
    ),
  };
}

function readAfterRestart() {
  return createStorageAdapter().getAll();
}

let database;
let journal;
let storage;
beforeEach(() => {
  database = createAndroid11Database();
  journal = createAndroid11Database();
  const databases = { steplark: database, steplark_journal: journal };
  createAsyncStorage.mockImplementation(name => databases[name]);
  storage = createStorageAdapter();
});

async function interruptLargeWrite() {
  database.setMany
    .mockImplementationOnce(database.setMany.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(storage.setMany(MANY_VALUES)).rejects.toThrow('disk I/O error');
}

test('more than 999 keys are written and read', async () => {
  await storage.setMany(MANY_VALUES);

  expect(await readAfterRestart()).toEqual(MANY_VALUES);
});

test('more than 999 keys are removed', async () => {
  await storage.setMany(MANY_VALUES);

  await storage.removeMany(Object.keys(MANY_VALUES));

  expect(await readAfterRestart()).toEqual({});
});

test('a small write does not use the journal', async () => {
  await storage.setMany({ 'rows/1': '"1"' });

  expect(journal.setMany).not.toHaveBeenCalled();
});

test('a large write that fails before its commit changes nothing', async () => {
  journal.setMany.mockRejectedValueOnce(new Error('disk is full'));

  await expect(storage.setMany(MANY_VALUES)).rejects.toThrow('disk is full');

  expect(await readAfterRestart()).toEqual({});
});

test('a large write that is interrupted after its commit is completed', async () => {
  await interruptLargeWrite();

  expect(await readAfterRestart()).toEqual(MANY_VALUES);
});

test('an interrupted write does not overwrite a later one', async () => {
  await interruptLargeWrite();

  await storage.setMany({ 'rows/2000': '"later"' });

  expect((await readAfterRestart())['rows/2000']).toBe('"later"');
});
