import { buildDevice, PROFILE } from '../../../test/factories';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { startAppServices } from '../appServices';

test('a phone that is still listed after an offline sign-out reports that nobody uses it', async () => {
  const server = createTestServer();
  const services = await createSignedInServices(server);
  const installation_id = services.store.getState().installation.id;
  server.putRows('devices', [
    buildDevice({ installation_id, profile_id: PROFILE.id }),
  ]);

  const stopServices = startAppServices(services);
  await jest.advanceTimersByTimeAsync(1000);
  stopServices();

  expect(server.deviceStatus.consumers).toEqual([]);
});
