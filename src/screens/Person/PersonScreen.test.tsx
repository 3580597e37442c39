import { screen } from '@testing-library/react-native';
import {
  buildDevice,
  buildMembership,
  CONSUMER_ID,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
} from '../../../test/renderApp';

async function renderPersonScreen(rows) {
  const app = await renderCaregiverApp(rows);
  await pressControl('tab', 'Team');
  await pressControl('radio', 'People');
  await pressButton(/Maya/);
  return app;
}

test('a phone shows every one of its problems', async () => {
  await renderPersonScreen({
    devices: [
      buildDevice({
        notifications_enabled: false,
        last_sync_at: '2027-01-09T15:00:00.000Z',
      }),
    ],
  });

  expect(screen.getByText("Alerts are off on Maya's phone")).toBeOnTheScreen();
  expect(screen.getByText('Phone last synced 3 days ago')).toBeOnTheScreen();
});

test('a disconnected phone is removed from the screen', async () => {
  await renderPersonScreen({ devices: [buildDevice({ name: 'iPad' })] });

  await pressButton('Disconnect iPad');
  await pressButton('Disconnect phone');

  expect(
    await screen.findByText('No phone is set up, so Maya gets no alerts.'),
  ).toBeOnTheScreen();
});

test('a viewer reads the phones and has no edit controls', async () => {
  await renderPersonScreen({
    memberships: [buildMembership({ role: 'viewer' })],
    devices: [buildDevice()],
  });

  expect(screen.getByText('Alerts are on')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', {
      name: /Settings|Disconnect|Pair|Remove/,
    }),
  ).toEqual([]);
  expect(screen.queryByRole('switch')).toBeNull();
});

test("the switch reports this phone as the person's", async () => {
  const { server } = await renderPersonScreen();

  await pressControl('switch', /Maya uses this phone/);
  await advanceTime(1000);

  expect(server.deviceStatus.consumers).toMatchObject([{ id: CONSUMER_ID }]);
});

test.each([
  ['Remove', 0],
  ['Cancel', 1],
])(
  'answering %s to a removal leaves %i people',
  async (answer, consumerCount) => {
    const { server } = await renderPersonScreen();

    await pressButton('Remove Maya');
    await pressButton(answer);

    expect(server.listLiveRows('consumers')).toHaveLength(consumerCount);
  },
);
