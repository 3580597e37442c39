import { fireEventAsync, screen } from '@testing-library/react-native';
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
  buildListItem,
  buildTeam,
  TODAY,
} from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const sweepItem = buildListItem({ taskKey: 'sweep-the-floor' });
const mopItem = buildListItem({ taskKey: 'mop-the-floor', weekdays: [2] });

async function openDayOffSheet(rows) {
  const app = await renderCaregiverApp(
    buildCrewRows({
      teams: [buildTeam({ kind: 'work' })],
      list_items: [sweepItem, mopItem],
      ...rows,
    }),
  );
  await pressButton(/Maya/);
  await pressButton('Day off');
  return app;
}

async function handOverItems({ display_name }) {
  await pressControl('radio', new RegExp(display_name));
  await pressButton(`Move to ${display_name}`);
}

test('a day off is saved when the hand-over is declined', async () => {
  const { server } = await openDayOffSheet();

  await pressButton('Give the day off');
  await pressButton('Not now');

  expect(server.listLiveRows('absences')).toMatchObject([
    { consumer_id: MAYA.id, local_date: TODAY },
  ]);
  expect(screen.getByText('Day off today')).toBeOnTheScreen();
});

test('the items can be split between two people', async () => {
  const { server } = await openDayOffSheet();
  await pressButton('Give the day off');

  await pressControl('checkbox', 'Mop the floor');
  await handOverItems(ROSA);
  await handOverItems(TOM);

  expect(listInclusions(server)).toMatchObject([
    { list_item_id: sweepItem.id, consumer_id: ROSA.id },
    { list_item_id: mopItem.id, consumer_id: TOM.id },
  ]);
});

test("a later day off hands over that date's items", async () => {
  const { server } = await openDayOffSheet();
  await pressButton('Today');
  await typeText('First day', FRIDAY);

  await pressButton('Give the day off');
  await handOverItems(ROSA);

  expect(listInclusions(server)).toMatchObject([
    { list_item_id: sweepItem.id, local_date: FRIDAY },
  ]);
});

test("a family's items are not offered to another person unasked", async () => {
  await openDayOffSheet({ teams: [buildTeam({ kind: 'family' })] });

  await pressButton('Give the day off');

  expect(screen.queryByText(/^Move 2 items/)).toBeNull();
  expect(screen.getByText('Maya is off today')).toBeOnTheScreen();
});

describe("with a task that is on everyone's list", () => {
  let server;

  beforeEach(async () => {
    const clockItems = [AMIR, MAYA, ROSA, TOM].map(({ id }) =>
      buildListItem({ taskKey: 'clock-in', consumer_id: id }),
    );
    ({ server } = await openDayOffSheet({
      list_items: [...clockItems, sweepItem],
    }));
    await pressButton('Give the day off');
  });

  test('the hand-over leaves it out', async () => {
    await handOverItems(ROSA);

    expect(listInclusions(server)).toMatchObject([
      { list_item_id: sweepItem.id },
    ]);
    expect(screen.queryByText('Not now')).toBeNull();
  });

  test('it can still be handed over', async () => {
    await pressControl('checkbox', 'Clock in');

    await handOverItems(ROSA);

    expect(listInclusions(server)).toHaveLength(2);
  });

  test('the board does not count it as not covered', async () => {
    await pressButton('Not now');
    await pressButton('Back');

    await pressControl('tab', /Team/);

    expect(screen.getByText('Day off · 1 item not covered')).toBeOnTheScreen();
  });
});

describe('days off from Tuesday to Friday', () => {
  async function giveDaysOff(rows) {
    const { server } = await openDayOffSheet(rows);
    await fireEventAsync.press(
      screen.getAllByRole('button', { name: 'Today' }).at(-1),
    );
    await typeText('Last day', FRIDAY);
    await pressButton('Give 4 days off');
    return server;
  }

  function listMovedDates(server, item) {
    return listInclusions(server)
      .filter(row => row.list_item_id === item.id)
      .map(row => row.local_date);
  }

  test('are saved at once', async () => {
    const server = await giveDaysOff();

    expect(server.listLiveRows('absences').map(row => row.local_date)).toEqual([
      TODAY,
      WEDNESDAY,
      THURSDAY,
      FRIDAY,
    ]);
  });

  test('hand over each item on its own days', async () => {
    const server = await giveDaysOff();

    await handOverItems(ROSA);

    expect(listMovedDates(server, sweepItem)).toHaveLength(4);
    expect(listMovedDates(server, mopItem)).toEqual([TODAY]);
  });

  test('hand nothing over on a day when the target does not work', async () => {
    const server = await giveDaysOff({
      list_items: [
        sweepItem,
        buildListItem({ consumer_id: ROSA.id, weekdays: [2, 3, 4] }),
      ],
      absences: [buildAbsence({ consumer_id: ROSA.id, local_date: WEDNESDAY })],
    });

    await handOverItems(ROSA);

    expect(listMovedDates(server, sweepItem)).toEqual([TODAY, THURSDAY]);
  });

  test('have one Undo for the whole hand-over', async () => {
    const server = await giveDaysOff();
    await handOverItems(ROSA);

    await pressButton('Undo');

    expect(server.listLiveRows('schedule_exceptions')).toEqual([]);
    expect(screen.queryByText('Not everything went through.')).toBeNull();
  });

  test('can be cancelled at once', async () => {
    const server = await giveDaysOff();
    await pressButton('Not now');
    await pressButton('Day off');

    await pressButton('Cancel all days off');

    expect(server.listLiveRows('absences')).toEqual([]);
  });
});

test('no hand-over is offered in a team of one', async () => {
  await openDayOffSheet({ consumers: [MAYA] });

  await pressButton('Give the day off');

  expect(screen.getByText('Maya is off today')).toBeOnTheScreen();
});

test('a later day off can be cancelled', async () => {
  const { server } = await openDayOffSheet({
    absences: [buildAbsence(), buildAbsence({ local_date: FRIDAY })],
  });

  await pressButton('Cancel day off on Fri, Jan 15');

  expect(server.listLiveRows('absences')).toMatchObject([
    { local_date: TODAY },
  ]);
});

test('cancelling a day off offers to bring its items back', async () => {
  const { server } = await openDayOffSheet({
    absences: [buildAbsence()],
    schedule_exceptions: buildDayMoveExceptions(sweepItem, ROSA),
  });
  await pressButton('Cancel day off today');

  await pressButton('Bring back');

  expect(server.listLiveRows('schedule_exceptions')).toEqual([]);
});

test.each([
  [TODAY, 'Day off'],
  [FRIDAY, 'Day off on Fri, Jan 15'],
])(
  'Caregiver home shows an absence on %s as "%s"',
  async (local_date, expectedText) => {
    await renderCaregiverApp({ absences: [buildAbsence({ local_date })] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
