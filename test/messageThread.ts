import { fireEventAsync, screen } from '@testing-library/react-native';
import { TEST_ID } from 'react-native-gifted-chat';
import { advanceTime, pressControl, renderCaregiverApp } from './renderApp';

export async function openMessages() {
  await pressControl('tab', /^Messages/);
  // GiftedChat renders its content after its first layout.
  await fireEventAsync(screen.getByTestId(TEST_ID.WRAPPER), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
}

export async function renderThread(rows) {
  const app = await renderCaregiverApp(rows);
  await openMessages();
  return app;
}

export async function receiveMessage(server, message) {
  server.putRows('messages', [message]);
  await advanceTime(1000);
}
