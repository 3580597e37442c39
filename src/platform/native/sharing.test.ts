import {
  copyFile,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'report.pdf',
  mimeType: 'application/pdf',
  source: { bytes: new Uint8Array([0, 128, 255]) },
};

beforeEach(() => jest.clearAllMocks());

test('bytes are written to the cache under the file name', async () => {
  await sharing.shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/share/report.pdf',
    'AID/',
    'base64',
  );
});

test('a local file is copied to the cache under the file name', async () => {
  await sharing.shareFile({
    ...FILE,
    source: { uri: 'file:///my%20media/1.pdf' },
  });

  expect(copyFile).toHaveBeenCalledWith(
    '/my media/1.pdf',
    '/cache/share/report.pdf',
  );
});

test('the dialog gets an encoded URL and may be cancelled', async () => {
  await sharing.shareFile({ ...FILE, fileName: 'Zoë #1.pdf' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/Zo%C3%AB%20%231.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a file name with slashes stays in the share directory', async () => {
  await sharing.shareFile({ ...FILE, fileName: '../a/b.pdf' });

  expect(jest.mocked(writeFile).mock.calls[0][0]).toBe(
    '/cache/share/.._a_b.pdf',
  );
});

test('the previous copy is deleted before the next is written', async () => {
  jest.mocked(exists).mockResolvedValueOnce(true);

  await sharing.shareFile(FILE);

  expect(unlink).toHaveBeenCalledWith('/cache/share');
  expect(jest.mocked(unlink).mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(writeFile).mock.invocationCallOrder[0],
  );
});

test('a failed write rejects without opening the dialog', async () => {
  jest.mocked(writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(sharing.shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('a text is shared as a message', async () => {
  await sharing.shareText('Pharmacy');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Pharmacy',
    failOnCancel: false,
  });
});

test('the viewer opens the named copy', async () => {
  await sharing.openFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///cache/share/report.pdf',
    mimeType: 'application/pdf',
  });
});

test('a file that no viewer supports opens the share dialog', async () => {
  jest
    .mocked(viewDocument)
    .mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await sharing.openFile(FILE);

  expect(Share.open).toHaveBeenCalledTimes(1);
});

test('any other viewer error is rethrown', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(sharing.openFile(FILE)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
