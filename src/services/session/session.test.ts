import {
  buildDevice,
  CONSUMER_ID,
  PROFILE,
  TEAM_ID,
} from '../../../test/factories';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { saveDraft } from '../../redux/slices/draftsSlice';
import { startAppServices } from '../appServices';
import { pullChanges } from '../sync/pullChanges';

async function removeFromTeam(server, services) {
  server.replaceTable('memberships', {});
  await pullChanges(services);
}

test("a removed member loses that team's drafts and keeps the others", async () => {
  const server = createTestServer();
  const services = await createSignedInServices(server);
  for (const key of [`person:${CONSUMER_ID}`, 'person:other']) {
    services.store.dispatch(saveDraft({ key, values: {} }));
  }

  await removeFromTeam(server, services);

  expect(Object.keys(services.store.getState().drafts)).toEqual([
    'person:other',
  ]);
});

test("a removed member loses that team's cached responses", async () => {
  const server = createTestServer();
  const services = await createSignedInServices(server);
  services.queryClient.setQueryData(['history', TEAM_ID], []);

  await removeFromTeam(server, services);

  expect(
    services.queryClient.getQueryData(['history', TEAM_ID]),
  ).toBeUndefined();
});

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
