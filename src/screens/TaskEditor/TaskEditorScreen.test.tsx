import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildListItem,
  buildMembership,
  CONSUMER_ID,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import {
  openItemTask,
  openNewTask,
  renderCustomTaskEditor,
  takePhoto,
} from '../../../test/taskEditor';

test('a title and a picture are required', async () => {
  await renderCaregiverApp();
  await openNewTask();

  await pressButton('Save');

  expect(screen.getByText('Type a title.')).toBeOnTheScreen();
  expect(
    screen.getByText('Take a photo or choose a picture.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Title', 60],
  ['What to say', 200],
])('%s over %i characters names the limit', async (label, limit) => {
  await renderCustomTaskEditor();
  await typeText(label, 'a'.repeat(limit + 1));

  await pressButton('Save');

  expect(
    screen.getByText(
      `This has ${limit + 1} characters. The limit is ${limit}.`,
    ),
  ).toBeOnTheScreen();
});

test('a double tap on Save creates one task', async () => {
  const { adapters, server } = await renderCaregiverApp();
  await openNewTask();
  await typeText('Title', 'Feed Tom');
  await takePhoto(adapters);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(server.listLiveRows('tasks')).toMatchObject([{ title: 'Feed Tom' }]);
});

test("a task created from a person's list is added to it", async () => {
  const { adapters, server } = await renderCaregiverApp();
  await pressButton(/Maya/);
  await pressButton('Add');
  await pressButton('New');
  await typeText('Title', 'Feed Tom');
  await takePhoto(adapters);

  await pressButton('Save');

  expect(server.listLiveRows('list_items')).toMatchObject([
    { consumer_id: CONSUMER_ID, task_id: server.listLiveRows('tasks')[0].id },
  ]);
});

test('only the opened item switches to the copy, and it keeps its schedule', async () => {
  const morningItem = buildListItem({ daily_time: '10:00' });
  const eveningItem = buildListItem({ daily_time: '20:00' });
  const { server } = await renderCaregiverApp({
    list_items: [morningItem, eveningItem],
  });
  await openItemTask('Brush teeth');

  await pressButton('Save');

  const copy = server
    .listLiveRows('tasks')
    .find(task => task.source === 'custom');
  expect(server.tables.list_items).toMatchObject({
    [morningItem.id]: { task_id: copy.id, daily_time: '10:00' },
    [eveningItem.id]: { task_id: eveningItem.task_id },
  });
});

test('age bands and the setting reach the server', async () => {
  const { getSavedTask } = await renderCustomTaskEditor({
    age_bands: ['child'],
  });
  await pressControl('checkbox', 'Child');
  await pressControl('checkbox', 'Adult');
  await pressControl('radio', 'Work');

  await pressButton('Save');

  expect(getSavedTask()).toMatchObject({
    age_bands: ['adult'],
    setting: 'work',
  });
});

test('deleting names whose lists have the task', async () => {
  await renderCustomTaskEditor();

  await pressButton('Delete task');

  expect(screen.getByText(/taken off Maya's list\./)).toBeOnTheScreen();
});

test('a confirmed deletion reaches the server and removes the draft', async () => {
  const { getSavedTask, store } = await renderCustomTaskEditor();
  await typeText('Title', 'Wash up');
  await pressButton('Delete task');

  await pressButton('Delete');

  expect(getSavedTask().deleted_at).not.toBeNull();
  expect(store.getState().drafts).toEqual({});
});

test('a member who becomes a viewer cannot save', async () => {
  const { server } = await renderCustomTaskEditor();
  const [{ id }] = server.listLiveRows('memberships');

  act(() =>
    server.putRows('memberships', [buildMembership({ id, role: 'viewer' })]),
  );
  await advanceTime(1000);

  expect(screen.getByText(/now a viewer/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
