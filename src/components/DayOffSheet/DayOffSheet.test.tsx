import { screen } from '@testing-library/react-native';
import {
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
  await typeText('Date', FRIDAY);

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
