import { act, screen } from '@testing-library/react-native';
import {
  buildCompletion,
  buildConsumer,
  buildDevice,
  buildListItem,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  renderConsumerApp,
  typeText,
} from '../../../test/renderApp';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';

const DENIED_PERMISSIONS = {
  notificationsEnabled: false,
  exactAlarmsEnabled: true,
};

test("a caregiver two zones away sees the person's day", async () => {
  jest.setSystemTime(new Date('2027-01-13T00:30:00-06:00'));
  const doneItem = buildListItem();
  const eveningItem = buildListItem({
    taskKey: 'take-medicine',
    daily_time: '22:00',
  });

  await renderCaregiverApp({
    consumers: [buildConsumer({ timezone: 'America/Los_Angeles' })],
    list_items: [doneItem, eveningItem],
    completions: [buildCompletion(doneItem, { local_date: '2027-01-12' })],
  });

  expect(screen.getAllByLabelText('1 of 2 done')).toHaveLength(2);
  expect(
    screen.getByText('Take medicine was due at 10:00 PM (Los Angeles)'),
  ).toBeOnTheScreen();
});

test('the next item is named with its time', async () => {
  await renderCaregiverApp({
    list_items: [
      buildListItem({ taskKey: 'take-medicine', daily_time: '20:00' }),
    ],
  });

  expect(screen.getByText('Next: Take medicine at 8:00 PM')).toBeOnTheScreen();
});

test("denied notifications on the person's own phone lead to the notification check", async () => {
  const { adapters, store } = await renderConsumerApp();
  adapters.notifications.getPermissions.mockResolvedValue(DENIED_PERMISSIONS);
  await act(async () => store.dispatch(enterCaregiverMode(Date.now())));

  await pressButton('Fix it');

  expect(screen.getByText('Notification check')).toBeOnTheScreen();
});

test("denied notifications on a caregiver's own phone show no banner", async () => {
  const { adapters } = await renderCaregiverApp();
  adapters.notifications.getPermissions.mockResolvedValue(DENIED_PERMISSIONS);

  await advanceTime(1000);

  expect(screen.queryByText('Fix it')).toBeNull();
});

test('an overdue item on a phone that has not synced may be done already', async () => {
  await renderCaregiverApp({
    list_items: [buildListItem({ daily_time: '08:00' })],
    devices: [buildDevice({ last_sync_at: '2027-01-12T07:00:00-06:00' })],
  });

  expect(screen.getByText(/This may be done already/)).toBeOnTheScreen();
});

test("denied notifications show on the person's card", async () => {
  await renderCaregiverApp({
    devices: [buildDevice({ notifications_enabled: false })],
  });

  expect(screen.getByText("Alerts are off on Maya's phone")).toBeOnTheScreen();
});

test('the card says when the latest change has not reached the phone', async () => {
  await renderCaregiverApp({
    consumers: [buildConsumer({ list_version: 2 })],
    devices: [buildDevice({ list_version: 1 })],
  });

  expect(
    screen.getByText(/Latest change not on the phone yet/),
  ).toBeOnTheScreen();
});

test("a caregiver's own phone schedules no alerts", async () => {
  const { adapters } = await renderCaregiverApp({
    list_items: [buildListItem({ daily_time: '10:00' })],
  });

  await advanceTime(1000);

  expect(adapters.notifications.scheduled.size).toBe(0);
});

test('a new person needs a PIN', async () => {
  await renderCaregiverApp();
  await pressButton('Add person');
  await typeText('Name', 'Ben');

  await pressButton('Save');

  expect(screen.getByText('Choose a PIN of 4 digits.')).toBeOnTheScreen();
});

test('leaving a half-filled form asks first', async () => {
  await renderCaregiverApp();
  await pressButton('Add person');
  await typeText('Name', 'Ben');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
