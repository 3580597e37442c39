import { screen } from '@testing-library/react-native';
import { buildCrewRows } from '../../../test/crewRows';
import { buildConsumer, buildListItem } from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import { generateId } from '../../domain/ids';

const daniel = buildConsumer({ id: generateId(), display_name: 'Daniel' });

async function openRoutine(name, rows) {
  const { server } = await renderCaregiverApp(rows);
  await pressControl('tab', 'Library');
  await pressButton('Routines');
  await pressButton(name);
  return server;
}

function getItemValues(server, field) {
  return server
    .listLiveRows('list_items')
    .sort((first, second) => first.position - second.position)
    .map(item => item[field]);
}

test('the selected tasks are added in the order of the routine', async () => {
  const server = await openRoutine(/^Bedtime/);
  await pressControl('checkbox', /^Take a bath/);

  await pressButton('Add 4 tasks');

  expect(
    getItemValues(server, 'task_id').map(id => server.tables.tasks[id].title),
  ).toEqual(['Put on pajamas', 'Brush teeth', 'Use the toilet', 'Read a book']);
});

test("Everyone adds a routine to each person's list", async () => {
  const server = await openRoutine(/^Bedtime/, buildCrewRows());
  await pressControl('checkbox', 'Everyone');

  await pressButton('Add 5 tasks');

  expect(new Set(getItemValues(server, 'consumer_id')).size).toBe(4);
});

test('suggested times are not used by default', async () => {
  const server = await openRoutine(/^Bedtime/);

  await pressButton('Add 5 tasks');

  expect(getItemValues(server, 'daily_time')).toEqual(Array(5).fill(null));
});

test('a routine with times goes before a later item as one block', async () => {
  const server = await openRoutine(/^Bedtime/, {
    list_items: [
      buildListItem({ taskKey: 'take-medicine', daily_time: '21:00' }),
    ],
  });
  await pressControl('switch', /^Use suggested times/);

  await pressButton('Add 5 tasks');

  expect(getItemValues(server, 'daily_time')).toEqual([
    '19:30',
    null,
    '20:00',
    null,
    null,
    '21:00',
  ]);
});

test('Use suggested times sets the alert times', async () => {
  const server = await openRoutine(/^Bedtime/);
  await pressControl('switch', /^Use suggested times/);

  await pressButton('Add 5 tasks');

  expect(getItemValues(server, 'daily_time')).toEqual([
    '19:30',
    null,
    '20:00',
    null,
    null,
  ]);
});

test('Not today skips only the tasks whose time has passed', async () => {
  jest.setSystemTime(new Date('2027-01-12T19:45:00-06:00'));
  const server = await openRoutine(/^Bedtime/);
  await pressControl('switch', /^Use suggested times/);
  await pressButton('Not today');

  await pressButton('Add 5 tasks');

  expect(server.listLiveRows('schedule_exceptions')).toMatchObject([
    { kind: 'exclude', list_item_id: getItemValues(server, 'id')[0] },
  ]);
});

test('a school routine repeats from Monday to Friday', async () => {
  const server = await openRoutine(/^After school/);

  await pressButton('Add 5 tasks');

  expect(getItemValues(server, 'weekdays')).toEqual(
    Array(5).fill([1, 2, 3, 4, 5]),
  );
});

test('a task that is already on the list starts unselected', async () => {
  await openRoutine(/^A day with dementia/, {
    list_items: [buildListItem({ taskKey: 'take-medicine' })],
  });

  expect(
    screen.getByRole('checkbox', { name: /^Take medicine/ }),
  ).not.toBeChecked();
});

test('Undo removes every added task', async () => {
  const server = await openRoutine(/^Bedtime/);
  await pressButton('Add 5 tasks');

  await pressButton('Undo');

  expect(server.listLiveRows('list_items')).toEqual([]);
});

test('with several people, Add is disabled until one is chosen', async () => {
  await openRoutine(/^Bedtime/, { consumers: [buildConsumer(), daniel] });

  expect(screen.getByRole('button', { name: 'Add 5 tasks' })).toBeDisabled();
});

test('only the chosen person gets the tasks', async () => {
  const server = await openRoutine(/^Bedtime/, {
    consumers: [buildConsumer(), daniel],
  });
  await pressControl('checkbox', 'Daniel');

  await pressButton('Add 5 tasks');

  expect(getItemValues(server, 'consumer_id')).toEqual(
    Array(5).fill(daniel.id),
  );
});

test('a routine opens from a search', async () => {
  await renderCaregiverApp();
  await pressControl('tab', 'Library');
  await typeText('Search tasks', 'cafe');

  await pressButton(/^Café shift/);

  expect(screen.getByRole('checkbox', { name: /^Clock in/ })).toBeChecked();
});
