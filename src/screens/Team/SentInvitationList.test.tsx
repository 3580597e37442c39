import { screen, waitFor } from '@testing-library/react-native';
import { TEAM_ID } from '../../../test/factories';
import { putInvitation } from '../../../test/inMemoryServer/teamRoutes';
import {
  openPeopleSection,
  renderPeopleSection,
} from '../../../test/peopleSection';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

async function renderSentInvitation(fields = {}) {
  const { server } = await renderCaregiverApp();
  putInvitation(server, {
    team_id: TEAM_ID,
    email: 'priya@example.com',
    ...fields,
  });
  await openPeopleSection();
}

test('a sent invitation is listed with its role', async () => {
  await renderPeopleSection();

  await pressButton('Invite someone');
  await typeText('Their e-mail address', 'priya@example.com');
  await pressControl('radio', /^Viewer/);
  await pressButton('Send invitation');

  expect(
    await screen.findByText('Viewer · Expires in 7 days'),
  ).toBeOnTheScreen();
});

test('an expired invitation can be sent again', async () => {
  await renderSentInvitation({ expires_at: '2027-01-01T00:00:00.000Z' });

  await pressButton(/Expired/);
  await pressButton('Send again');

  expect(
    await screen.findByText('Coach · Expires in 7 days'),
  ).toBeOnTheScreen();
});

test('a cancelled invitation is removed from the list', async () => {
  await renderSentInvitation();

  await pressButton(/priya@example.com/);
  await pressButton('Cancel invitation');

  await waitFor(() =>
    expect(screen.queryByText('priya@example.com')).toBeNull(),
  );
});
