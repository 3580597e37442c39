import { screen } from '@testing-library/react-native';
import { buildListItem, TODAY } from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  tapButton,
  typeText,
} from '../../../test/renderApp';

const brushItem = buildListItem();
const paintItem = buildListItem({ taskKey: 'paint' });
let server;

beforeEach(async () => {
  ({ server } = await renderCaregiverApp({
    list_items: [brushItem, paintItem],
  }));
  await pressButton(/Maya/);
});

test('a schedule reaches the server', async () => {
  await pressButton(/Brush teeth/);
  await pressButton('Set a time');
  await typeText('Alert time', '07:30');
  await pressControl('radio', 'Some days');
  await pressControl('checkbox', 'Tuesday');

  await pressButton('Save');

  expect(server.tables.list_items[brushItem.id]).toMatchObject({
    daily_time: '07:30',
    weekdays: [1, 3, 4, 5],
  });
});

test('Skip today excludes the item for today only', async () => {
  await pressButton(/Brush teeth/);
  await pressControl('switch', /Skip today/);

  await pressButton('Save');

  expect(server.listLiveRows('schedule_exceptions')).toMatchObject([
    { kind: 'exclude', local_date: TODAY },
  ]);
});

test('Move up reorders the list', async () => {
  await pressButton(/Paint/);

  await pressButton('Move up');

  expect(server.tables.list_items).toMatchObject({
    [paintItem.id]: { position: 0 },
    [brushItem.id]: { position: 1 },
  });
});

test('Undo restores a removed item', async () => {
  await pressButton(/Brush teeth/);
  await pressButton('Remove');
  expect(server.listLiveRows('list_items')).toHaveLength(1);

  await pressButton('Undo');

  expect(server.listLiveRows('list_items')).toHaveLength(2);
});

test('a refused change is listed with its content and cause', async () => {
  server.entryErrorCode = 'forbidden';
  await pressButton(/Brush teeth/);
  await pressButton('Remove');

  await pressButton('Review');

  expect(
    screen.getByText("Remove Brush teeth from Maya's list"),
  ).toBeOnTheScreen();
  expect(
    screen.getByText("You don't have permission to do that."),
  ).toBeOnTheScreen();
});

test('the preview records nothing', async () => {
  await pressButton('Talking Pictures');
  await pressButton('No, just preview');

  await tapButton('Done');

  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(server.listLiveRows('completions')).toEqual([]);
});
