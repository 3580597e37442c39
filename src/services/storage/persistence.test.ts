import { buildListItem, START_TIME } from '../../../test/factories';
import {
  createPairedServices,
  createTestServer,
  launchServices,
} from '../../../test/testPhones';
import { selectRows } from '../../redux/selectors/rows';
import { updateListItem } from '../../redux/thunks/listItems';
import { refreshClock } from '../clock';
import { pullChanges } from '../sync/pullChanges';

const item = buildListItem();

async function createSavedPhone() {
  const server = createTestServer({ list_items: [item] });
  const services = await createPairedServices(server);
  await services.persistence.saveState();
  return { server, services, storage: services.adapters.storage };
}

async function listItemsAfterRestart({ adapters, persistence }) {
  await persistence.saveState();
  return selectRows(
    (await launchServices(adapters)).store.getState(),
    'list_items',
  );
}

test('a change writes only its own record', async () => {
  const { services, storage } = await createSavedPhone();

  services.store.dispatch(updateListItem(item, { daily_time: '10:00' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(Object.keys(storage.setMany.mock.lastCall[0])).toEqual([
    expect.stringMatching(/^outbox\//),
  ]);
});

test('a launch writes nothing', async () => {
  const { services, storage } = await createSavedPhone();
  services.store.dispatch(refreshClock());
  await services.persistence.saveState();
  storage.setMany.mockClear();

  const { persistence } = await launchServices(services.adapters);
  await persistence.saveState();

  expect(storage.setMany).not.toHaveBeenCalled();
});

test('a failed write is repeated by the next one', async () => {
  const { services, storage } = await createSavedPhone();
  storage.setMany.mockRejectedValueOnce(new Error('disk full'));

  services.store.dispatch(updateListItem(item, { daily_time: '10:00' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(await listItemsAfterRestart(services)).toMatchObject([
    { daily_time: '10:00' },
  ]);
});

test('a deleted row stays deleted when the app ends before its key is removed', async () => {
  const { server, services, storage } = await createSavedPhone();
  storage.removeMany.mockResolvedValue();
  server.putRows('list_items', [{ ...item, deleted_at: START_TIME }]);

  await pullChanges(services);

  expect(await listItemsAfterRestart(services)).toEqual([]);
});

test('data of a newer format is refused and left unchanged', async () => {
  const { services, storage } = await createSavedPhone();
  storage.values.set('format/version', '{"ids":["version"],"records":[99]}');
  const storedValues = new Map(storage.values);

  await expect(launchServices(services.adapters)).rejects.toThrow(
    'format version 99',
  );
  expect(storage.values).toEqual(storedValues);
});
