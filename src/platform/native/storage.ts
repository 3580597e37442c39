import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageAdapter } from '../adapters';

// The library binds one SQL variable per key. SQLite allows 999 before Android 12.
const MAX_KEYS_PER_CALL = 999;
// Android cannot read a value of more than 2 MB.
const ENTRIES_PER_JOURNAL_RECORD = 100;

function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * A write of more than MAX_KEYS_PER_CALL keys stays atomic through a journal: one call commits it
 * there, and an interrupted copy to the database resumes before the next operation.
 * Operations must not overlap.
 */
export function createStorageAdapter(): StorageAdapter {
  // The library's default export is its legacy store, whose setMany is not atomic on iOS.
  const database = createAsyncStorage('steplark');
  const journal = createAsyncStorage('steplark_journal');

  async function writeJournal(entries: [string, string][]): Promise<void> {
    const records = splitIntoBatches(entries, ENTRIES_PER_JOURNAL_RECORD).map(
      (batch, index) => [index, JSON.stringify(Object.fromEntries(batch))],
    );
    await journal.setMany(Object.fromEntries(records));
  }

  async function applyJournal(): Promise<void> {
    for (const key of await journal.getAllKeys()) {
      await database.setMany(JSON.parse((await journal.getItem(key)) ?? '{}'));
      await journal.removeItem(key);
    }
  }

  return {
    async getAllKeys() {
      await applyJournal();
      return database.getAllKeys();
    },

    async getMany(keys) {
      await applyJournal();
      const results = await Promise.all(
        splitIntoBatches(keys, MAX_KEYS_PER_CALL).map(batch =>
          database.getMany(batch),
        ),
      );
      return Object.assign({}, ...results);
    },

    async setMany(values) {
      await applyJournal();
      const entries = Object.entries(values);
      if (entries.length <= MAX_KEYS_PER_CALL) {
        return database.setMany(values);
      }
      await writeJournal(entries);
      await applyJournal();
    },

    async removeMany(keys) {
      await applyJournal();
      for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        await database.removeMany(batch);
      }
    },
  };
}
