import { screen } from '@testing-library/react-native';
import {
  buildCompletion,
  buildConsumer,
  buildListItem,
} from '../../../test/factories';
import { CLIP_DURATION_MS, listPlayedFiles } from '../../../test/fakeAdapters';
import {
  advanceTime,
  pressButton,
  pressControl,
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

describe('speech', () => {
  test('a tap on the playing card does not restart it', async () => {
    const { adapters } = await renderConsumerApp({ list_items: [brushItem] });

    await tapButton('Listen: Brush teeth');
    await tapButton('Listen: Brush teeth');

    expect(listPlayedFiles(adapters)).toEqual(['brush_teeth.m4a']);
  });

  test('a clip that fails is spoken by the phone', async () => {
    const { adapters } = await renderConsumerApp({ list_items: [brushItem] });
    adapters.audio.playAudio.mockRejectedValue(new Error('decoder failed'));

    await tapButton('Listen: Brush teeth');

    expect(adapters.speech.speakText).toHaveBeenCalledWith(
      'Time to brush your teeth.',
      expect.anything(),
    );
  });

  test('replays count as prompts across a restart', async () => {
    const { adapters, server } = await renderConsumerApp({
      list_items: [brushItem],
    });
    await tapButton('Listen: Brush teeth');
    await advanceTime(CLIP_DURATION_MS);
    await tapButton('Listen: Brush teeth');
    await restartApp(adapters);
    await tapButton('Listen: Brush teeth');

    await tapButton('Done');

    expect(server.listLiveRows('completions')).toMatchObject([{ prompts: 2 }]);
  });

  test('the clock speaks the time and the day', async () => {
    const { adapters } = await renderConsumerApp();

    await tapButton(/9:00 AM/);

    expect(adapters.speech.speakText).toHaveBeenCalledWith(
      "It's 9:00 AM, Tuesday morning.",
      expect.anything(),
    );
  });
});

describe('an item that becomes due', () => {
  test("is spoken after the notification's sound", async () => {
    const { adapters } = await renderConsumerApp({
      list_items: [medicineItem],
    });

    await advanceTime(MINUTE_MS);
    await advanceTime(3000);

    expect(listPlayedFiles(adapters)).toEqual(['take_medicine.m4a']);
  });

  test('sounds in the app when notifications are denied', async () => {
    const { adapters } = await renderConsumerApp({
      list_items: [medicineItem],
    });
    adapters.notifications.getPermissions.mockResolvedValue({
      notificationsEnabled: false,
      exactAlarmsEnabled: true,
    });

    await advanceTime(MINUTE_MS);

    expect(listPlayedFiles(adapters)).toEqual(['alert.m4a']);
  });

  test.each([
    { delayMs: MINUTE_MS / 2, overdue: false },
    { delayMs: MINUTE_MS, overdue: true },
  ])(
    'is recorded with overdue $overdue when done $delayMs ms after its alert',
    async ({ delayMs, overdue }) => {
      const { server } = await renderConsumerApp({
        list_items: [medicineItem],
      });
      await advanceTime(MINUTE_MS + delayMs);

      await tapButton('Done');

      expect(server.listLiveRows('completions')).toMatchObject([{ overdue }]);
    },
  );

  test('comes first in the one-at-a-time view', async () => {
    await renderConsumerApp({
      consumers: [buildConsumer({ list_layout: 'one_at_a_time' })],
      list_items: [brushItem, medicineItem],
    });

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText("It's time: Take medicine")).toBeOnTheScreen();
    expect(screen.getByLabelText('Then, Brush teeth')).toBeOnTheScreen();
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

test("a choice joins today's list", async () => {
  await renderConsumerApp({
    list_items: [buildListItem({ taskKey: 'paint', choosable: true })],
  });
  await tapButton('Choose');

  await pressControl('checkbox', 'Paint');
  await advanceTime(CLIP_DURATION_MS);
  await tapButton('My list');

  expect(screen.getByLabelText('Listen: Paint')).toBeOnTheScreen();
});

test("a paired phone's new zone becomes the person's zone", async () => {
  const { adapters, server } = await renderConsumerApp();

  adapters.clock.getTimeZone.mockReturnValue('America/Denver');
  await advanceTime(MINUTE_MS);

  expect(server.listLiveRows('consumers')).toMatchObject([
    { timezone: 'America/Denver' },
  ]);
});
