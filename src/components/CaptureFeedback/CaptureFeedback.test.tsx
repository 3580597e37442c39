import { screen } from '@testing-library/react-native';
import { setNextPickedFile } from '../../../test/media';
import { pressButton } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { useMediaCapture } from '../../hooks/useMediaCapture';
import { Button } from '../Button/Button';
import { CaptureFeedback } from './CaptureFeedback';

function VideoField({ onCapture }) {
  const capture = useMediaCapture(onCapture);
  return (
    <>
      <Button
        label="Record"
        onPress={() =>
          capture.captureMedia({ source: 'camera', kind: 'video' })
        }
      />
      <CaptureFeedback capture={capture} />
    </>
  );
}

let adapters;
let onCapture;
beforeEach(async () => {
  const services = await createSignedInServices(createTestServer());
  adapters = services.adapters;
  onCapture = jest.fn();
  await renderComponent(services, <VideoField onCapture={onCapture} />);
});

test('a captured video has a ref, a name, a size and a duration', async () => {
  setNextPickedFile(adapters, 'portrait.mov');

  await pressButton('Record');

  expect(onCapture).toHaveBeenCalledWith({
    ref: (await adapters.files.listStoredNames())[0],
    kind: 'video',
    name: 'portrait.mov',
    byteCount: 5318,
    durationSeconds: 2,
  });
});

test('a refused video shows the limit', async () => {
  setNextPickedFile(adapters, 'five_minutes.mp4');

  await pressButton('Record');

  expect(await screen.findByText(/The limit is 2 minutes/)).toBeOnTheScreen();
  expect(onCapture).not.toHaveBeenCalled();
});

test('a second tap does not open a second camera', async () => {
  adapters.picker.pickFile.mockReturnValue(new Promise(() => {}));

  await pressButton('Record');
  await pressButton('Record');

  expect(adapters.picker.pickFile).toHaveBeenCalledTimes(1);
});

test('a denied camera links to the system settings', async () => {
  adapters.permissions.requestPermission.mockResolvedValue(false);

  await pressButton('Record');
  await pressButton('Open settings');

  expect(adapters.permissions.openSettings).toHaveBeenCalled();
});

test('a file can be picked when the camera is denied', async () => {
  adapters.permissions.requestPermission.mockResolvedValue(false);
  setNextPickedFile(adapters, 'landscape.mp4');

  await pressButton('Record');
  await pressButton('Choose a file');

  expect(onCapture).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'landscape.mp4' }),
  );
});
