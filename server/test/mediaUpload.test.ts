import { hash } from 'node:crypto';
import { once } from 'node:events';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createTeamOwner } from './support/clients.js';
import {
  generateRef,
  listMediaFileNames,
  readFixture,
  requestDownload,
  sendUpload,
  startPartialUpload,
  uploadFixture,
} from './support/media.js';
import { serverUrl } from './support/testServer.js';

let owner;
beforeEach(async () => {
  owner = await createTeamOwner();
});

function uploadBytes(name, kind, bytes = readFixture(name)) {
  return sendUpload(owner, { ref: generateRef(name), kind, bytes });
}

async function uploadAndDownload(name, kind) {
  const ref = await uploadFixture(owner, name, kind);
  return (await requestDownload(owner, ref).expect(200)).body;
}

test.each([
  ['landscape.mp4', 'video', 2],
  ['portrait.mov', 'video', 2],
  ['fragmented.mp4', 'video', 2],
  ['voice.m4a', 'audio', 2],
  ['voice.mp3', 'audio', 2],
  ['voice.wav', 'audio', 0.5],
])(
  'the duration of %s is read from its bytes',
  async (name, kind, expected) => {
    const { body } = await uploadBytes(name, kind);

    expect(body).toMatchObject({
      duration_seconds: expect.closeTo(expected, 0),
    });
  },
);

test('a rotated picture is stored upright at 1080 px', async () => {
  const picture = await uploadAndDownload('photo.jpg', 'picture');

  expect(await sharp(picture).metadata()).toMatchObject({
    width: 810,
    height: 1080,
  });
});

test.each(['picture', 'document'])(
  'a photo sent as a %s loses its EXIF data',
  async kind => {
    const picture = await uploadAndDownload('photo.jpg', kind);

    expect((await sharp(picture).metadata()).exif).toBeUndefined();
  },
);

test('a PNG keeps its transparency', async () => {
  const picture = await uploadAndDownload('transparent.png', 'picture');

  expect((await sharp(picture).stats()).isOpaque).toBe(false);
});

test.each([
  ['landscape.mp4', 'video', 'loci'],
  ['portrait.mov', 'video', '+12.3456'],
  ['location_track.mp4', 'video', '+12.3456'],
  ['voice.m4a', 'audio', '+12.3456'],
  ['voice.mp3', 'audio', '+12.3456'],
  ['voice.wav', 'audio', '+12.3456'],
])('the location is removed from %s', async (name, kind, marker) => {
  expect(readFixture(name).includes(marker)).toBe(true);

  expect((await uploadAndDownload(name, kind)).includes(marker)).toBe(false);
});

test('the metadata has the checksum of the stored file', async () => {
  const ref = await uploadFixture(owner, 'landscape.mp4', 'video');
  const { body: video } = await requestDownload(owner, ref);

  const { body } = await owner.api.get(`/media/${ref}/metadata`);

  expect(body).toMatchObject({
    byte_count: video.length,
    sha256: hash('sha256', video),
  });
});

test.each([
  [
    'five_minutes.mp4',
    'video',
    'duration_seconds 300 exceeds the limit of 120',
  ],
  ['long_voice.m4a', 'audio', 'duration_seconds 75 exceeds the limit of 60'],
])('%s is refused with the limit', async (name, kind, message) => {
  const { body } = await uploadBytes(name, kind).expect(422);

  expect(body.error).toEqual({ code: `${kind}_too_long`, message });
});

test.each([
  ['picture', 10],
  ['document', 25],
])('a %s over %i MB is refused', async (kind, megabytes) => {
  const bytes = Buffer.alloc(megabytes * 1024 * 1024 + 1);

  const { body } = await uploadBytes('large.jpg', kind, bytes).expect(413);

  expect(body.error.code).toBe(`${kind}_too_large`);
});

test.each([
  ['photo.jpg', 'picture'],
  ['transparent.png', 'picture'],
  ['landscape.mp4', 'video'],
  ['portrait.mov', 'video'],
  ['voice.m4a', 'audio'],
  ['voice.mp3', 'audio'],
  ['voice.wav', 'audio'],
])('the first half of %s is refused', async (name, kind) => {
  const bytes = readFixture(name);

  const { body } = await uploadBytes(
    name,
    kind,
    bytes.subarray(0, bytes.length / 2),
  );

  expect(body.error?.code).toBe('media_invalid');
});

test.each([
  ['an empty document', 'a.pdf', 'document', Buffer.alloc(0)],
  ['text as a video', 'a.mp4', 'video', Buffer.from('not a video')],
  ['SVG as a picture', 'a.svg', 'picture', Buffer.from('<svg></svg>')],
  ['a PNG named .jpg', 'a.jpg', 'picture', readFixture('transparent.png')],
  ['audio as a video', 'a.mp4', 'video', readFixture('voice.m4a')],
  ['a video as audio', 'a.m4a', 'audio', readFixture('landscape.mp4')],
])('%s is refused', async (_description, name, kind, bytes) => {
  const { body } = await uploadBytes(name, kind, bytes);

  expect(body.error?.code).toBe('media_invalid');
});

test('a text document that starts like an MP3 tag is stored unchanged', async () => {
  const text = 'ID301,Maya\nID302,Daniel\n';

  const { body } = await uploadBytes(
    'a.csv',
    'document',
    Buffer.from(text),
  ).expect(200);

  expect(String((await requestDownload(owner, body.ref)).body)).toBe(text);
});

test('a document that takes many writes is stored unchanged', async () => {
  const bytes = Buffer.alloc(5_000_001, 'Care plan, page 1\n');

  const { body } = await uploadBytes('plan.txt', 'document', bytes);

  const { body: file } = await requestDownload(owner, body.ref);
  expect(hash('sha256', file)).toBe(hash('sha256', bytes));
});

test('a refused upload leaves no file', async () => {
  const previousNames = await listMediaFileNames();

  await uploadBytes('five_minutes.mp4', 'video').expect(422);

  expect(await listMediaFileNames()).toEqual(previousNames);
});

test('an interrupted upload leaves no file', async () => {
  const previousNames = await listMediaFileNames();
  const request = await startPartialUpload(
    serverUrl,
    owner,
    generateRef('a.mp4'),
  );

  await once(request.destroy(), 'error');

  expect(await listMediaFileNames()).toEqual(previousNames);
});

test('parallel uploads of one ref store one complete file', async () => {
  const upload = { ref: generateRef('a.bin'), kind: 'document' };

  const responses = await Promise.all(
    ['first', 'second', 'third'].map(text =>
      sendUpload(owner, { ...upload, bytes: Buffer.alloc(3_000_000, text) }),
    ),
  );

  const { body: file } = await requestDownload(owner, upload.ref);
  expect(responses.map(response => response.body.sha256)).toEqual(
    Array(3).fill(hash('sha256', file)),
  );
});

test('a repeated upload succeeds and keeps the first file', async () => {
  const upload = { ref: generateRef('a.txt'), kind: 'document' };
  await sendUpload(owner, { ...upload, bytes: Buffer.from('first') });

  await sendUpload(owner, { ...upload, bytes: Buffer.from('second') }).expect(
    200,
  );

  expect(String((await requestDownload(owner, upload.ref)).body)).toBe('first');
});
