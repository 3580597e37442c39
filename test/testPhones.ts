import { listCatalogTasks } from '../src/catalog/catalogTasks';
import { completeAlertSetup } from '../src/redux/slices/sessionSlice';
import { createAppServices } from '../src/services/appServices';
import {
  pairDevice,
  signInWithProof,
} from '../src/services/session/sessionActions';
import { pullChanges } from '../src/services/sync/pullChanges';
import {
  buildConsumer,
  buildMembership,
  buildTask,
  buildTeam,
  CONSUMER_ID,
  PROFILE,
} from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { InMemoryServer } from './inMemoryServer/InMemoryServer';

const BUILTIN_TASKS = listCatalogTasks().map(({ key }) => buildTask(key));

/** Returns a server with one team, its owner, Maya, and the given rows by table name. */
export function createTestServer({
  list_items = [],
  tasks = [],
  ...otherRows
} = {}) {
  const server = new InMemoryServer();
  const rows = {
    teams: [buildTeam()],
    memberships: [buildMembership()],
    consumers: [buildConsumer()],
    tasks: [
      ...BUILTIN_TASKS.filter(task =>
        list_items.some(item => item.task_id === task.id),
      ),
      ...tasks,
    ],
    list_items: list_items.map((item, position) => ({ ...item, position })),
    ...otherRows,
  };
  Object.entries(rows).forEach(([table, tableRows]) =>
    server.putRows(table, tableRows),
  );
  return server;
}

/** Returns the services of an app that has loaded the state stored in `adapters`. */
export async function launchServices(adapters) {
  const services = createAppServices(adapters);
  await services.initializeState();
  return services;
}

export async function createSignedInServices(
  server,
  adapters = createFakeAdapters(server),
) {
  const services = await launchServices(adapters);
  await services.api.sendRequest('post', '/auth/link', {
    body: { email: PROFILE.email },
  });
  await signInWithProof(services, { token: server.signInLinks.at(-1).token });
  await pullChanges(services);
  return services;
}

export function issuePairingCode(server) {
  return server.routes['post /pairing'](server, {
    body: { consumer_id: CONSUMER_ID },
  }).code;
}

export async function createPairedServices(
  server,
  adapters = createFakeAdapters(server),
) {
  const services = await launchServices(adapters);
  await pairDevice(services, issuePairingCode(server));
  await pullChanges(services);
  services.store.dispatch(completeAlertSetup());
  return services;
}
