import { CONSUMER_ID, TEAM_ID } from '../../../test/factories';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { saveDraft } from '../../redux/slices/draftsSlice';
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
