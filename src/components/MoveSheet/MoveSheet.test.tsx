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
  buildListItem,
  buildTeam,
  TODAY,
} from '../../../test/factories';
import {
  confirmMove,
  mopItem,
  openMoveSheet,
  sweepItem,
} from '../../../test/moveSheets';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
} from '../../../test/renderApp';
import { MAX_ITEMS_PER_LIST } from '../../constants/limits';
import { MONDAY_TO_FRIDAY } from '../../domain/time';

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
    list_items: [
      sweepItem,
      mopItem,
      buildListItem({ consumer_id: ROSA.id, position: 2 }),
    ],
  });
  await pressControl('radio', 'From now on');

  await confirmMove(ROSA);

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

  await confirmMove(ROSA);

  expect(server.tables.list_items[sweepItem.id].consumer_id).toBe(ROSA.id);
});

test.each(['Just today', 'From now on'])(
  'Undo reverts a move "%s"',
  async scopeLabel => {
    const { server } = await openMoveSheet();
    await pressControl('radio', scopeLabel);
    await confirmMove(ROSA);

    await pressButton('Undo');

    expect(server.listLiveRows('schedule_exceptions')).toEqual([]);
    expect(server.listLiveRows('list_items')).toMatchObject([
      { consumer_id: MAYA.id },
      { consumer_id: MAYA.id },
    ]);
  },
);
