import {
  buildCrewRows,
  listInclusions,
  MAYA,
  ROSA,
  TOM,
} from '../../../test/crewRows';
import { buildListItem, TODAY } from '../../../test/factories';
import {
  createPairedServices,
  createSignedInServices,
  createTestServer,
  launchServices,
} from '../../../test/testPhones';
import { runBackgroundRefresh } from '../../services/backgroundRefresh';
import { selectFailedEntries } from '../selectors/outbox';
import { dismissFailures } from '../slices/outboxSlice';
import { moveOccurrences, reassignItems } from './moves';

function moveForDay(item, target, date = TODAY) {
  return moveOccurrences(
    [
      {
        list_item_id: item.id,
        consumer_id: item.consumer_id,
        local_date: date,
      },
    ],
    target.id,
  );
}

function movePermanently(item, target) {
  return reassignItems([item], target.id);
}

async function sendChange(services, thunk) {
  await jest.advanceTimersByTimeAsync(1000);
  services.store.dispatch(thunk);
  await runBackgroundRefresh(services);
}

async function fetchFailures(services) {
  await runBackgroundRefresh(services);
  return selectFailedEntries(services.store.getState());
}

describe('alerts', () => {
  /** Returns the UTC dates of the alerts on Maya's phone after the move. */
  async function listAlertDates(owner, moveItem, target) {
    const item = buildListItem({ consumer_id: owner.id, daily_time: '10:00' });
    const server = createTestServer(buildCrewRows({ list_items: [item] }));
    const mayaPhone = await createPairedServices(server);
    await runBackgroundRefresh(mayaPhone);
    await sendChange(
      await createSignedInServices(server),
      moveItem(item, target),
    );
    await runBackgroundRefresh(mayaPhone);
    const alerts = [...mayaPhone.adapters.notifications.scheduled.values()];
    return [
      ...new Set(
        alerts.map(({ timestamp }) =>
          new Date(timestamp).toISOString().slice(0, 10),
        ),
      ),
    ].sort();
  }

  test("a day move cancels the owner's alert for today only", async () => {
    expect((await listAlertDates(MAYA, moveForDay, ROSA))[0]).toBe(
      '2027-01-13',
    );
  });

  test("a day move schedules the target's alert for today only", async () => {
    expect(await listAlertDates(ROSA, moveForDay, MAYA)).toEqual([TODAY]);
  });

  test("a permanent move cancels all of the previous owner's alerts", async () => {
    expect(await listAlertDates(MAYA, movePermanently, ROSA)).toEqual([]);
  });

  test("a permanent move schedules the target's alerts from today on", async () => {
    expect(
      (await listAlertDates(ROSA, movePermanently, MAYA)).slice(0, 2),
    ).toEqual([TODAY, '2027-01-13']);
  });
});

describe('an applied move', () => {
  const item = buildListItem();
  let authorPhone;
  let otherPhone;

  beforeEach(async () => {
    const server = createTestServer(buildCrewRows({ list_items: [item] }));
    authorPhone = await createSignedInServices(server);
    otherPhone = await createSignedInServices(server);
    await sendChange(authorPhone, moveForDay(item, ROSA));
  });

  test('is flagged after a restart when a concurrent move overrode it', async () => {
    await sendChange(otherPhone, moveForDay(item, TOM));

    expect(
      await fetchFailures(await launchServices(authorPhone.adapters)),
    ).toMatchObject([{ cause: 'stale' }]);
  });

  test('is flagged only once', async () => {
    await sendChange(otherPhone, moveForDay(item, TOM));
    const [{ entry }] = await fetchFailures(authorPhone);

    authorPhone.store.dispatch(dismissFailures([entry.id]));

    expect(await fetchFailures(authorPhone)).toEqual([]);
  });

  test('is not flagged when the next move was made after receiving it', async () => {
    await runBackgroundRefresh(otherPhone);

    await sendChange(otherPhone, moveForDay(item, TOM));

    expect(await fetchFailures(authorPhone)).toEqual([]);
  });

  test('is not flagged when a concurrent move has the same target', async () => {
    await sendChange(otherPhone, movePermanently(item, ROSA));

    expect(await fetchFailures(authorPhone)).toEqual([]);
  });

  test('is not flagged when a concurrent move is for another date', async () => {
    await sendChange(otherPhone, moveForDay(item, TOM, '2027-01-15'));

    expect(await fetchFailures(authorPhone)).toEqual([]);
  });
});

test.each([moveForDay, movePermanently])(
  'Undo of %p skips an item that another coach has moved since',
  async moveItem => {
    const item = buildListItem();
    const server = createTestServer(buildCrewRows({ list_items: [item] }));
    const authorPhone = await createSignedInServices(server);
    const undoMove = authorPhone.store.dispatch(moveItem(item, ROSA));
    await runBackgroundRefresh(authorPhone);
    await sendChange(
      await createSignedInServices(server),
      moveForDay(item, TOM),
    );
    await runBackgroundRefresh(authorPhone);

    await sendChange(authorPhone, undoMove);

    expect(listInclusions(server)).toMatchObject([{ consumer_id: TOM.id }]);
  },
);
