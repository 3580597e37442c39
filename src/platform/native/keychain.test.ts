import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const ENTRY = {
  service: 'app.steplark.session',
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

test('the token is written so that a locked phone can read it', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(ENTRY);

  await keychain.writeToken('abc');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    ...ENTRY,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a write that returns false rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.writeToken('abc')).rejects.toThrow('failed');
});

test('the token is the stored password', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...ENTRY, username: 'token', password: 'abc' });

  expect(await keychain.readToken()).toBe('abc');
});

test('a missing entry reads as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychain.readToken()).toBeNull();
});

test('a read error is not reported as a missing token', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('locked'));

  await expect(keychain.readToken()).rejects.toThrow('locked');
});

test('deleting resets the same service', async () => {
  await keychain.deleteToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: ENTRY.service });
});
