import { screen } from '@testing-library/react-native';
import {
  AMIR,
  buildCrewRows,
  buildDayMoveExceptions,
  MAYA,
  ROSA,
  TOM,
} from '../../../test/crewRows';
import { buildListItem } from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
} from '../../../test/renderApp';
import { MAX_ITEMS_PER_LIST } from '../../constants/limits';

const saturdayItem = buildListItem({ weekdays: [6], daily_time: '10:00' });

async function openItemSheet(rows) {
  const app = await renderCaregiverApp(
    buildCrewRows({ list_items: [saturdayItem], ...rows }),
  );
  await pressButton(/Maya/);
  await pressButton(/Brush teeth/);
  return app;
}

async function copyToEveryone() {
  await pressButton('Copy to…');
  await pressControl('checkbox', 'Everyone');
  await pressButton('Copy with times and days');
}

test("an item that is not on today's list moves from now on", async () => {
  const { server } = await openItemSheet();

  await pressButton('Move to…');
  await pressControl('radio', /Rosa/);
  await pressButton('Move to Rosa');

  expect(server.tables.list_items[saturdayItem.id].consumer_id).toBe(ROSA.id);
});

test('an item is copied with its schedule to several people', async () => {
  const { server } = await openItemSheet();

  await copyToEveryone();

  expect(server.listLiveRows('list_items')).toMatchObject(
    [MAYA, AMIR, ROSA, TOM].map(({ id }) => ({
      consumer_id: id,
      weekdays: [6],
      daily_time: '10:00',
    })),
  );
});

test('an unsaved schedule applies to the item and its copies', async () => {
  const { server } = await openItemSheet();
  await pressControl('radio', 'Every day');

  await copyToEveryone();

  expect(server.listLiveRows('list_items').map(item => item.weekdays)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('Undo removes the copies', async () => {
  const { server } = await openItemSheet();
  await copyToEveryone();

  await pressButton('Undo');

  expect(server.listLiveRows('list_items')).toMatchObject([
    { id: saturdayItem.id },
  ]);
});

test('nothing is copied when one list is full', async () => {
  const rosaItems = Array.from({ length: MAX_ITEMS_PER_LIST }, () =>
    buildListItem({ consumer_id: ROSA.id }),
  );
  const { server } = await openItemSheet({
    list_items: [saturdayItem, ...rosaItems],
  });

  await copyToEveryone();

  expect(screen.getByText(/no room for Rosa/)).toBeOnTheScreen();
  expect(server.listLiveRows('list_items')).toHaveLength(
    MAX_ITEMS_PER_LIST + 1,
  );
});

describe('an item that is moved for today', () => {
  const item = buildListItem();
  const rows = {
    list_items: [item],
    schedule_exceptions: buildDayMoveExceptions(item, ROSA),
  };

  test('names the person who has it', async () => {
    await openItemSheet(rows);

    expect(screen.getAllByText('With Rosa today')).not.toHaveLength(0);
    expect(screen.queryByText(/^Skip/)).toBeNull();
  });

  test('can be brought back', async () => {
    const { server } = await openItemSheet(rows);

    await pressButton('Bring back');
    await pressButton('Save');

    expect(server.listLiveRows('schedule_exceptions')).toEqual([]);
  });
});
