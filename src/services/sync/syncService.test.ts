import { buildListItem, PROFILE, START_TIME } from '../../../test/factories';
import {
  createPairedServices,
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import {
  selectFailedEntries,
  selectUnsentEntries,
} from '../../redux/selectors/outbox';
import { selectRow, selectRows } from '../../redux/selectors/rows';
import { updateListItem } from '../../redux/thunks/listItems';
import { runBackgroundRefresh } from '../backgroundRefresh';
import { signInWithProof } from '../session/sessionActions';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

const item = buildListItem();

/** Returns a phone with one unsent change: the item's time is 10:00. */
async function createPhoneWithChange(createServices = createSignedInServices) {
  const server = createTestServer({ list_items: [item] });
  const services = await createServices(server);
  services.store.dispatch(updateListItem(item, { daily_time: '10:00' }));
  return { server, services, getState: services.store.getState };
}

async function signInAgain(server, services, email) {
  await services.api.sendRequest('post', '/auth/link', { body: { email } });
  await signInWithProof(services, { token: server.signInLinks.at(-1).token });
}

test.each([{ isOffline: true }, { isRefusing: true }, { delayMs: 61_000 }])(
  'a change is sent after the fault %j ends',
  async fault => {
    const { server, services } = await createPhoneWithChange();
    const normalSwitches = server.switches;
    server.switches = { ...normalSwitches, ...fault };
    services.sync.start();
    await jest.advanceTimersByTimeAsync(100_000);
    expect(server.tables.list_items[item.id].daily_time).toBeNull();

    server.switches = normalSwitches;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.tables.list_items[item.id].daily_time).toBe('10:00');
  },
);

test('reconnecting sends a change without waiting for the retry delay', async () => {
  const { server, services } = await createPhoneWithChange();
  server.switches.isOffline = true;
  services.sync.start();
  await jest.advanceTimersByTimeAsync(100);

  server.switches.isOffline = false;
  services.adapters.network.emitEvent(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.tables.list_items[item.id].daily_time).toBe('10:00');
});

test('a rejected change is rolled back and flagged', async () => {
  const { server, services, getState } = await createPhoneWithChange();
  server.entryErrorCode = 'forbidden';

  await pushOutbox(services);

  expect(selectRow(getState(), 'list_items', item.id).daily_time).toBeNull();
  expect(selectFailedEntries(getState())).toMatchObject([
    { cause: 'forbidden' },
  ]);
});

test("an unsent change stays on top of the server's newer row", async () => {
  const { server, services, getState } = await createPhoneWithChange();
  server.putRows('list_items', [{ ...item, choosable: true }]);

  await pullChanges(services);

  expect(selectRow(getState(), 'list_items', item.id)).toMatchObject({
    daily_time: '10:00',
    choosable: true,
  });
});

test('a snapshot that was read before an accepted change does not hide it', async () => {
  const { server, services, getState } = await createPhoneWithChange();
  const earlierSnapshot = await services.api.sendRequest('get', '/sync', {});
  await pushOutbox(services);
  server.routes['get /sync'] = () => earlierSnapshot;

  await pullChanges(services);

  expect(selectRow(getState(), 'list_items', item.id).daily_time).toBe('10:00');
});

test('an expired token keeps the Outbox through the next sign-in', async () => {
  const { server, services } = await createPhoneWithChange();
  server.callersByToken.clear();
  services.sync.start();
  await jest.advanceTimersByTimeAsync(5000);

  await signInAgain(server, services, PROFILE.email);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.tables.list_items[item.id].daily_time).toBe('10:00');
});

test('another account cannot sign in over unsent changes', async () => {
  const { server, services, getState } = await createPhoneWithChange();

  await expect(
    signInAgain(server, services, 'other@example.com'),
  ).rejects.toThrow('unsent changes');
  expect(selectUnsentEntries(getState())).toHaveLength(1);
});

test('a revoked device deletes its local data and its token', async () => {
  const { server, services, getState } =
    await createPhoneWithChange(createPairedServices);
  server.putRows('devices', [
    { ...server.listLiveRows('devices')[0], deleted_at: START_TIME },
  ]);

  await runBackgroundRefresh(services);

  expect(selectRows(getState(), 'list_items')).toEqual([]);
  expect(await services.adapters.keychain.readToken()).toBeNull();
});

test('a background refresh plans alerts while offline', async () => {
  const { server, services } =
    await createPhoneWithChange(createPairedServices);
  server.switches.isOffline = true;

  await runBackgroundRefresh(services);

  expect(services.adapters.notifications.scheduled.size).toBe(50);
});
