import { screen } from '@testing-library/react-native';
import { setNextPickedFile } from '../../../test/media';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import {
  openNewTask,
  renderCustomTaskEditor,
  takePhoto,
} from '../../../test/taskEditor';
import { generateId } from '../../domain/ids';
import { waitForAbort } from '../../services/waiting';

test("a step's catalog picture can be chosen for a task", async () => {
  const { getSavedTask } = await renderCustomTaskEditor();
  await pressButton('Choose picture');
  await pressButton('Steplark pictures');
  await typeText('Search pictures', 'rub hands 20 seconds');

  await pressButton('Rub your hands together for 20 seconds.');
  await pressButton('Save');

  expect(getSavedTask().image_ref).toBe('catalog:wash_hands_step_4.png');
});

test.each([
  ['Choose picture', 'Photo library', { kind: 'picture', source: 'library' }],
  ['Choose picture', 'Files', { kind: 'picture', source: 'files' }],
  ['Add video', 'Record a video', { kind: 'video', source: 'camera' }],
])('%s, then %s, opens that picker', async (button, source, request) => {
  const { adapters } = await renderCustomTaskEditor();
  await pressButton(button);

  await pressButton(source);

  expect(adapters.picker.pickFile).toHaveBeenCalledWith(request);
});

test('a file can be picked when the camera is denied', async () => {
  const { adapters, getSavedTask } = await renderCustomTaskEditor();
  adapters.permissions.requestPermission.mockResolvedValue(false);
  await pressButton('Take photo');
  setNextPickedFile(adapters, 'photo.jpg');

  await pressButton('Choose a file');
  await pressButton('Save');

  expect(getSavedTask().image_ref).toMatch(/\.jpg$/);
});

test('a recording can be replaced', async () => {
  const { getSavedTask } = await renderCustomTaskEditor({
    audio_ref: `${generateId()}.mp3`,
  });
  await pressButton('Voice');
  await pressButton('Record again');
  await advanceTime(2000);
  await pressButton('Stop recording');

  await pressButton('Use recording');
  await pressButton('Save');

  expect(getSavedTask().audio_ref).toMatch(/\.m4a$/);
});

test.each([
  ['audio_ref', 'm4a', 'Voice', 'Remove recording'],
  ['video_ref', 'mp4', 'Video', 'Remove video'],
])('%s can be removed', async (field, extension, button, removeButton) => {
  const { getSavedTask } = await renderCustomTaskEditor({
    [field]: `${generateId()}.${extension}`,
  });
  await pressButton(button);

  await pressButton(removeButton);
  await pressButton('Save');

  expect(getSavedTask()[field]).toBeNull();
});

describe('during an upload', () => {
  beforeEach(async () => {
    const { adapters } = await renderCaregiverApp();
    adapters.transfer.uploadFile.mockImplementation(
      async (uri, { signal, onProgress }) => {
        onProgress((await adapters.files.getByteCount(uri)) / 2);
        await waitForAbort(signal);
      },
    );
    await openNewTask();
    await typeText('Title', 'Feed Tom');
    await takePhoto(adapters);
    await pressButton('Save');
  });

  test('the Library card shows its progress', () => {
    expect(screen.getByText('50% sent')).toBeOnTheScreen();
  });

  test('the editor shows its progress', async () => {
    await pressButton('Preview Feed Tom');

    await pressButton('Edit');

    expect(screen.getByText('Picture uploading · 50%')).toBeOnTheScreen();
  });
});
