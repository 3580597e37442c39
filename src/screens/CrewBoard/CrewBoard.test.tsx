import { screen, within } from '@testing-library/react-native';
import {
  AMIR,
  buildCrewRows,
  buildDayMoveExceptions,
  buildWorker,
  MAYA,
  ROSA,
  TOM,
} from '../../../test/crewRows';
import {
  buildCompletion,
  buildDevice,
  buildListItem,
  buildMembership,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

const item = buildListItem({ taskKey: 'sweep-the-floor' });

async function renderBoard(rows) {
  const app = await renderCaregiverApp(
    buildCrewRows({ list_items: [item], ...rows }),
  );
  await pressControl('tab', /Team/);
  return app;
}

function listCardNames() {
  return screen
    .getAllByLabelText(/^(Amir|Maya|Rosa|Tom|Worker \d+)$/)
    .map(card => card.props['aria-label']);
}

test('people are ordered by overdue items, alerts off, an old sync, then the rest', async () => {
  await renderBoard({
    list_items: [buildListItem({ consumer_id: TOM.id, daily_time: '08:00' })],
    devices: [
      buildDevice({ consumer_id: AMIR.id }),
      buildDevice({
        consumer_id: MAYA.id,
        last_sync_at: '2027-01-10T15:00:00.000Z',
      }),
      buildDevice({ consumer_id: ROSA.id, notifications_enabled: false }),
      buildDevice({ consumer_id: TOM.id }),
    ],
  });

  expect(listCardNames()).toEqual(['Tom', 'Rosa', 'Maya', 'Amir']);
});

test('a completion on another phone updates the board', async () => {
  const { server } = await renderBoard();

  server.putRows('completions', [buildCompletion(item)]);
  await advanceTime(0);

  expect(
    within(screen.getByLabelText('Maya')).getByText('All done'),
  ).toBeOnTheScreen();
});

test('the order does not change while items are selected', async () => {
  await renderBoard({
    list_items: [
      item,
      buildListItem({ consumer_id: TOM.id, daily_time: '09:01' }),
    ],
  });
  await pressButton(/Maya/);
  await pressButton('Select all left');

  await advanceTime(60_000);
  expect(listCardNames()).toEqual(['Maya', 'Tom', 'Amir', 'Rosa']);

  await pressButton('Clear selection');
  expect(listCardNames()).toEqual(['Tom', 'Maya', 'Amir', 'Rosa']);
});

test('an item that another coach moves is deselected', async () => {
  const { server } = await renderBoard();
  await pressButton(/Maya/);
  await pressButton('Select all left');

  server.putRows('schedule_exceptions', buildDayMoveExceptions(item, ROSA));
  await advanceTime(0);

  expect(screen.queryByLabelText('Clear selection')).toBeNull();
  expect(screen.getByText('With Rosa today')).toBeOnTheScreen();
});

test('people with nothing on their list are last', async () => {
  await renderBoard();

  expect(listCardNames()).toEqual(['Maya', 'Amir', 'Rosa', 'Tom']);
});

test.each([
  ['Maya', 'Rosa did it at 9:00 AM', ROSA],
  ['Maya', 'With Rosa today · Maya did it at 9:00 AM', MAYA],
  ['Rosa', "From Maya's list · Maya did it at 9:00 AM", MAYA],
])(
  "%s's card describes a completed moved item as %j",
  async (name, expectedText, completer) => {
    await renderBoard({
      schedule_exceptions: buildDayMoveExceptions(item, ROSA),
      completions: [buildCompletion(item, { consumer_id: completer.id })],
    });

    await pressButton(new RegExp(name));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a viewer sees the items without edit controls', async () => {
  await renderBoard({ memberships: [buildMembership({ role: 'viewer' })] });

  await pressButton(/Maya/);

  expect(screen.getByText('Sweep the floor')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(
    screen.queryByRole('button', { name: /Day off|Select all/ }),
  ).toBeNull();
});

test('search finds one of 50 people with 20 items each', async () => {
  const consumers = Array.from({ length: 50 }, (_, index) =>
    buildWorker(`Worker ${index}`),
  );
  await renderBoard({
    consumers,
    devices: [],
    list_items: consumers.flatMap(({ id }) =>
      Array.from({ length: 20 }, () => buildListItem({ consumer_id: id })),
    ),
  });

  await typeText('Find a person', 'worker 47');

  expect(listCardNames()).toEqual(['Worker 47']);
});
