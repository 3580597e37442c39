import { hash, randomUUID } from 'node:crypto';
import { URL } from 'node:url';
import { readFixture } from './media';

const STORED_URI_PREFIX = 'file:///media/';
const RECORDING_PROGRESS_INTERVAL_MS = 500;

function createFakeFiles() {
  const bytesByUri = new Map();
  return {
    bytesByUri,
    createTemporaryFile(bytes) {
      const uri = `file:///tmp/${randomUUID()}`;
      bytesByUri.set(uri, bytes);
      return uri;
    },
    getStoredUri: name => STORED_URI_PREFIX + name,
    listStoredNames: async () =>
      [...bytesByUri.keys()]
        .filter(uri => uri.startsWith(STORED_URI_PREFIX))
        .map(uri => uri.slice(STORED_URI_PREFIX.length)),
    async storeFile(uri, name) {
      bytesByUri.set(STORED_URI_PREFIX + name, bytesByUri.get(uri));
      bytesByUri.delete(uri);
    },
    deleteFile: async uri => void bytesByUri.delete(uri),
    getByteCount: async uri => bytesByUri.get(uri).length,
    readBinaryString: async (uri, offset, length) =>
      bytesByUri.get(uri).toString('latin1', offset, offset + length),
    calculateSha256: async uri => hash('sha256', bytesByUri.get(uri)),
    getFreeByteCount: jest.fn(async () => Infinity),
  };
}

function createFakeTransfer(server, files) {
  async function sendRequest(method, { url, headers }, body) {
    const { pathname, searchParams } = new URL(url);
    try {
      const { status, data } = await server.transport({
        method,
        headers,
        url: pathname,
        params: Object.fromEntries(searchParams),
        data: JSON.stringify(body),
      });
      return { status, body: data };
    } catch (error) {
      if (!error.response) {
        throw error;
      }
      return {
        status: error.response.status,
        body: JSON.stringify(error.response.data),
      };
    }
  }

  return {
    uploadFile: jest.fn((uri, request) =>
      sendRequest('post', request, {
        base64: files.bytesByUri.get(uri).toString('base64'),
      }),
    ),
    downloadFile: jest.fn(async (_name, request) => {
      const { status, body } = await sendRequest('get', request);
      const bytes = Buffer.from(JSON.parse(body).base64 ?? '', 'base64');
      return { status, uri: files.createTemporaryFile(bytes) };
    }),
  };
}

/** Every recording has the content of the fixture voice.m4a. */
function createFakeRecorder(files) {
  const recorder = {
    isRecording: false,
    startRecording: jest.fn(async onProgress => {
      const startTime = Date.now();
      const timer = setInterval(
        () =>
          onProgress({
            elapsedSeconds: (Date.now() - startTime) / 1000,
            decibels: -20,
          }),
        RECORDING_PROGRESS_INTERVAL_MS,
      );
      recorder.isRecording = true;
      return {
        async stopRecording() {
          clearInterval(timer);
          recorder.isRecording = false;
          return files.createTemporaryFile(readFixture('voice.m4a'));
        },
      };
    }),
  };
  return recorder;
}

export function createFakeMediaAdapters(server) {
  const files = createFakeFiles();
  return {
    files,
    permissions: {
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    picker: { pickFile: jest.fn(async () => null) },
    recorder: createFakeRecorder(files),
    resizer: {
      resizePicture: jest.fn(async uri =>
        files.createTemporaryFile(files.bytesByUri.get(uri)),
      ),
    },
    transfer: createFakeTransfer(server, files),
  };
}
