import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { MediaSource } from '../adapters';
import { audio } from './audio';

const mockSound = {
  getDuration: () => 3,
  play: jest.fn(),
  release: jest.fn(),
  setSpeed: jest.fn(),
};

jest.mock('react-native', () => ({
  Image: { resolveAssetSource: (id: number) => ({ uri: `assets_clip_${id}` }) },
  Platform: {},
}));
jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => mockSound),
    { setCategory: jest.fn() },
  ),
);

function startPlayback({
  source = 1,
  rate = 1,
}: { source?: MediaSource; rate?: number } = {}) {
  const controller = new AbortController();
  const playback = audio.playAudio(source, { rate, signal: controller.signal });
  return { controller, playback };
}

async function finishLoading(error: object | null = null) {
  const onLoad = jest.mocked(Sound).mock.lastCall![2] as (
    error: object | null,
  ) => void;
  onLoad(error);
}

function finishPlayback({ hasSucceeded }: { hasSucceeded: boolean }) {
  mockSound.play.mock.lastCall[0](hasSucceeded);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test.each([
  [7, 'assets_clip_7'],
  ['file:///media/voice.m4a', 'file:///media/voice.m4a'],
])('source %s loads as %s with an empty base path', (source, expectedUri) => {
  startPlayback({ source });

  expect(Sound).toHaveBeenCalledWith(expectedUri, '', expect.any(Function));
});

test.each([
  ['ios', false],
  ['android', true],
] as const)(
  'the category on %s is Playback with mixWithOthers %s',
  (platform, expected) => {
    Platform.OS = platform;

    startPlayback();

    expect(Sound.setCategory).toHaveBeenCalledWith('Playback', expected);
  },
);

test('the speed is set after play', async () => {
  startPlayback({ rate: 0.8 });
  await finishLoading();

  expect(mockSound.setSpeed.mock.invocationCallOrder[0]).toBeGreaterThan(
    mockSound.play.mock.invocationCallOrder[0]!,
  );
});

test('the player is released when playback ends', async () => {
  const { playback } = startPlayback();
  await finishLoading();

  finishPlayback({ hasSucceeded: true });
  await playback;

  expect(mockSound.release).toHaveBeenCalled();
});

test('the player is released on abort', async () => {
  const { controller, playback } = startPlayback();
  await finishLoading();

  controller.abort();
  await playback;

  expect(mockSound.release).toHaveBeenCalled();
});

test('a sound that loads after an abort is released without playing', async () => {
  const { controller, playback } = startPlayback();

  controller.abort();
  await finishLoading();
  await playback;

  expect(mockSound.play).not.toHaveBeenCalled();
  expect(mockSound.release).toHaveBeenCalled();
});

test('playback without an end callback times out', async () => {
  const { playback } = startPlayback();
  await finishLoading();

  await jest.advanceTimersByTimeAsync(5000);

  await expect(playback).resolves.toBeUndefined();
});

test('the timeout allows for a slow rate', async () => {
  startPlayback({ rate: 0.5 });
  await finishLoading();

  await jest.advanceTimersByTimeAsync(6000);

  expect(mockSound.release).not.toHaveBeenCalled();
});

test('a load error rejects', async () => {
  const { playback } = startPlayback();

  await finishLoading({ code: -1, message: 'resource not found' });

  await expect(playback).rejects.toThrow('failed to load');
});

test('a decode error rejects', async () => {
  const { playback } = startPlayback();
  await finishLoading();

  finishPlayback({ hasSucceeded: false });

  await expect(playback).rejects.toThrow('failed to decode');
});

test('reading a duration releases the player without playing', async () => {
  const duration = audio.readDuration('file:///tmp/voice.mp3');
  await finishLoading();

  expect(await duration).toBe(3);
  expect(mockSound.release).toHaveBeenCalled();
  expect(mockSound.play).not.toHaveBeenCalled();
});
