import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { REPEATED_TAP_INTERVAL_MS } from '../src/domain/tapGuard';
import { createAppServices } from '../src/services/appServices';
import { createFakeAdapters } from './fakeAdapters';
import {
  createPairedServices,
  createSignedInServices,
  createTestServer,
} from './testPhones';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services) {
  await renderAsync(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return services;
}

export function renderSignedOutApp(server) {
  return renderApp(createAppServices(createFakeAdapters(server)));
}

/** Shows Maya's Talking Pictures on her paired phone. `rows` are the server's, by table name. */
export async function renderConsumerApp(rows) {
  const server = createTestServer(rows);
  return { server, ...(await renderApp(await createPairedServices(server))) };
}

/** Shows Caregiver home on the team owner's phone. */
export async function renderCaregiverApp(rows) {
  const server = createTestServer(rows);
  return { server, ...(await renderApp(await createSignedInServices(server))) };
}

export async function restartApp(adapters) {
  await screen.unmountAsync();
  return renderApp(createAppServices(adapters));
}

/** Presses the first control with that role and name. */
export async function pressControl(role, name) {
  await fireEventAsync.press((await screen.findAllByRole(role, { name }))[0]);
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a button of a consumer screen, then waits until the tap guard accepts another. */
export async function tapButton(name) {
  await pressButton(name);
  await advanceTime(REPEATED_TAP_INTERVAL_MS);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
