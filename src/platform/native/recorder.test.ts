import { recorder } from './recorder';

const mockSound = {
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));

test('stopping returns the URI of the path that was recorded to', async () => {
  const recording = await recorder.startRecording(jest.fn());

  const uri = await recording.stopRecording();

  expect(mockSound.stopRecorder).toHaveBeenCalled();
  expect(uri).toBe(`file://${mockSound.startRecorder.mock.lastCall[0]}`);
});

test('progress is reported in seconds', async () => {
  const onProgress = jest.fn();
  await recorder.startRecording(onProgress);

  mockSound.addRecordBackListener.mock.lastCall[0]({
    currentPosition: 1500,
    currentMetering: -12,
  });

  expect(onProgress).toHaveBeenCalledWith({
    elapsedSeconds: 1.5,
    decibels: -12,
  });
});
