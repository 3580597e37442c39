import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';
import { verifyPin } from '../../domain/pin';

let server;

beforeEach(async () => {
  ({ server } = await renderCaregiverApp());
  await pressButton('Add person');
  await typeText('Name', 'Ben');
  await typeText('Caregiver PIN', '7391');
  await pressButton('Save, add another');
});

test('the next person needs only a name', async () => {
  await typeText('Name', 'Cora');

  await pressButton('Save');

  expect(
    server
      .listLiveRows('consumers')
      .filter(row => verifyPin('7391', row.pin_hash)),
  ).toMatchObject([{ display_name: 'Ben' }, { display_name: 'Cora' }]);
});

test('the form confirms the saved person and clears the name without an error', () => {
  expect(screen.getByText(/^Ben was added/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByText('Type a name.')).toBeNull();
});

test('leaving before the next name is typed does not ask', async () => {
  await pressButton('Back');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
