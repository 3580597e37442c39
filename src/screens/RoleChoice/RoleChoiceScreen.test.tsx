import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/time';

let server;

beforeEach(async () => {
  ({ server } = await renderCaregiverApp({
    teams: [],
    memberships: [],
    consumers: [],
  }));
  server.routes['patch /account'] = jest.fn(server.routes['patch /account']);
});

function getSavedName() {
  return server.routes['patch /account'].mock.lastCall[1].body.display_name;
}

test("a new caregiver's first team saves their own name", async () => {
  await pressButton(/Support others/);
  await typeText('Team name', 'Our family');
  await typeText('Your name', 'Sam Lee');

  await pressButton('Create team');

  expect(getSavedName()).toBe('Sam Lee');
});

describe('Set up for myself', () => {
  beforeEach(async () => {
    await pressButton(/Set up for myself/);
    await typeText('Name', 'Jo');
    await typeText('Your PIN', '2580');
    await pressButton('Continue');
    await screen.findByText('This phone is ready for you');
    await pressButton('Continue');
  });

  test('names the account after the person', () => {
    expect(getSavedName()).toBe('Jo');
  });

  test('calls the list "Your list"', async () => {
    await pressButton(/Jo/);

    expect(screen.getByText('Your list')).toBeOnTheScreen();
  });

  test('opens Talking Pictures when idle', async () => {
    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText('Nothing to do right now')).toBeOnTheScreen();
  });
});
