import { screen } from '@testing-library/react-native';
import { buildMessage, PROFILE, START_TIME } from '../../../test/factories';
import { receiveMessage, renderThread } from '../../../test/messageThread';
import { pressControl, renderCaregiverApp } from '../../../test/renderApp';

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
