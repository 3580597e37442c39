import { screen } from '@testing-library/react-native';
import {
  buildDayMoveExceptions,
  listInclusions,
  MAYA,
  ROSA,
  TOM,
} from '../../../test/crewRows';
import { buildAbsence, buildTeam, TODAY } from '../../../test/factories';
import {
  confirmMove,
  openDayOffSheet,
  sweepItem,
  tuesdayItem,
} from '../../../test/moveSheets';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

const FRIDAY = '2027-01-15';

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
  await confirmMove(ROSA);
  await confirmMove(TOM);

  expect(listInclusions(server)).toMatchObject([
    { list_item_id: sweepItem.id, consumer_id: ROSA.id },
    { list_item_id: tuesdayItem.id, consumer_id: TOM.id },
  ]);
});

test("a later day off hands over that date's items", async () => {
  const { server } = await openDayOffSheet();
  await pressButton('Today');
  await typeText('First day', FRIDAY);

  await pressButton('Give the day off');
  await confirmMove(ROSA);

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
