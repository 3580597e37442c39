import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import { advanceTime } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { BottomSheet } from './BottomSheet';

afterEach(() => jest.restoreAllMocks());

test('on Android, the focused input is focused again after the sheet opens', async () => {
  const input = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await renderComponent(
    await createSignedInServices(createTestServer()),
    <BottomSheet title="Caregiver PIN" onClose={jest.fn()} />,
  );
  jest.replaceProperty(Platform, 'OS', 'android');

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await advanceTime(1000);

  expect(input.focus).toHaveBeenCalledTimes(1);
});
