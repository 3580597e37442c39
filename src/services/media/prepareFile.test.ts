import { createFakeAdapters } from '../../../test/fakeAdapters';
import { createPickedFile, readFixture } from '../../../test/media';
import { createTestServer } from '../../../test/testPhones';
import { MEGABYTE } from '../../constants/limits';
import { prepareFile } from './prepareFile';

let adapters;
beforeEach(() => {
  adapters = createFakeAdapters(createTestServer());
});

function prepareBytes(name, kind, bytes = readFixture(name)) {
  return prepareFile(adapters, createPickedFile(adapters, name, bytes), kind);
}

const VALID_FILES = [
  ['photo.jpg', 'picture'],
  ['transparent.png', 'picture'],
  ['landscape.mp4', 'video'],
  ['portrait.mov', 'video'],
  ['fragmented.mp4', 'video'],
  ['voice.m4a', 'audio'],
  ['voice.mp3', 'audio'],
  ['voice.wav', 'audio'],
];

test.each(VALID_FILES)(
  '%s gets its extension from its bytes',
  async (name, kind) => {
    const file = await prepareBytes('renamed.dat', kind, readFixture(name));

    expect(file.extension).toBe(name.split('.')[1]);
  },
);

test.each(VALID_FILES)(
  'the first half of %s is refused',
  async (name, kind) => {
    const bytes = readFixture(name);

    await expect(
      prepareBytes(name, kind, bytes.subarray(0, bytes.length / 2)),
    ).rejects.toThrow('is damaged or incomplete');
  },
);

test.each([
  [
    'five_minutes.mp4',
    'video',
    'This video is 5 minutes long. The limit is 2 minutes.',
  ],
  [
    'long_voice.m4a',
    'audio',
    'This recording is 75 seconds long. The limit is 60 seconds.',
  ],
  ['voice.m4a', 'video', "This file isn't a video that Steplark can open."],
  [
    'landscape.mp4',
    'audio',
    "This file isn't a recording that Steplark can open.",
  ],
  ['README.md', 'picture', "This file isn't a picture that Steplark can open."],
])('%s as %s is refused with its cause', async (name, kind, message) => {
  await expect(prepareBytes(name, kind)).rejects.toThrow(message);
});

test('the player measures a video whose container states no duration', async () => {
  adapters.audio.readDuration.mockResolvedValue(125);

  await expect(prepareBytes('fragmented.mp4', 'video')).rejects.toThrow(
    '2 minutes 5 seconds long',
  );
});

test('an empty file is refused', async () => {
  await expect(
    prepareBytes('plan.pdf', 'document', Buffer.alloc(0)),
  ).rejects.toThrow('This file is empty.');
});

test('a document of exactly 25 MB is accepted', async () => {
  const file = await prepareBytes(
    'Plan.DOCX',
    'document',
    Buffer.alloc(25 * MEGABYTE),
  );

  expect(file).toMatchObject({ kind: 'document', extension: 'docx' });
});

test('a picture over 10 MB is refused with the limit', async () => {
  const bytes = Buffer.concat([readFixture('photo.jpg')], 12 * MEGABYTE);

  await expect(prepareBytes('photo.jpg', 'picture', bytes)).rejects.toThrow(
    'This picture is 12 MB. The limit is 10 MB.',
  );
});

test.each(['picture', 'document'])(
  'a photo picked as a %s is resized to 1080 px',
  async kind => {
    await prepareBytes('photo.jpg', kind);

    expect(adapters.resizer.resizePicture).toHaveBeenCalledWith(
      expect.any(String),
      { maxSidePixels: 1080, format: 'jpg' },
    );
  },
);

test('a full disk refuses the file', async () => {
  adapters.files.getFreeByteCount.mockResolvedValue(0);

  await expect(prepareBytes('photo.jpg', 'picture')).rejects.toMatchObject({
    code: 'storage_full',
  });
});
