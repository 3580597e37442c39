import { screen } from '@testing-library/react-native';
import { buildMembership, buildTeam } from '../../../test/factories';
import { pressButton, renderCaregiverApp } from '../../../test/renderApp';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { generateId } from '../../domain/ids';
import { deleteAccount } from './deleteAccount';

async function openConfirmation(rows) {
  const app = await renderCaregiverApp(rows);
  app.server.routes['delete /account'] = () => {};
  await pressButton('Settings');
  await pressButton('Delete account');
  await pressButton('Delete my account');
  return app;
}

test('the confirmation names only the teams that the account owns', async () => {
  const otherTeam = buildTeam({
    id: generateId(),
    name: 'Other team',
    owner_id: generateId(),
  });
  await openConfirmation({
    teams: [buildTeam(), otherTeam],
    memberships: [
      buildMembership(),
      buildMembership({ team_id: otherTeam.id, role: 'coach' }),
    ],
  });

  expect(
    screen.getByText(
      "This deletes your account and Test team. It can't be undone.",
    ),
  ).toBeOnTheScreen();
});

test('deletion clears the local copy and the keychain', async () => {
  const { adapters } = await openConfirmation();

  await pressButton('Delete');

  expect(await adapters.keychain.readToken()).toBeNull();
  expect([...adapters.storage.values.values()].join()).not.toMatch(
    /Maya|Test team|sam@/,
  );
});

test('an account without a team can be deleted', async () => {
  await openConfirmation({ teams: [], memberships: [], consumers: [] });

  await pressButton('Delete');

  expect(await screen.findByText(/Your account was deleted/)).toBeOnTheScreen();
});

test('a failed request keeps the session and names the cause', async () => {
  const { server, adapters } = await openConfirmation();
  server.switches.isOffline = true;

  await pressButton('Delete');

  expect(await screen.findByText(/Can't reach Steplark/)).toBeOnTheScreen();
  expect(await adapters.keychain.readToken()).not.toBeNull();
});

test('a team that was not in the confirmation prevents the deletion', async () => {
  const server = createTestServer();
  const services = await createSignedInServices(server);
  const newTeam = buildTeam({ id: generateId(), name: 'Harbor Café' });
  server.putRows('teams', [newTeam]);
  server.putRows('memberships', [buildMembership({ team_id: newTeam.id })]);

  await expect(deleteAccount(services, [buildTeam()])).rejects.toThrow(
    'You now also own Harbor Café',
  );
});

test('a successor can be invited to a team that is not the active one', async () => {
  const ownedTeam = buildTeam({ id: generateId(), name: 'Owned team' });
  await renderCaregiverApp({
    teams: [
      buildTeam({ name: 'Active team', owner_id: generateId() }),
      ownedTeam,
    ],
    memberships: [
      buildMembership({ role: 'coach' }),
      buildMembership({ team_id: ownedTeam.id }),
    ],
  });
  await pressButton('Settings');
  await pressButton('Delete account');

  await pressButton('Invite someone to take over');

  expect(screen.getByText('Invite to Owned team')).toBeOnTheScreen();
});
