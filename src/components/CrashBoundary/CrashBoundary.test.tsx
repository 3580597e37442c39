import { screen } from '@testing-library/react-native';
import { buildListItem } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderConsumerApp,
  tapButton,
} from '../../../test/renderApp';
import { REPEATED_ERROR_WINDOW_MS } from './CrashBoundary';
import { AUTOMATIC_RESET_DELAY_MS } from './CrashFallback';

const RENDER_ERROR = new Error('render failed');

/** Opens the Step player, whose KeepAwake throws. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderConsumerApp({ list_items: [buildListItem()] });
  app.adapters.KeepAwake.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await tapButton('Steps');
  return app;
}

describe('a render error', () => {
  test('is reported once', async () => {
    const { adapters } = await renderCrashedApp();

    expect(adapters.crashReporter.reportError.mock.calls).toEqual([
      [RENDER_ERROR],
    ]);
  });

  test('is explained aloud in consumer mode', async () => {
    const { adapters } = await renderCrashedApp();

    expect(adapters.speech.speakText).toHaveBeenLastCalledWith(
      'One moment. Steplark will be right back.',
      expect.anything(),
    );
  });

  test('recovers without a tap the first time', async () => {
    await renderCrashedApp();

    await advanceTime(AUTOMATIC_RESET_DELAY_MS);

    expect(screen.getByLabelText('Listen: Brush teeth')).toBeOnTheScreen();
  });

  test('waits for the button the second time', async () => {
    await renderCrashedApp();
    await advanceTime(AUTOMATIC_RESET_DELAY_MS);
    await tapButton('Steps');
    await advanceTime(AUTOMATIC_RESET_DELAY_MS);

    await pressButton('Try again');

    expect(screen.getByLabelText('Listen: Brush teeth')).toBeOnTheScreen();
  });

  test('recovers without a tap again after 10 minutes', async () => {
    await renderCrashedApp();
    await advanceTime(AUTOMATIC_RESET_DELAY_MS);
    await advanceTime(REPEATED_ERROR_WINDOW_MS);

    await tapButton('Steps');

    expect(screen.getByText('One moment')).toBeOnTheScreen();
  });

  test('leaves sync and alerts running', async () => {
    const { server, adapters } = await renderCrashedApp();

    server.putRows('list_items', [buildListItem({ daily_time: '12:00' })]);
    await advanceTime(500);

    expect(screen.getByText('One moment')).toBeOnTheScreen();
    expect(adapters.notifications.scheduled.size).toBeGreaterThan(0);
  });
});
