import { act, screen } from '@testing-library/react-native';
import { START_TIME } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  restartApp,
} from '../../../test/renderApp';
import { openReports } from '../../../test/reportsScreen';
import { DAY_MS } from '../../domain/time';
import { endSession } from '../../services/session/sessionActions';

function listSavedReports({ storage }) {
  return [...storage.values.keys()].filter(key => key.startsWith('reports/'));
}

test('after an offline restart, the last loaded report shows with its date', async () => {
  const { server, adapters } = await openReports();
  await pressButton('Choose the weeks');
  await pressControl('radio', 'Last 26 weeks');
  server.switches.isOffline = true;
  jest.setSystemTime(Date.now() + DAY_MS);

  await restartApp(adapters);
  await pressControl('tab', 'Reports');

  expect(
    await screen.findByText(/26-week report from Jan 12 at 9:00 AM/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Completed 80%')).toBeOnTheScreen();
});

test('signing out deletes the saved reports', async () => {
  const app = await openReports();
  expect(listSavedReports(app.adapters)).toHaveLength(1);

  await act(() => endSession(app));
  await advanceTime(0);

  expect(listSavedReports(app.adapters)).toEqual([]);
});

test('a report that arrives after signing out is not saved', async () => {
  const app = await openReports();
  app.server.switches.delayMs = 5000;
  await pressButton(/^This week so far/);

  await act(() => endSession(app));
  await advanceTime(5000);

  expect(listSavedReports(app.adapters)).toEqual([]);
});

test('losing access to the team deletes its saved reports', async () => {
  const { server, adapters } = await openReports();

  server.putRows('memberships', [
    { ...server.listLiveRows('memberships')[0], deleted_at: START_TIME },
  ]);
  await advanceTime(1000);

  expect(listSavedReports(adapters)).toEqual([]);
});
