import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
} from '../../../test/renderApp';

async function openNotificationCheck(permissions, restrictions) {
  const app = await renderCaregiverApp();
  const { notifications } = app.adapters;
  notifications.getPermissions.mockResolvedValue({
    notificationsEnabled: true,
    exactAlarmsEnabled: true,
    ...permissions,
  });
  notifications.getPowerRestrictions.mockResolvedValue({ ...restrictions });
  await advanceTime(500);
  await pressButton('Settings');
  await pressButton(/^Notification check/);
  return app;
}

test.each([
  [
    'Allow notifications',
    { notificationsEnabled: false },
    {},
    'requestPermission',
  ],
  [
    'Open alarm settings',
    { exactAlarmsEnabled: false },
    {},
    'openExactAlarmSettings',
  ],
  [
    'Open battery settings',
    {},
    { isBatteryOptimized: true },
    'openBatterySettings',
  ],
  [
    'Open power manager',
    {},
    { hasPowerManager: true },
    'openPowerManagerSettings',
  ],
])(
  '"%s" calls its adapter method',
  async (label, permissions, restrictions, expectedMethod) => {
    const { adapters } = await openNotificationCheck(permissions, restrictions);

    await pressButton(label);

    expect(adapters.notifications[expectedMethod]).toHaveBeenCalledTimes(1);
  },
);

test("a denied request leads to the system's settings", async () => {
  const { adapters } = await openNotificationCheck({
    notificationsEnabled: false,
  });

  await pressButton('Allow notifications');
  await pressButton('Open notification settings');

  expect(adapters.notifications.openNotificationSettings).toHaveBeenCalledTimes(
    1,
  );
});

test('a restriction that was removed disappears when the app returns to the foreground', async () => {
  const { adapters } = await openNotificationCheck(
    {},
    { isBatteryOptimized: true },
  );
  await pressButton('Open battery settings');
  adapters.notifications.getPowerRestrictions.mockResolvedValue({
    isBatteryOptimized: false,
  });

  adapters.appState.emitEvent(true);
  await advanceTime(500);

  expect(screen.queryByText('Battery optimization')).toBeNull();
});

test('the scheduler leaves a test alert scheduled', async () => {
  const { adapters, alerts } = await openNotificationCheck();

  await pressButton('Send a test alert');
  void alerts.refreshAlerts();
  await advanceTime(0);

  expect([...adapters.notifications.scheduled.values()]).toMatchObject([
    { title: 'Test alert' },
  ]);
});
