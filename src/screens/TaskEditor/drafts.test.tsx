import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildListItem, PIN } from '../../../test/factories';
import { createPickedFile } from '../../../test/media';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  renderConsumerApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import {
  openItemTask,
  openNewTask,
  renderCustomTaskEditor,
  takePhoto,
} from '../../../test/taskEditor';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { waitForDelay } from '../../services/waiting';

async function enterCaregiverMode() {
  await fireEventAsync(screen.getByLabelText('Steplark'), 'longPress');
  await pressButton('Caregiver mode');
  await typeText('PIN', PIN);
}

test('leaving with changes asks first', async () => {
  await renderCustomTaskEditor();
  await typeText('Title', 'Wash up');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving without changes does not ask', async () => {
  await renderCustomTaskEditor();
  await pressButton('Add step');
  await pressButton('Done');

  await pressButton('Back');

  expect(screen.getByText("Maya's list")).toBeOnTheScreen();
});

test('saving deletes the draft', async () => {
  const { store } = await renderCustomTaskEditor();
  await typeText('Title', 'Wash up');

  await pressButton('Save');

  expect(store.getState().drafts).toEqual({});
});

test('a draft and its photo survive a restart on the next day', async () => {
  const { adapters, server } = await renderCaregiverApp();
  await openNewTask();
  await typeText('Title', 'Feed Tom');
  await takePhoto(adapters);
  jest.setSystemTime(Date.now() + DAY_MS);

  await restartApp(adapters);
  await pressButton('Keep editing');
  await pressButton('Save');

  expect(server.listLiveRows('tasks')).toMatchObject([
    { title: 'Feed Tom', image_ref: [...server.media.keys()][0] },
  ]);
});

test('a restored draft still switches its item to the copy', async () => {
  const item = buildListItem();
  const { adapters, server } = await renderCaregiverApp({ list_items: [item] });
  await openItemTask('Brush teeth');
  await typeText('Title', 'Brush well');

  await restartApp(adapters);
  await pressButton('Keep editing');
  await pressButton('Save');

  const { task_id } = server.tables.list_items[item.id];
  expect(server.tables.tasks[task_id].title).toBe('Brush well');
});

test('a photo that arrives after the idle return is added to the draft', async () => {
  const { adapters, server } = await renderConsumerApp();
  await enterCaregiverMode();
  await openNewTask();
  await typeText('Title', 'Feed Tom');
  adapters.picker.pickFile.mockImplementationOnce(async () => {
    await waitForDelay(7 * MINUTE_MS, new AbortController().signal);
    return createPickedFile(adapters, 'photo.jpg');
  });
  await pressButton('Take photo');

  await advanceTime(6 * MINUTE_MS);
  await screen.findByText('Nothing to do right now');
  await advanceTime(MINUTE_MS);
  await enterCaregiverMode();
  await pressButton('Keep editing');
  await pressButton('Save');

  expect(server.listLiveRows('tasks')).toMatchObject([
    { title: 'Feed Tom', image_ref: expect.stringMatching(/\.jpg$/) },
  ]);
});
