import { fireEventAsync, screen } from '@testing-library/react-native';
import { AMIR, listInclusions, MAYA, ROSA, TOM } from '../../../test/crewRows';
import { buildAbsence, buildListItem, TODAY } from '../../../test/factories';
import {
  confirmMove,
  openDayOffSheet,
  sweepItem,
  tuesdayItem,
} from '../../../test/moveSheets';
import { pressButton, pressControl, typeText } from '../../../test/renderApp';

const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';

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
    await confirmMove(ROSA);

    expect(listInclusions(server)).toMatchObject([
      { list_item_id: sweepItem.id },
    ]);
    expect(screen.queryByText('Not now')).toBeNull();
  });

  test('it can still be handed over', async () => {
    await pressControl('checkbox', 'Clock in');

    await confirmMove(ROSA);

    expect(listInclusions(server)).toHaveLength(2);
  });

  test('the board does not count it as not covered', async () => {
    await pressButton('Not now');
    await pressButton('Back');

    await pressControl('tab', /Team/);

    expect(screen.getByText('Day off · 1 item not covered')).toBeOnTheScreen();
  });
});

test('no hand-over opens when everyone has the same tasks', async () => {
  await openDayOffSheet({
    list_items: [MAYA, ROSA].map(({ id }) =>
      buildListItem({ consumer_id: id }),
    ),
  });

  await pressButton('Give the day off');

  expect(screen.getByText('Maya is off today')).toBeOnTheScreen();
});

test('a hand-over without a selected item asks for one', async () => {
  await openDayOffSheet({ list_items: [sweepItem] });
  await pressButton('Give the day off');

  await pressControl('checkbox', 'Sweep the floor');

  expect(screen.getByText('Choose what to move')).toBeOnTheScreen();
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

    await confirmMove(ROSA);

    expect(listMovedDates(server, sweepItem)).toHaveLength(4);
    expect(listMovedDates(server, tuesdayItem)).toEqual([TODAY]);
  });

  test('hand nothing over on a day when the target does not work', async () => {
    const server = await giveDaysOff({
      list_items: [
        sweepItem,
        buildListItem({ consumer_id: ROSA.id, weekdays: [2, 3, 4] }),
      ],
      absences: [buildAbsence({ consumer_id: ROSA.id, local_date: WEDNESDAY })],
    });

    await confirmMove(ROSA);

    expect(listMovedDates(server, sweepItem)).toEqual([TODAY, THURSDAY]);
  });

  test('have one Undo for the whole hand-over', async () => {
    const server = await giveDaysOff();
    await confirmMove(ROSA);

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
