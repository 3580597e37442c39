import { screen } from '@testing-library/react-native';
import {
  buildCompletion,
  buildConsumer,
  buildDevice,
  buildListItem,
  buildMembership,
  START_TIME,
} from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

const ITEM = buildListItem({ daily_time: '08:00' });

async function openHistory(rows = {}) {
  const app = await renderCaregiverApp({ list_items: [ITEM], ...rows });
  await pressButton('History');
  return app;
}

/** The completion is in every page that the server sends, and never in the local copy. */
async function openHistoryWithOldCompletion() {
  const app = await renderCaregiverApp({ list_items: [ITEM] });
  const entry = {
    ...buildCompletion(ITEM, { local_date: '2026-12-01' }),
    title: 'Old task',
    image_ref: 'catalog:brush_teeth.png',
  };
  app.server.routes['get /history'] = () => ({
    entries: [entry],
    next_cursor: null,
  });
  await pressButton('History');
  return app;
}

async function removeFirstEntry() {
  await pressButton(/^Remove /);
  await pressButton('Remove');
  await advanceTime(5000);
}

test("an entry has its time in the person's zone, its prompts and a late mark", async () => {
  await openHistory({
    consumers: [buildConsumer({ timezone: 'America/New_York' })],
    completions: [buildCompletion(ITEM, { prompts: 2, overdue: true })],
  });

  expect(screen.getByText('10:00 AM (New York) · 2 prompts')).toBeOnTheScreen();
  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test("in a team of one, Today is that person's date", async () => {
  jest.setSystemTime(new Date('2027-01-13T00:30:00-06:00'));

  await openHistory({
    consumers: [buildConsumer({ timezone: 'America/Los_Angeles' })],
    completions: [buildCompletion(ITEM, { local_date: '2027-01-12' })],
  });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a phone that has not synced lately is named above the entries', async () => {
  await openHistory({
    devices: [buildDevice({ last_sync_at: '2027-01-10T07:00:00-06:00' })],
  });

  expect(
    screen.getByText("More may be done: Maya's phone last synced 2 days ago."),
  ).toBeOnTheScreen();
});

test('a phone that has just synced is not named', async () => {
  await openHistory({ devices: [buildDevice({ last_sync_at: START_TIME })] });

  expect(screen.queryByText(/^More may be done/)).toBeNull();
});

test('an item marked done today gets the current time', async () => {
  const { server } = await openHistory();
  await pressButton('Mark something done');
  await pressButton(/^Brush teeth/);

  await pressButton('Mark done for Maya');

  expect(server.listLiveRows('completions')).toMatchObject([
    { completed_at: START_TIME, overdue: true, source: 'caregiver' },
  ]);
});

test('an item marked done for an earlier day gets its due time', async () => {
  const { server } = await openHistory();
  await pressButton('Mark something done');
  await pressButton('Today');
  await typeText('Day', '2027-01-10');
  await pressButton(/^Brush teeth/);

  await pressButton('Mark done for Maya');

  expect(server.listLiveRows('completions')).toMatchObject([
    {
      local_date: '2027-01-10',
      completed_at: '2027-01-10T14:00:00.000Z',
      overdue: false,
    },
  ]);
});

test('a future time is refused', async () => {
  await openHistory();
  await pressButton('Mark something done');
  await pressButton(/^Brush teeth/);
  await pressButton('9:00 AM');

  await typeText('Done at', '09:01');

  expect(
    screen.getByRole('button', { name: 'Mark done for Maya' }),
  ).toBeDisabled();
});

test('an unsent completion shows as waiting', async () => {
  const { server } = await openHistory();
  server.switches.isOffline = true;
  await pressButton('Mark something done');
  await pressButton(/^Brush teeth/);

  await pressButton('Mark done for Maya');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test("a caregiver removes a completion that the person's phone recorded", async () => {
  const { server } = await openHistory({
    completions: [buildCompletion(ITEM)],
  });

  await removeFirstEntry();

  expect(server.listLiveRows('completions')).toEqual([]);
});

test('the removal question names the time of the completion', async () => {
  await openHistory({ completions: [buildCompletion(ITEM)] });

  await pressButton(/^Remove /);

  expect(
    screen.getByText('Was “Brush teeth” marked at 9:00 AM by mistake?'),
  ).toBeOnTheScreen();
});

test('a removed completion that is older than the local copy does not reappear', async () => {
  await openHistoryWithOldCompletion();

  await removeFirstEntry();

  expect(screen.queryByText('Old task')).toBeNull();
});

test('a completion returns when the server refuses its removal', async () => {
  const { server } = await openHistoryWithOldCompletion();
  server.entryErrorCode = 'forbidden';

  await removeFirstEntry();

  expect(screen.getByText('Old task')).toBeOnTheScreen();
});

test('a viewer can neither mark nor remove', async () => {
  await openHistory({
    memberships: [buildMembership({ role: 'viewer' })],
    completions: [buildCompletion(ITEM)],
  });

  expect(screen.getByText('Marked by Maya')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Mark|Remove)/ })).toBeNull();
});
