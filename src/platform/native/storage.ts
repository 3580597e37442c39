import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageAdapter } from '../adapters';

const DATABASE_NAME = 'steplark';

// The library's default export is its legacy store, whose setMany is not atomic on iOS.
export function createStorageAdapter(): StorageAdapter {
  return createAsyncStorage(DATABASE_NAME);
}
