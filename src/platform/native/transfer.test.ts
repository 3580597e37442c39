import BlobUtil from 'react-native-blob-util';
import { transfer } from './transfer';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  wrap: path => `wrapped:${path}`,
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

let controller;
let request;
let sendResponse;
beforeEach(() => {
  controller = new AbortController();
  request = {
    url: 'https://steplark.example.com/media',
    headers: { Authorization: 'Bearer token' },
    signal: controller.signal,
    onProgress: jest.fn(),
  };
  const methods = {
    progress: jest.fn().mockReturnThis(),
    uploadProgress: jest.fn().mockReturnThis(),
  };
  const task = new Promise((resolve, reject) => {
    sendResponse = (status, body) =>
      resolve({ info: () => ({ status }), text: () => body });
    methods.cancel = () => reject(new Error('canceled'));
  });
  jest.mocked(BlobUtil.fetch).mockReturnValue(Object.assign(task, methods));
});

test('an upload streams the file as a chunked body', () => {
  transfer.uploadFile('file:///media/a.mp4', request);

  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    request.url,
    expect.objectContaining({
      ...request.headers,
      'Transfer-Encoding': 'chunked',
    }),
    'wrapped:/media/a.mp4',
  );
});

test('an upload reads the decoded path', () => {
  transfer.uploadFile('file:///my%20media/a.mp4', request);

  expect(BlobUtil.fetch.mock.lastCall[3]).toBe('wrapped:/my media/a.mp4');
});

test('a refused upload resolves with its status and body', async () => {
  const upload = transfer.uploadFile('file:///media/a.mp4', request);

  sendResponse(422, '{}');

  expect(await upload).toEqual({ status: 422, body: '{}' });
});

test('a download goes to a temporary file', async () => {
  const download = transfer.downloadFile('a.mp4', request);

  sendResponse(200);

  expect(await download).toEqual({
    status: 200,
    uri: 'file:///cache/a.mp4.part',
  });
});

test('an aborted download leaves no partial file', async () => {
  const download = transfer.downloadFile('a.mp4', request);

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/a.mp4.part');
});
