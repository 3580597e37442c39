import { screen } from '@testing-library/react-native';
import { buildConsumer } from '../../test/factories';
import { advanceTime, renderConsumerApp } from '../../test/renderApp';
import { MINUTE_MS } from '../domain/time';

test("a paired phone's new zone becomes the person's zone", async () => {
  const { adapters, server } = await renderConsumerApp();

  adapters.clock.getTimeZone.mockReturnValue('America/Denver');
  await advanceTime(MINUTE_MS);

  expect(server.listLiveRows('consumers')).toMatchObject([
    { timezone: 'America/Denver' },
  ]);
});

test('an item that becomes due comes first in the one-at-a-time view', async () => {
  await renderConsumerApp({
    consumers: [buildConsumer({ list_layout: 'one_at_a_time' })],
    list_items: [brushItem, medicineItem],
  });

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText("It's time: Take medicine")).toBeOnTheScreen();
  expect(screen.getByLabelText('Then, Brush teeth')).toBeOnTheScreen();
});
