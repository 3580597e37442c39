import { screen } from '@testing-library/react-native';
import {
  buildConsumer,
  buildCompletion,
  buildDevice,
  buildMembership,
} from '../../../test/factories';
import { advanceTime, pressButton } from '../../../test/renderApp';
import { buildReportWeek, REPORT_ITEM } from '../../../test/reportFixtures';
import { openReports } from '../../../test/reportsScreen';
import { generateId } from '../../domain/ids';
import { REFRESH_DELAY_MS } from '../../hooks/useRefreshOnSync';

test("a row of Everyone opens that person's report", async () => {
  const ben = buildConsumer({ id: generateId(), display_name: 'Ben' });
  await openReports({ rows: { consumers: [buildConsumer(), ben] } });

  await pressButton(/^Maya. This week so far. Completed 80%/);

  expect(await screen.findByText('Maya · This week so far')).toBeOnTheScreen();
});

test("a person's report says that their phone has not synced lately", async () => {
  await openReports({
    rows: {
      devices: [buildDevice({ last_sync_at: '2027-01-10T07:00:00-06:00' })],
    },
  });

  expect(screen.getByText(/^More may be done/)).toBeOnTheScreen();
});

test('a table row has a text equivalent of its arrows', async () => {
  const changes = {
    completion_percent: 6,
    average_prompts: -0.5,
    on_time_percent: null,
  };
  await openReports({ week: buildReportWeek({ changes }) });

  expect(
    screen.getByRole('button', {
      name: 'This week so far. Completed 80%, up 6. Prompts per task 0.5, down 0.5',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ["a person's report", []],
  ['a row of Everyone', [buildConsumer({ id: generateId() })]],
])('%s gives the rate without the unfinished day', async (_name, others) => {
  await openReports({
    rows: { consumers: [buildConsumer(), ...others] },
    week: buildReportWeek({ percent_without_today: 100 }),
  });

  expect(screen.getByText(/100% without today/)).toBeOnTheScreen();
});

test('a chart has a text equivalent', async () => {
  await openReports();

  expect(
    screen.getByRole('img', { name: 'This week so far: 80%' }),
  ).toBeOnTheScreen();
});

test('a person without a counted day has an empty state', async () => {
  await openReports({ week: buildReportWeek({ counts: { item_count: 0 } }) });

  expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
});

test('a task names its most replayed step', async () => {
  await openReports({ task: { step_prompts: { 'step-1': 1, 'step-3': 4 } } });

  await pressButton(/^Brush teeth/);

  expect(screen.getByText(/^Step 3 was replayed most/)).toBeOnTheScreen();
});

test('a missed item can be marked done from its week', async () => {
  const { server } = await openReports();
  await pressButton(/^This week so far/);
  await pressButton(/Not done/);

  await pressButton('Mark done for Maya');

  expect(server.listLiveRows('completions')).toMatchObject([
    { list_item_id: REPORT_ITEM.id, local_date: '2027-01-11' },
  ]);
});

test("a viewer cannot mark a week's item done", async () => {
  await openReports({
    rows: { memberships: [buildMembership({ role: 'viewer' })] },
  });

  await pressButton(/^This week so far/);

  expect(await screen.findByText(/Not done/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Not done/ })).toBeNull();
});

test('the report reloads when a completion arrives', async () => {
  const { server } = await openReports();

  server.putRows('completions', [buildCompletion(REPORT_ITEM)]);
  await advanceTime(1000);
  await advanceTime(REFRESH_DELAY_MS);

  expect(server.routes['get /reports/person']).toHaveBeenCalledTimes(2);
});
