import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { speech } from './speech';

const mockRemove = jest.fn();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@mhpdev/react-native-speech', () => ({
  isSpeaking: jest.fn(async () => false),
  onError: jest.fn(() => ({ remove: mockRemove })),
  onFinish: jest.fn(() => ({ remove: mockRemove })),
  onStopped: jest.fn(() => ({ remove: mockRemove })),
  speak: jest.fn(async () => 'utterance-1'),
  stop: jest.fn(async () => {}),
}));

const speechMock = jest.mocked(Speech);

async function startSpeech(rate = 1) {
  const controller = new AbortController();
  const playback = speech.speakText('Take medicine', {
    rate,
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { controller, playback };
}

function emitEvent(
  name: 'onError' | 'onFinish' | 'onStopped',
  id = 'utterance-1',
) {
  speechMock[name].mock.lastCall![0]({ id });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test.each([
  ['ios', 0.4],
  ['android', 0.8],
] as const)(
  'rate 0.8 on %s is native rate %d',
  async (platform, expectedRate) => {
    Platform.OS = platform;

    await startSpeech(0.8);

    expect(Speech.speak).toHaveBeenCalledWith('Take medicine', {
      rate: expectedRate,
      silentMode: 'ignore',
    });
  },
);

test.each(['onFinish', 'onStopped'] as const)(
  '%s resolves',
  async eventName => {
    const { playback } = await startSpeech();

    emitEvent(eventName);

    await expect(playback).resolves.toBeUndefined();
  },
);

test('onError rejects', async () => {
  const { playback } = await startSpeech();

  emitEvent('onError');

  await expect(playback).rejects.toThrow('speech synthesis failed');
});

test('a rejection of speak rejects', async () => {
  speechMock.speak.mockRejectedValueOnce(new Error('no engine'));
  const { signal } = new AbortController();

  await expect(speech.speakText('Hello', { rate: 1, signal })).rejects.toThrow(
    'no engine',
  );
});

test("another utterance's event is ignored", async () => {
  const onEnd = jest.fn();
  const { playback } = await startSpeech();
  void playback.then(onEnd);

  emitEvent('onStopped', 'utterance-0');
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnd).not.toHaveBeenCalled();
});

test('the listeners are removed at the end', async () => {
  const { playback } = await startSpeech();

  emitEvent('onFinish');
  await playback;

  expect(mockRemove).toHaveBeenCalledTimes(3);
});

test('an abort stops the engine', async () => {
  const { controller, playback } = await startSpeech();

  controller.abort();
  await playback;

  expect(Speech.stop).toHaveBeenCalled();
});

test('an utterance waits until the engine has stopped', async () => {
  speechMock.isSpeaking.mockResolvedValueOnce(true);

  await startSpeech();
  expect(Speech.speak).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(Speech.speak).toHaveBeenCalled();
});

test('an utterance that is aborted while waiting is not spoken', async () => {
  speechMock.isSpeaking.mockResolvedValueOnce(true);
  const { controller } = await startSpeech();

  controller.abort();
  await jest.runAllTimersAsync();

  expect(Speech.speak).not.toHaveBeenCalled();
});
