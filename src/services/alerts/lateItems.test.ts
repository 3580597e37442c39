import { buildListItem, START_TIME } from '../../../test/factories';
import {
  createPairedServices,
  createTestServer,
  launchServices,
} from '../../../test/testPhones';
import { HOUR_MS } from '../../domain/time';
import { runBackgroundRefresh } from '../backgroundRefresh';

/** 10:00 in the person's zone. The previous sync is at 09:00. */
const SYNC_TIME = Date.parse(START_TIME) + HOUR_MS;

const medicineItem = buildListItem({ taskKey: 'take-medicine' });

async function listAlertsAfterSync(initialFields, changedFields) {
  const item = { ...medicineItem, ...initialFields };
  const server = createTestServer({ list_items: [item] });
  const { adapters, persistence } = await createPairedServices(server);
  await persistence.saveState();
  server.putRows('list_items', [{ ...item, ...changedFields }]);
  jest.setSystemTime(SYNC_TIME);

  await runBackgroundRefresh(await launchServices(adapters));

  return [...adapters.notifications.scheduled.values()].filter(
    ({ timestamp }) => timestamp === SYNC_TIME,
  );
}

test('a time that passed before it was synced alerts at once', async () => {
  expect(await listAlertsAfterSync({}, { daily_time: '09:30' })).toMatchObject([
    { title: 'Take medicine', body: 'Still to do from 9:30 AM.' },
  ]);
});

test('a time that the phone already had does not alert again', async () => {
  expect(
    await listAlertsAfterSync({ daily_time: '09:30' }, { position: 1 }),
  ).toEqual([]);
});

test('a time that had passed when it was saved does not alert', async () => {
  expect(
    await listAlertsAfterSync(
      {},
      { daily_time: '09:30', updated_at: new Date(SYNC_TIME).toISOString() },
    ),
  ).toEqual([]);
});
