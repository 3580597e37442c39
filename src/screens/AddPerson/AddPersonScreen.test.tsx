import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderCaregiverApp,
  typeText,
} from '../../../test/renderApp';

test('a double tap on Save creates one person', async () => {
  const { server } = await renderCaregiverApp({ consumers: [] });
  await pressButton('Add person');
  await typeText('Name', 'Ben');
  await typeText('Caregiver PIN', '2580');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(server.listLiveRows('consumers')).toMatchObject([
    { display_name: 'Ben' },
  ]);
});
