import { screen } from '@testing-library/react-native';
import { buildDevice } from '../../../test/factories';
import { DANA, renderPeopleSection } from '../../../test/peopleSection';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import {
  createPairedServices,
  createTestServer,
} from '../../../test/testPhones';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';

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
