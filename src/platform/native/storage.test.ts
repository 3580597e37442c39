import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorageAdapter } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('storage is the named SQLite database', () => {
  createStorageAdapter();

  expect(createAsyncStorage).toHaveBeenCalledWith('steplark');
});
