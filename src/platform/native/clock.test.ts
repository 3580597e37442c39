import { getTimeZone } from 'react-native-localize';
import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('the time zone is read from the device on every call', () => {
  jest.mocked(getTimeZone).mockReturnValue('America/Chicago');
  clock.getTimeZone();
  jest.mocked(getTimeZone).mockReturnValue('Europe/Paris');

  expect(clock.getTimeZone()).toBe('Europe/Paris');
});
