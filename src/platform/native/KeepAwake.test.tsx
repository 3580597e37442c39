import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { render } from '@testing-library/react-native';
import { KeepAwake } from './KeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('mounting keeps the screen on', () => {
  render(<KeepAwake />);

  expect(activateKeepAwake).toHaveBeenCalled();
});

test('unmounting the last instance restores the screen timeout', () => {
  render(<KeepAwake />).unmount();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('the screen stays on while another instance is mounted', () => {
  render(<KeepAwake />);
  render(<KeepAwake />).unmount();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
