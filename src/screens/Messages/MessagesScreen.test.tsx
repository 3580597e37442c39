import { screen } from '@testing-library/react-native';
import {
  buildMembership,
  buildMessage,
  buildMessages,
  START_TIME,
} from '../../../test/factories';
import { putServerMedia } from '../../../test/media';
import { receiveMessage, renderThread } from '../../../test/messageThread';
import { pressButton } from '../../../test/renderApp';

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
