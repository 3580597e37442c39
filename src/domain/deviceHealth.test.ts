import { buildConsumer, buildDevice, START_TIME } from '../../test/factories';
import { listDeviceProblems } from './deviceHealth';

test.each([
  [{}, []],
  [{ notifications_enabled: false }, ["Alerts are off on Maya's phone"]],
  [{ exact_alarms_enabled: false }, ["Alerts may be late on Maya's phone"]],
  [
    { alerts_end_date: '2027-01-13' },
    ['Alerts stop tomorrow unless Steplark is opened'],
  ],
  [
    { last_sync_at: '2027-01-09T15:00:00.000Z' },
    ['Phone last synced 3 days ago'],
  ],
])('a device with %j has the problems %j', (fields, expectedMessages) => {
  const problems = listDeviceProblems(
    buildConsumer(),
    [buildDevice(fields)],
    Date.parse(START_TIME),
  );

  expect(problems.map(problem => problem.message)).toEqual(expectedMessages);
});
