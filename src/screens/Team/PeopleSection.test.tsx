import { screen, waitFor } from '@testing-library/react-native';
import {
  buildConsumer,
  buildDevice,
  buildMembership,
  buildTeam,
  TEAM_ID,
} from '../../../test/factories';
import { putInvitation } from '../../../test/inMemoryServer/teamRoutes';
import {
  pressButton,
  pressControl,
  renderApp,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import {
  createPairedServices,
  createTestServer,
} from '../../../test/testPhones';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';

const DANA = buildMembership({
  profile_id: 'dana',
  display_name: 'Dana',
  email: 'dana@example.com',
  role: 'coach',
});

async function openPeopleSection() {
  await pressControl('tab', 'Team');
  await pressControl('radio', 'People');
}

async function renderPeopleSection(role = 'owner', rows = {}) {
  const app = await renderCaregiverApp({
    memberships: [buildMembership({ role }), DANA],
    ...rows,
  });
  await openPeopleSection();
  return app;
}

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

test('a cancelled invitation leaves the list', async () => {
  await renderSentInvitation();

  await pressButton(/priya@example.com/);
  await pressButton('Cancel invitation');

  await waitFor(() =>
    expect(screen.queryByText('priya@example.com')).toBeNull(),
  );
});

test("the owner changes a member's role", async () => {
  const { server } = await renderPeopleSection();

  await pressButton(/Dana/);
  await pressControl('radio', /^Viewer/);

  expect(server.tables.memberships[DANA.id].role).toBe('viewer');
});

test('a role change that fails names the cause and shows the previous role', async () => {
  const { server } = await renderPeopleSection();
  await pressButton(/Dana/);
  server.switches.isOffline = true;

  await pressControl('radio', /^Viewer/);

  expect(await screen.findByText(/Can't reach Steplark/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Coach/ })).toBeChecked();
});

test("the owner is warned that a person's alerts depend on a member", async () => {
  await renderPeopleSection('owner', {
    devices: [buildDevice({ profile_id: DANA.profile_id })],
  });

  await pressButton(/Dana/);

  expect(
    screen.getByText(/^Alerts for Maya ring on a phone/),
  ).toBeOnTheScreen();
});

test('the owner removes a member', async () => {
  await renderPeopleSection();

  await pressButton(/Dana/);
  await pressButton('Remove from team');
  await pressButton('Remove');

  expect(screen.queryByText('Dana')).toBeNull();
});

test('the previous owner can leave after a transfer', async () => {
  await renderPeopleSection();
  await pressButton(/Dana/);
  await pressButton('Make owner');
  await pressButton('Transfer');

  await pressButton('Leave team');
  await pressButton('Leave');

  expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
});

test('the owner deletes the team', async () => {
  await renderPeopleSection();

  await pressButton('Delete team');
  await pressButton('Delete');

  expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
});

test('the owner renames the team', async () => {
  await renderPeopleSection();

  await pressButton(/Rename team/);
  await typeText('Name', 'Room 12');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Room 12, switch team' }),
  ).toBeOnTheScreen();
});

test('a member changes their own name', async () => {
  await renderPeopleSection('viewer');

  await pressButton(/Sam \(you\)/);
  await typeText('Name', 'Samira');
  await pressButton('Save');

  expect(await screen.findByText('Samira (you)')).toBeOnTheScreen();
});

test.each([
  ['viewer', /Invite|Add person|Rename|Dana/],
  ['coach', /Rename|Dana/],
])('a %s has no button that matches %s', async (role, name) => {
  await renderPeopleSection(role);

  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});

test("a paired device says that the team is on a caregiver's phone", async () => {
  const services = await createPairedServices(createTestServer());
  services.store.dispatch(enterCaregiverMode(Date.now()));
  await renderApp(services);

  await pressControl('tab', 'Team');

  expect(
    screen.getByText("This is on a caregiver's own phone"),
  ).toBeOnTheScreen();
});

test("switching teams shows only the other team's people", async () => {
  await renderPeopleSection('owner', {
    teams: [buildTeam(), buildTeam({ id: 'crew', name: 'Night crew' })],
    memberships: [buildMembership(), buildMembership({ team_id: 'crew' })],
    consumers: [
      buildConsumer(),
      buildConsumer({ id: 'rosa', team_id: 'crew', display_name: 'Rosa' }),
    ],
  });

  await pressButton('Test team, switch team');
  await pressControl('radio', /Night crew/);

  expect(screen.getByText('Rosa')).toBeOnTheScreen();
  expect(
    screen.queryByText('Maya', { includeHiddenElements: true }),
  ).toBeNull();
});

test('creating another team closes the form and opens that team', async () => {
  await renderCaregiverApp();

  await pressButton('Test team, switch team');
  await pressButton('New team');
  await typeText('Team name', 'Night crew');
  await pressButton('Create team');

  expect(
    await screen.findByRole('button', { name: 'Night crew, switch team' }),
  ).toBeOnTheScreen();
});
