import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { putServerMedia } from '../../../test/media';
import { renderComponent } from '../../../test/renderComponent';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { SandboxProvider } from '../../context/SandboxProvider';
import { TaskPicture } from './TaskPicture';

test('an uploaded picture downloads and shows inside a sandbox', async () => {
  const server = createTestServer();
  const ref = putServerMedia(server, 'photo.jpg', 'picture');
  const services = await createSignedInServices(server);
  services.media.start();

  await renderComponent(
    services,
    <SandboxProvider>
      <TaskPicture task={{ image_ref: ref, category: null }} />
    </SandboxProvider>,
  );

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `file:///media/${ref}`,
  });
});
