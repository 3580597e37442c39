import { screen } from '@testing-library/react-native';
import {
  AMIR,
  buildCrewRows,
  buildDayMoveExceptions,
  listInclusions,
  MAYA,
  ROSA,
  TOM,
} from '../../../test/crewRows';
import {
  buildAbsence,
  buildCompletion,
  buildDevice,
  buildListItem,
  buildTeam,
  TODAY,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderCaregiverApp,
} from '../../../test/renderApp';
import { MAX_ITEMS_PER_LIST } from '../../constants/limits';
import { DAY_MS, MINUTE_MS, MONDAY_TO_FRIDAY } from '../../domain/time';

const sweepItem = buildListItem({ taskKey: 'sweep-the-floor' });
const mopItem = buildListItem({ taskKey: 'mop-the-floor' });

async function openMoveSheet(rows) {
  const app = await renderCaregiverApp(
    buildCrewRows({ list_items: [sweepItem, mopItem], ...rows }),
  );
  await pressControl('tab', /Team/);
  await pressButton(/Maya/);
  await pressButton('Select all left');
  await pressButton(/^Move \d+$/);
  return app;
}

async function moveToRosa() {
  await pressControl('radio', /Rosa/);
  await pressButton('Move to Rosa');
}

test('6 taps from Caregiver home move everything that a worker has left today', async () => {
  const completedItem = buildListItem();
  const { server } = await renderCaregiverApp(
    buildCrewRows({
      list_items: [completedItem, sweepItem, mopItem],
      completions: [buildCompletion(completedItem)],
    }),
  );
  const taps = [
    ['tab', /Team/],
    ['button', /Maya/],
    ['button', 'Select all left'],
    ['button', 'Move 2'],
    ['radio', /Rosa/],
    ['button', 'Move to Rosa'],
  ];

  for (const [role, name] of taps) {
    await pressControl(role, name);
  }

  expect(taps.length).toBeLessThanOrEqual(6);
  expect(listInclusions(server)).toMatchObject(
    [sweepItem, mopItem].map(({ id }) => ({
      list_item_id: id,
      consumer_id: ROSA.id,
      local_date: TODAY,
    })),
  );
});

test("the chooser shows each person's load and experience, lowest load first", async () => {
  await openMoveSheet({
    list_items: [sweepItem, buildListItem({ consumer_id: AMIR.id })],
    completions: [
      buildCompletion(sweepItem, {
        consumer_id: TOM.id,
        local_date: '2027-01-11',
      }),
    ],
  });

  const [first, second, third] = screen.getAllByRole('radio', { name: /left/ });

  expect(first).toHaveTextContent(/TomNothing left · has done it before$/);
  expect(second).toHaveTextContent(/RosaNothing left$/);
  expect(third).toHaveTextContent(/Amir1 left today$/);
});

test('the chooser says who would have a task twice', async () => {
  const rosaItem = buildListItem({
    taskKey: 'mop-the-floor',
    consumer_id: ROSA.id,
  });
  await openMoveSheet({ list_items: [sweepItem, mopItem, rosaItem] });

  expect(
    screen.getByText('1 left today · would have 1 of them twice'),
  ).toBeOnTheScreen();
});

test("From now on names the items' days on which a person has no work", async () => {
  const rosaItem = buildListItem({
    consumer_id: ROSA.id,
    weekdays: MONDAY_TO_FRIDAY,
  });
  await openMoveSheet({
    teams: [buildTeam({ kind: 'work' })],
    list_items: [sweepItem, rosaItem],
  });

  await pressControl('radio', 'From now on');

  expect(
    screen.getByText(/has no other work on Saturdays and Sundays$/),
  ).toBeOnTheScreen();
});

test('a person with the day off cannot be chosen for today', async () => {
  await openMoveSheet({ absences: [buildAbsence({ consumer_id: ROSA.id })] });

  expect(screen.getByRole('radio', { name: /Rosa/ })).toBeDisabled();
});

test('a person with a full list cannot be chosen from now on', async () => {
  const rosaItems = Array.from({ length: MAX_ITEMS_PER_LIST }, () =>
    buildListItem({ consumer_id: ROSA.id }),
  );
  await openMoveSheet({ list_items: [sweepItem, ...rosaItems] });

  await pressControl('radio', 'From now on');

  expect(screen.getByRole('radio', { name: /No room/ })).toBeDisabled();
});

test("From now on appends the items to the target's list", async () => {
  const { server } = await openMoveSheet({
    list_items: [sweepItem, mopItem, buildListItem({ consumer_id: ROSA.id })],
  });
  await pressControl('radio', 'From now on');

  await moveToRosa();

  expect(server.tables.list_items).toMatchObject({
    [sweepItem.id]: { consumer_id: ROSA.id, position: 3 },
    [mopItem.id]: { consumer_id: ROSA.id, position: 4 },
  });
});

test('a person who has an item for today can receive it from now on', async () => {
  const { server } = await renderCaregiverApp(
    buildCrewRows({
      list_items: [sweepItem],
      schedule_exceptions: buildDayMoveExceptions(sweepItem, ROSA),
    }),
  );
  await pressControl('tab', /Team/);
  await pressButton(/Rosa/);
  await pressControl('checkbox', /From Maya's list/);
  await pressButton(/^Move \d+$/);
  await pressControl('radio', 'From now on');

  await moveToRosa();

  expect(server.tables.list_items[sweepItem.id].consumer_id).toBe(ROSA.id);
});

test.each(['Just today', 'From now on'])(
  'Undo reverts a move "%s"',
  async scopeLabel => {
    const { server } = await openMoveSheet();
    await pressControl('radio', scopeLabel);
    await moveToRosa();

    await pressButton('Undo');

    expect(server.listLiveRows('schedule_exceptions')).toEqual([]);
    expect(server.listLiveRows('list_items')).toMatchObject([
      { consumer_id: MAYA.id },
      { consumer_id: MAYA.id },
    ]);
  },
);

test('the board says for each person whether the move has reached their phone', async () => {
  await openMoveSheet({
    consumers: [
      AMIR,
      TOM,
      { ...MAYA, list_version: 5 },
      { ...ROSA, list_version: 5 },
    ],
    devices: [
      buildDevice({ list_version: 4 }),
      buildDevice({ consumer_id: ROSA.id, list_version: 5 }),
    ],
  });

  await moveToRosa();

  expect(
    screen.getByText(
      'The change has reached Rosa. Not on the phone yet for Maya.',
    ),
  ).toBeOnTheScreen();
});

test('a second move does not name the people whom the first one reached', async () => {
  await openMoveSheet();
  await moveToRosa();
  await pressButton(/^Rosa/);
  await pressButton('Select all left');
  await pressButton('Move 2');
  await pressControl('radio', /Tom/);

  await pressButton('Move to Tom');

  expect(
    screen.getByText('The change has reached Rosa and Tom.'),
  ).toBeOnTheScreen();
});

test('the delivery of a move is not shown on the next day', async () => {
  await openMoveSheet();
  await moveToRosa();

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(screen.queryByText(/has reached/)).toBeNull();
});

test('an unsent move has reached no phone', async () => {
  const { server } = await openMoveSheet();
  server.switches.isOffline = true;

  await moveToRosa();

  expect(
    screen.getByText('Not on the phone yet for Maya and Rosa.'),
  ).toBeOnTheScreen();
});

test('a rejected move is explained and not reported as delivered', async () => {
  const { server } = await openMoveSheet({ list_items: [sweepItem] });
  server.entryErrorCode = 'consumer_absent';

  await moveToRosa();
  expect(screen.queryByText(/has reached/)).toBeNull();
  await pressButton('See why');

  expect(
    screen.getByText('Move Sweep the floor to Rosa (Today only)'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/has the day off.* It is on Maya's list\./),
  ).toBeOnTheScreen();
});
