import { PROFILE } from '../../test/factories';
import {
  createPairedServices,
  createSignedInServices,
  createTestServer,
  launchServices,
} from '../../test/testPhones';
import { signOutUser } from './session/sessionActions';

describe("the crash reporter's user id", () => {
  test('is the profile id, also after a restart', async () => {
    const { adapters, persistence } =
      await createSignedInServices(createTestServer());
    await persistence.saveState();
    adapters.crashReporter.setUserId.mockClear();

    await launchServices(adapters);

    expect(adapters.crashReporter.setUserId.mock.calls).toEqual([[PROFILE.id]]);
  });

  test('is the device id on a paired phone', async () => {
    const server = createTestServer();

    const { adapters } = await createPairedServices(server);

    expect(adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(
      server.listLiveRows('devices')[0].id,
    );
  });

  test('is cleared by signing out', async () => {
    const services = await createSignedInServices(createTestServer());

    await signOutUser(services);

    expect(services.adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(
      null,
    );
  });
});
