import { screen } from '@testing-library/react-native';
import { CONSUMER_ID } from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
} from '../../../test/renderApp';

async function openSubscribedScreen() {
  const { server } = await renderCaregiverApp();
  server.routes['get /missed-item-subscriptions'] = () => ({
    consumer_ids: [CONSUMER_ID],
  });
  server.routes[`delete /missed-item-subscriptions/${CONSUMER_ID}`] = () => {};
  await pressButton('Settings');
  await pressButton(/^Missed-item e-mails/);
  await screen.findByRole('switch', { checked: true });
  return server;
}

test('the switch turns off when the server has stored the change', async () => {
  await openSubscribedScreen();

  await pressControl('switch', /Maya/);

  expect(
    await screen.findByRole('switch', { checked: false }),
  ).toBeOnTheScreen();
});

test('a failed change leaves the switch on and names the cause', async () => {
  const server = await openSubscribedScreen();
  server.switches.isOffline = true;

  await pressControl('switch', /Maya/);

  expect(await screen.findByText(/Can't reach Steplark/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { checked: true })).toBeOnTheScreen();
});
