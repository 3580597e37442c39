import { buildListItem, START_TIME } from '../../../test/factories';
import { listPlayedFiles } from '../../../test/fakeAdapters';
import {
  advanceTime,
  renderConsumerApp,
  tapButton,
} from '../../../test/renderApp';
import {
  FOLLOW_UP_DELAY_MS,
  getAlertId,
} from '../../domain/notificationSchedule';
import { MINUTE_MS } from '../../domain/time';
import { ALERT_SOUND_DURATION_MS } from '../audio/audioPlayer';

const ALERT_ID = getAlertId(Date.parse(START_TIME) + MINUTE_MS);

async function renderAppAfterAlert(permissions) {
  const { adapters } = await renderConsumerApp({
    list_items: [
      buildListItem({ taskKey: 'take-medicine', daily_time: '09:01' }),
    ],
  });
  adapters.notifications.getPermissions.mockResolvedValue({
    notificationsEnabled: true,
    exactAlarmsEnabled: true,
    ...permissions,
  });
  await advanceTime(MINUTE_MS);
  await advanceTime(ALERT_SOUND_DURATION_MS);
  return adapters;
}

function countPlaybacks(adapters, fileName) {
  return listPlayedFiles(adapters).filter(name => name === fileName).length;
}

test('the follow-up speaks the task again', async () => {
  const adapters = await renderAppAfterAlert();

  await advanceTime(FOLLOW_UP_DELAY_MS);
  await advanceTime(ALERT_SOUND_DURATION_MS);

  expect(listPlayedFiles(adapters)).toEqual([
    'take_medicine.m4a',
    'take_medicine.m4a',
  ]);
});

test('the follow-up sounds in the app when notifications are denied', async () => {
  const adapters = await renderAppAfterAlert({ notificationsEnabled: false });

  await advanceTime(3 * FOLLOW_UP_DELAY_MS);

  expect(countPlaybacks(adapters, 'alert.m4a')).toBe(2);
});

test('a completed item has no follow-up in the app', async () => {
  const adapters = await renderAppAfterAlert({ notificationsEnabled: false });

  await tapButton('Done');
  await advanceTime(FOLLOW_UP_DELAY_MS);

  expect(countPlaybacks(adapters, 'alert.m4a')).toBe(1);
});

test('an inexact notification is cancelled when the app sounds its alert', async () => {
  const adapters = await renderAppAfterAlert({ exactAlarmsEnabled: false });

  expect(countPlaybacks(adapters, 'alert.m4a')).toBe(1);
  expect(adapters.notifications.scheduled.has(ALERT_ID)).toBe(false);
});

test('an exact notification is kept while the app is open', async () => {
  const adapters = await renderAppAfterAlert();

  expect(adapters.notifications.scheduled.has(ALERT_ID)).toBe(true);
});
