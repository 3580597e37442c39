import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoChunks } from '../../domain/arrays';
import type { StorageAdapter } from '../adapters';

// The library binds one SQL variable per key. SQLite allows 999 before Android 12.
const MAX_KEYS_PER_CALL = 999;

/**
 * A write of more than MAX_KEYS_PER_CALL keys stays atomic through a journal: one call commits it
 * there, and an interrupted copy to the database resumes before the next operation.
 * Operations must not overlap.
 */
export function createStorageAdapter(): StorageAdapter {
  // The library's default export is its legacy store, whose setMany is not atomic on iOS.
  const database = createAsyncStorage('steplark');
  const journal = createAsyncStorage('steplark_journal');

  // Android cannot read a value of more than 2 MB, so the entries are spread over every available key.
  async function writeJournal(entries: [string, string][]): Promise<void> {
    const records: Record<string, string>[] = [];
    entries.forEach(([key, value], index) => {
      (records[index % MAX_KEYS_PER_CALL] ??= {})[key] = value;
    });
    await journal.setMany(
      Object.fromEntries(
        records.map((record, index) => [index, JSON.stringify(record)]),
      ),
    );
  }

  async function applyJournal(): Promise<void> {
    const keys = await journal.getAllKeys();
    if (keys.length === 0) {
      return;
    }
    const entries = Object.values(await journal.getMany(keys)).flatMap(record =>
      Object.entries<string>(JSON.parse(record ?? '{}')),
    );
    for (const batch of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
      await database.setMany(Object.fromEntries(batch));
    }
    await journal.removeMany(keys);
  }

  return {
    async getAll() {
      await applyJournal();
      const keys = await database.getAllKeys();
      const results = await Promise.all(
        splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(batch =>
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
      for (const batch of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
        await database.removeMany(batch);
      }
    },
  };
}
