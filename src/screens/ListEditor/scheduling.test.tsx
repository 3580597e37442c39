import { act, screen } from '@testing-library/react-native';
import { AMIR, buildDayMoveExceptions, MAYA } from '../../../test/crewRows';
import { buildException, buildListItem, TODAY } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
  renderConsumerApp,
  typeText,
} from '../../../test/renderApp';
import { compareItemPositions } from '../../domain/dayList';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';
import { CAREGIVER_IDLE_TIMEOUT_MS } from '../../redux/thunks/mode';

async function renderList(list_items) {
  const { server } = await renderCaregiverApp({ list_items });
  await pressButton(/Maya/);
  return server;
}

async function openListInCaregiverMode(store) {
  await act(async () => store.dispatch(enterCaregiverMode(Date.now())));
  await pressButton(/Maya/);
}

test('a new time starts at the next full hour', async () => {
  await renderList([buildListItem()]);
  await pressButton(/Brush teeth/);

  await pressButton('Set a time');

  expect(screen.getByText('10:00 AM')).toBeOnTheScreen();
});

test('a time that has passed offers to exclude today', async () => {
  const server = await renderList([buildListItem()]);
  await pressButton(/Brush teeth/);
  await pressButton('Set a time');
  await typeText('Alert time', '07:30');

  await pressButton('Not today');
  await pressButton('Save');

  expect(server.listLiveRows('schedule_exceptions')).toMatchObject([
    { kind: 'exclude', local_date: TODAY },
  ]);
});

test('a time is set without leaving the Library', async () => {
  const server = await renderList([]);
  await pressButton('Add');
  await typeText('Search tasks', 'Take medicine');
  await pressButton('Add Take medicine');

  await pressButton('Set time');
  await pressButton('10:00 AM');
  await typeText('Alert time', '20:00');
  await pressButton('Save');

  expect(server.listLiveRows('list_items')).toMatchObject([
    { daily_time: '20:00' },
  ]);
});

test('a task that is given a time in the Library goes before later items', async () => {
  const server = await renderList([
    buildListItem({ daily_time: '08:00' }),
    buildListItem({ daily_time: '20:00' }),
  ]);
  await pressButton('Add');
  await typeText('Search tasks', 'Take medicine');
  await pressButton('Add Take medicine');

  await pressButton('Set time');
  await pressButton('Save');

  expect(
    server
      .listLiveRows('list_items')
      .sort(compareItemPositions)
      .map(item => item.daily_time),
  ).toEqual(['08:00', '10:00', '20:00']);
});

test('a skipped item still shows its time', async () => {
  const item = buildListItem({ daily_time: '07:00' });
  await renderCaregiverApp({
    list_items: [item],
    schedule_exceptions: [buildException(item, { kind: 'exclude' })],
  });

  await pressButton(/Maya/);

  expect(screen.getByText('7:00 AM · Every day')).toBeOnTheScreen();
});

describe('an item whose date has passed', () => {
  const items = [
    buildListItem(),
    buildListItem({ taskKey: 'paint', on_date: '2027-01-11' }),
    buildListItem({ taskKey: 'take-medicine' }),
  ];

  test('is listed only under Past', async () => {
    await renderList(items);
    expect(screen.queryByText('Paint')).toBeNull();

    await pressControl('radio', 'Past');

    expect(screen.getByText('Paint')).toBeOnTheScreen();
  });

  test('is not counted by Move up', async () => {
    const server = await renderList(items);
    await pressButton(/Take medicine/);

    await pressButton('Move up');

    expect(server.tables.list_items[items[2].id].position).toBe(0);
  });
});

test('a paired phone does not label a moved item as skipped', async () => {
  const item = buildListItem({
    recent_moves: [{ id: 'move', is_overridden: false }],
  });
  const { store } = await renderConsumerApp({
    consumers: [MAYA, AMIR],
    list_items: [item],
    schedule_exceptions: buildDayMoveExceptions(item, AMIR),
  });

  await openListInCaregiverMode(store);

  expect(screen.getByText('Moved or skipped today')).toBeOnTheScreen();
});

test('an unsaved time survives the idle return, marked as unsaved', async () => {
  const { store } = await renderConsumerApp({ list_items: [buildListItem()] });
  await openListInCaregiverMode(store);
  await pressButton(/Brush teeth/);
  await pressButton('Set a time');
  await advanceTime(2 * CAREGIVER_IDLE_TIMEOUT_MS);

  await openListInCaregiverMode(store);
  await pressButton(/Brush teeth/);

  expect(screen.getByText('10:00 AM')).toBeOnTheScreen();
  expect(screen.getByText(/aren't saved yet/)).toBeOnTheScreen();
});
