import { screen } from '@testing-library/react-native';
import {
  buildConsumer,
  buildMembership,
  buildTeam,
} from '../../../test/factories';
import { renderPeopleSection } from '../../../test/peopleSection';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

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
