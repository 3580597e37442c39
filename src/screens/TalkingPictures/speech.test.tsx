import { buildListItem } from '../../../test/factories';
import { CLIP_DURATION_MS, listPlayedFiles } from '../../../test/fakeAdapters';
import {
  advanceTime,
  renderConsumerApp,
  restartApp,
  tapButton,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/time';

const brushItem = buildListItem();
const medicineItem = buildListItem({
  taskKey: 'take-medicine',
  daily_time: '09:01',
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
});
