import { screen } from '@testing-library/react-native';
import { openMessages, renderThread } from '../../../test/messageThread';
import {
  advanceTime,
  pressButton,
  restartApp,
  typeText,
} from '../../../test/renderApp';

async function sendMessage(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

describe('sending', () => {
  test('a refused message stays in the thread with its cause', async () => {
    const { server } = await renderThread();
    server.entryErrorCode = 'forbidden';

    await sendMessage('Bus is late');

    expect(screen.getByText('Bus is late')).toBeOnTheScreen();
    expect(
      screen.getByText("You don't have permission to do that."),
    ).toBeOnTheScreen();
  });

  test('Retry sends a refused message once', async () => {
    const { server } = await renderThread();
    server.entryErrorCode = 'forbidden';
    await sendMessage('Bus is late');
    server.entryErrorCode = null;

    await pressButton('Retry');

    expect(server.listLiveRows('messages')).toMatchObject([
      { body: 'Bus is late' },
    ]);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('Delete removes a refused message', async () => {
    const { server } = await renderThread();
    server.entryErrorCode = 'forbidden';
    await sendMessage('Bus is late');

    await pressButton('Delete');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('a waiting message that is deleted never reaches the server', async () => {
    const { server, store } = await renderThread();
    server.switches.isOffline = true;
    await sendMessage('Wrong team');
    await pressButton(/^You, Waiting/);
    await pressButton('Delete message');
    await pressButton('Delete');

    server.switches.isOffline = false;
    await advanceTime(60_000);

    expect(store.getState().outbox.queue).toEqual({});
    expect(server.tables.messages).toEqual({});
  });

  test('over-long text names the limit and cannot be sent', async () => {
    await renderThread();

    await typeText('Message', 'a'.repeat(2001));

    expect(
      screen.getByText('This has 2,001 characters. The limit is 2,000.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a draft survives a restart', async () => {
    const { adapters } = await renderThread();
    await typeText('Message', 'Half a thou');
    await advanceTime(1000);

    await restartApp(adapters);
    await openMessages();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
  });
});
