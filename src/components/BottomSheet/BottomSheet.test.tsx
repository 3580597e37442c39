import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';
import { advanceTime } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import {
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { BottomSheet } from './BottomSheet';

async function renderSheet() {
  const onClose = jest.fn();
  await renderComponent(
    await createSignedInServices(createTestServer()),
    <BottomSheet title="Caregiver PIN" onClose={onClose} />,
  );
  return onClose;
}

function dragHandle(distance) {
  const handle = screen.getByTestId('sheet-handle');
  fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(handle, 'responderRelease', {
    nativeEvent: { pageY: 300 + distance },
  });
}

function layOutContent({ viewportHeight, contentHeight }) {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
  return within(scrollView);
}

afterEach(() => jest.restoreAllMocks());

test('on Android, the focused input is focused again after the sheet opens', async () => {
  const input = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await renderSheet();
  jest.replaceProperty(Platform, 'OS', 'android');

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await advanceTime(1000);

  expect(input.focus).toHaveBeenCalledTimes(1);
});

test('dragging the handle down closes the sheet', async () => {
  const onClose = await renderSheet();

  dragHandle(100);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a short drag leaves the sheet open', async () => {
  const onClose = await renderSheet();

  dragHandle(20);

  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet whose content scrolls has a close button beside its title', async () => {
  const onClose = await renderSheet();
  const content = layOutContent({ viewportHeight: 500, contentHeight: 900 });

  fireEvent.press(content.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet whose content fits has no close button beside its title', async () => {
  await renderSheet();

  const content = layOutContent({ viewportHeight: 500, contentHeight: 500 });

  expect(content.queryByRole('button', { name: 'Close' })).toBeNull();
});
