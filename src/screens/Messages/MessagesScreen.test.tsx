import { fireEventAsync, screen } from '@testing-library/react-native';
import { TEST_ID } from 'react-native-gifted-chat';
import {
  buildMembership,
  buildMessage,
  buildMessages,
  PROFILE,
  START_TIME,
} from '../../../test/factories';
import { putServerMedia } from '../../../test/media';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';

async function openMessages() {
  await pressControl('tab', /^Messages/);
  // GiftedChat renders its content after its first layout.
  await fireEventAsync(screen.getByTestId(TEST_ID.WRAPPER), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
}

async function renderThread(rows) {
  const app = await renderCaregiverApp(rows);
  await openMessages();
  return app;
}

async function sendMessage(text) {
  await typeText('Message', text);
  await pressButton('Send');
}

async function receiveMessage(server, message) {
  server.putRows('messages', [message]);
  await advanceTime(1000);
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

describe('the badge', () => {
  test('counts a message whose time is earlier than the last one read', async () => {
    const { server } = await renderThread({ messages: [buildMessage(1)] });
    await pressControl('tab', 'Home');

    await receiveMessage(
      server,
      buildMessage(2, { sent_at: '2001-01-01T00:00:00.000Z' }),
    );

    expect(
      screen.getByRole('tab', { name: 'Messages, 1 new' }),
    ).toBeOnTheScreen();
  });

  test('counts a message that arrives while the app is in the background', async () => {
    const { server, adapters } = await renderThread();
    adapters.appState.isForeground.mockReturnValue(false);

    await receiveMessage(server, buildMessage(1));

    expect(
      screen.getByRole('tab', { name: 'Messages, 1 new' }),
    ).toBeOnTheScreen();
  });

  test("on a new phone counts the live messages after the account's own", async () => {
    await renderCaregiverApp({
      messages: [
        buildMessage(1),
        buildMessage(2, { author_id: PROFILE.id }),
        buildMessage(3, { deleted_at: START_TIME }),
        buildMessage(4),
      ],
    });

    expect(
      screen.getByRole('tab', { name: 'Messages, 1 new' }),
    ).toBeOnTheScreen();
  });
});

test('a viewer has no composer', async () => {
  await renderThread({
    memberships: [buildMembership({ role: 'viewer' })],
    messages: [buildMessage(1)],
  });

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test("someone else's message cannot be deleted", async () => {
  await renderThread({ messages: [buildMessage(1)] });

  await pressButton(/^Priya, /);

  expect(screen.getByText('From Priya')).toBeOnTheScreen();
  expect(screen.queryByText('Delete message')).toBeNull();
});

test('a video downloads only when it is opened', async () => {
  const { server, store } = await renderThread();
  const ref = putServerMedia(server, 'landscape.mp4', 'video');
  const attachment = {
    ref,
    kind: 'video',
    name: 'Tea.mp4',
    byte_count: 9000,
    duration_seconds: 2,
  };
  await receiveMessage(server, buildMessage(1, { attachment }));
  expect(store.getState().mediaFiles).toEqual({});

  await pressButton('Open video Tea.mp4');

  expect(Object.keys(store.getState().mediaFiles)).toEqual([ref]);
});

test('earlier messages that fail to load offer a retry', async () => {
  const { server } = await renderThread({ messages: buildMessages(2, 3) });
  server.routes['get /messages'] = jest
    .fn()
    .mockRejectedValueOnce(new Error('connection lost'))
    .mockReturnValue({ messages: [buildMessage(1)] });
  await pressButton('Earlier messages');

  await pressButton('Try again');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test("a tombstone deletes the message's downloaded file from the phone", async () => {
  const { server, adapters } = await renderThread();
  const ref = putServerMedia(server, 'voice.wav', 'document');
  const attachment = {
    ref,
    kind: 'document',
    name: 'Memo.wav',
    byte_count: 9000,
    duration_seconds: null,
  };
  const message = buildMessage(1, { attachment });
  await receiveMessage(server, message);
  await pressButton('Open document Memo.wav');
  expect(await adapters.files.listStoredNames()).toEqual([ref]);

  await receiveMessage(server, {
    ...message,
    attachment: null,
    deleted_at: START_TIME,
  });

  expect(await adapters.files.listStoredNames()).toEqual([]);
});
