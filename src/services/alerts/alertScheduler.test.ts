import { buildConsumer, buildListItem } from '../../../test/factories';
import {
  createPairedServices,
  createTestServer,
} from '../../../test/testPhones';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { addAbsence } from '../../redux/thunks/absences';
import { startAppServices } from '../appServices';

const FIRST_ALERT_ID = `alert-${Date.parse('2027-01-12T10:00-06:00')}`;
const TOMORROW_ALERT_ID = `alert-${Date.parse('2027-01-13T10:00-06:00')}`;
const NATIVE_ERROR = new Error('native call failed');

let services;
let notifications;

beforeEach(async () => {
  services = await createPairedServices(
    createTestServer({ list_items: [buildListItem({ daily_time: '10:00' })] }),
  );
  notifications = services.adapters.notifications;
});

function runServices() {
  startAppServices(services);
  return jest.advanceTimersByTimeAsync(SECOND_MS);
}

function failNextCall(methodName) {
  jest.spyOn(notifications, methodName).mockRejectedValueOnce(NATIVE_ERROR);
}

test("a day off tomorrow cancels that day's alert", async () => {
  await runServices();
  expect(notifications.scheduled.has(TOMORROW_ALERT_ID)).toBe(true);

  services.store.dispatch(addAbsence(buildConsumer(), '2027-01-13'));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(notifications.scheduled.has(TOMORROW_ALERT_ID)).toBe(false);
});

test.each(['cancelNotification', 'scheduleNotification'])(
  'later alerts are scheduled after %s fails',
  async methodName => {
    await notifications.scheduleNotification({ id: 'alert-obsolete' });
    failNextCall(methodName);

    await runServices();

    expect(notifications.scheduled.has(TOMORROW_ALERT_ID)).toBe(true);
  },
);

describe.each([
  'getPermissions',
  'listNotificationIds',
  'scheduleNotification',
])('a failure of %s', methodName => {
  beforeEach(() => {
    failNextCall(methodName);
    return runServices();
  });

  test('is reported', () => {
    expect(services.adapters.crashReporter.reportError.mock.calls).toEqual([
      [NATIVE_ERROR],
    ]);
  });

  test('is retried within a minute', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(notifications.scheduled.has(FIRST_ALERT_ID)).toBe(true);
  });
});
