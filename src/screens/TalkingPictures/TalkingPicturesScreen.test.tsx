import { screen } from '@testing-library/react-native';
import {
  buildCompletion,
  buildConsumer,
  buildListItem,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderConsumerApp,
  restartApp,
  tapButton,
} from '../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

const brushItem = buildListItem();
const medicineItem = buildListItem({
  taskKey: 'take-medicine',
  daily_time: '09:01',
});

describe('Done', () => {
  test('moves the card to Finished with its time', async () => {
    await renderConsumerApp({ list_items: [brushItem] });

    await tapButton('Done');

    expect(
      screen.getByLabelText('Brush teeth, Done at 9:00 AM'),
    ).toBeOnTheScreen();
  });

  test('completes one item after five quick taps', async () => {
    const { server } = await renderConsumerApp({
      list_items: [brushItem, medicineItem],
    });

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await pressButton('Done');
      await advanceTime(300);
    }

    expect(server.listLiveRows('completions')).toMatchObject([
      { list_item_id: brushItem.id },
    ]);
  });

  test('survives a restart while offline', async () => {
    const { adapters, server } = await renderConsumerApp({
      list_items: [brushItem],
    });
    server.switches.isOffline = true;

    await pressButton('Done');
    await restartApp(adapters);

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  test.each([
    ['Wait', 0],
    ['Done anyway', 1],
  ])(
    'more than 2 hours early, then %s, records %i',
    async (label, expectedCount) => {
      const { server } = await renderConsumerApp({
        list_items: [{ ...medicineItem, daily_time: '20:00' }],
      });

      await tapButton('Done');
      expect(
        screen.getByText('This is for later, at 8:00 PM.'),
      ).toBeOnTheScreen();
      await tapButton(label);

      expect(server.listLiveRows('completions')).toHaveLength(expectedCount);
    },
  );
});

describe('Undo', () => {
  test('removes the completion', async () => {
    const { server } = await renderConsumerApp({ list_items: [brushItem] });
    await tapButton('Done');

    await tapButton('Undo Brush teeth');

    expect(server.listLiveRows('completions')).toEqual([]);
  });

  test('is gone after 60 seconds', async () => {
    await renderConsumerApp({ list_items: [brushItem] });
    await tapButton('Done');

    await advanceTime(MINUTE_MS);

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('the list rolls over at midnight with the app open', async () => {
  await renderConsumerApp({
    list_items: [brushItem],
    completions: [buildCompletion(brushItem)],
  });
  jest.setSystemTime(Date.now() + 15 * HOUR_MS - 2 * MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('All done for today')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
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
