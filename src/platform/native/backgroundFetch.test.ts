import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

const fetchMock = jest.mocked(BackgroundFetch);
const onFetch = jest.fn();

async function registerHandlers() {
  await registerBackgroundFetch(onFetch);
  const [config, onEvent, onTimeout] = fetchMock.configure.mock.lastCall!;
  const [onHeadlessEvent] = fetchMock.registerHeadlessTask.mock.lastCall!;
  return { config, onEvent, onTimeout, onHeadlessEvent };
}

beforeEach(() => jest.resetAllMocks());

test('the task continues after termination and reboot', async () => {
  const { config } = await registerHandlers();

  expect(config).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('a task does not finish while the handler runs', async () => {
  const { onEvent } = await registerHandlers();
  onFetch.mockReturnValue(new Promise(() => {}));

  onEvent('task-1');

  expect(fetchMock.finish).not.toHaveBeenCalled();
});

test('a task finishes after the handler', async () => {
  const { onEvent } = await registerHandlers();

  await onEvent('task-1');

  expect(fetchMock.finish).toHaveBeenCalledWith('task-1');
});

test('a timeout finishes the task', async () => {
  const { onTimeout } = await registerHandlers();

  onTimeout!('task-1');

  expect(fetchMock.finish).toHaveBeenCalledWith('task-1');
});

test('a headless event runs the handler', async () => {
  const { onHeadlessEvent } = await registerHandlers();

  await onHeadlessEvent({ taskId: 'task-1', timeout: false });

  expect(onFetch).toHaveBeenCalled();
});

test('a headless timeout does not run the handler', async () => {
  const { onHeadlessEvent } = await registerHandlers();

  await onHeadlessEvent({ taskId: 'task-1', timeout: true });

  expect(onFetch).not.toHaveBeenCalled();
});

test('disabled Background App Refresh is not an error', async () => {
  fetchMock.configure.mockRejectedValue(new Error('1'));
  fetchMock.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await expect(registerBackgroundFetch(onFetch)).resolves.toBeUndefined();
});

test('any other configuration failure rejects', async () => {
  fetchMock.configure.mockRejectedValue(new Error('failed'));
  fetchMock.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);

  await expect(registerBackgroundFetch(onFetch)).rejects.toThrow('failed');
});
