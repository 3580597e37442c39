import { screen } from '@testing-library/react-native';
import { AMIR, MAYA, ROSA, TOM } from '../../../test/crewRows';
import { buildDevice, buildListItem } from '../../../test/factories';
import {
  confirmMove,
  openMoveSheet,
  sweepItem,
} from '../../../test/moveSheets';
import {
  advanceTime,
  pressButton,
  pressControl,
} from '../../../test/renderApp';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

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

  await confirmMove(ROSA);

  expect(
    screen.getByText(
      'The change has reached Rosa. Not on the phone yet for Maya.',
    ),
  ).toBeOnTheScreen();
});

test('a second move does not name the people whom the first one reached', async () => {
  await openMoveSheet({
    list_items: [sweepItem, buildListItem({ consumer_id: AMIR.id })],
  });
  await confirmMove(ROSA);
  await pressButton(/^Amir/);
  await pressControl('checkbox', /Brush teeth/);
  await pressButton('Move 1');

  await confirmMove(TOM);

  expect(
    screen.getByText('The change has reached Amir and Tom.'),
  ).toBeOnTheScreen();
});

test('the delivery of a move is not shown on the next day', async () => {
  await openMoveSheet();
  await confirmMove(ROSA);

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(screen.queryByText(/has reached/)).toBeNull();
});

test('an unsent move has reached no phone', async () => {
  const { server } = await openMoveSheet();
  server.switches.isOffline = true;

  await confirmMove(ROSA);

  expect(
    screen.getByText('Not on the phone yet for Maya and Rosa.'),
  ).toBeOnTheScreen();
});

test('a rejected move is explained and not reported as delivered', async () => {
  const { server } = await openMoveSheet({ list_items: [sweepItem] });
  server.entryErrorCode = 'consumer_absent';

  await confirmMove(ROSA);
  expect(screen.queryByText(/has reached/)).toBeNull();
  await pressButton('See why');

  expect(
    screen.getByText('Move Sweep the floor to Rosa (Today only)'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/has the day off.* It is on Maya's list\./),
  ).toBeOnTheScreen();
});
