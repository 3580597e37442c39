import {
  exists,
  mkdir,
  moveFile,
  read,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('a file moves from its decoded path to the documents directory', async () => {
  await files.storeFile('file:///cache/My%20plan%20%231.pdf', 'a.pdf');

  expect(moveFile).toHaveBeenCalledWith(
    '/cache/My plan #1.pdf',
    '/documents/media/a.pdf',
  );
});

test('the media directory is excluded from backups', async () => {
  await files.storeFile('file:///cache/a.jpg', 'a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/documents/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('an existing destination is deleted before the move', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await files.storeFile('file:///cache/a.jpg', 'a.jpg');

  expect(unlink).toHaveBeenCalledWith('/documents/media/a.jpg');
});

test('no names are listed before the directory exists', async () => {
  expect(await files.listStoredNames()).toEqual([]);
});

test('a read passes the length before the offset', async () => {
  await files.readBinaryString('file:///cache/a.mp4', 100, 16);

  expect(read).toHaveBeenCalledWith('/cache/a.mp4', 16, 100, 'ascii');
});
