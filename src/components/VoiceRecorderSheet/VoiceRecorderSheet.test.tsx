import { act, screen } from '@testing-library/react-native';
import { setNextPickedFile } from '../../../test/media';
import { advanceTime, pressButton } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { VoiceRecorderSheet } from './VoiceRecorderSheet';

let services;
let onSave;
beforeEach(async () => {
  services = await createSignedInServices(createTestServer());
  onSave = jest.fn();
});

async function openSheet(elapsedMs = 3000) {
  await renderComponent(
    services,
    <VoiceRecorderSheet onSave={onSave} onClose={jest.fn()} />,
  );
  await advanceTime(elapsedMs);
}

test('the sheet records on opening and shows the elapsed time', async () => {
  await openSheet(3000);

  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('the screen stays awake during a recording', async () => {
  await openSheet();

  expect(
    screen.UNSAFE_queryAllByType(services.adapters.KeepAwake),
  ).toHaveLength(1);
});

test('recording stops by itself within 60 seconds', async () => {
  await openSheet(60_000);

  expect(
    screen.getByRole('button', { name: 'Use recording' }),
  ).toBeOnTheScreen();
});

test('leaving the app stops the recording and keeps it', async () => {
  await openSheet();

  await act(async () => services.adapters.appState.emitEvent(false));

  expect(
    await screen.findByRole('button', { name: 'Use recording' }),
  ).toBeOnTheScreen();
});

test('Listen plays the recording', async () => {
  await openSheet();
  await pressButton('Stop recording');

  await pressButton('Listen');

  expect(services.adapters.audio.playAudio).toHaveBeenCalledWith(
    expect.stringMatching(/\.m4a$/),
    expect.anything(),
  );
});

test('recording again saves the second recording', async () => {
  await openSheet();
  await pressButton('Stop recording');
  await pressButton('Record again');
  await advanceTime(1000);
  await pressButton('Stop recording');

  await pressButton('Use recording');

  const [, secondRef] = await services.adapters.files.listStoredNames();
  expect(onSave.mock.calls).toMatchObject([[{ ref: secondRef }]]);
});

test('closing the sheet releases the microphone and leaves no file', async () => {
  await openSheet();

  await screen.unmountAsync();
  await advanceTime(0);

  expect(services.adapters.recorder.isRecording).toBe(false);
  expect(services.adapters.files.bytesByUri.size).toBe(0);
});

test('a picked file over the limit shows the limit', async () => {
  setNextPickedFile(services.adapters, 'long_voice.m4a');
  await openSheet();

  await pressButton('Choose a file');

  expect(await screen.findByText(/The limit is 60 seconds/)).toBeOnTheScreen();
});

test('a busy microphone is named as the cause', async () => {
  services.adapters.recorder.startRecording.mockRejectedValueOnce(
    new Error('busy'),
  );

  await openSheet();

  expect(screen.getByText(/The microphone didn't start/)).toBeOnTheScreen();
});

test('a file can be picked when the microphone is denied', async () => {
  services.adapters.permissions.requestPermission.mockResolvedValue(false);
  setNextPickedFile(services.adapters, 'voice.mp3');
  await openSheet();

  await pressButton('Choose a file');

  expect(onSave).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'voice.mp3' }),
  );
});
