import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { picker } from './picker';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://1', name: 'Plan.pdf' }]),
  types: {},
}));

const DOCUMENT_REQUEST = { source: 'files', kind: 'document' };

test('the camera stops a video at the limit', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.mov' }] });

  await picker.pickFile({ source: 'camera', kind: 'video' });

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'video', durationLimit: 120 }),
  );
});

test('a missing camera is named as the cause', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(
    picker.pickFile({ source: 'camera', kind: 'picture' }),
  ).rejects.toThrow("camera isn't available");
});

test('canceling the photo library gives null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(
    await picker.pickFile({ source: 'library', kind: 'picture' }),
  ).toBeNull();
});

test('canceling the file picker gives null', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickFile(DOCUMENT_REQUEST)).toBeNull();
});

test('a picked document is a local copy', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/Plan.pdf' },
  ]);

  expect(await picker.pickFile(DOCUMENT_REQUEST)).toEqual({
    uri: 'file:///cache/Plan.pdf',
    name: 'Plan.pdf',
  });
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error' }]);

  await expect(picker.pickFile(DOCUMENT_REQUEST)).rejects.toThrow(
    "couldn't get that file",
  );
});
