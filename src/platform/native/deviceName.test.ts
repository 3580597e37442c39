import { Dimensions, Platform } from 'react-native';
import { getDeviceName } from './deviceName';

jest.mock('react-native', () => ({
  Dimensions: { get: jest.fn() },
  Platform: {},
}));

test.each([
  [false, 'iPhone'],
  [true, 'iPad'],
])('an iOS device with isPad %s is an %s', (isPad, expected) => {
  Object.assign(Platform, { OS: 'ios', isPad });

  expect(getDeviceName()).toBe(expected);
});

test.each([
  [915, 412, 'Android phone'],
  [800, 1280, 'Android tablet'],
])('a screen of %d by %d dp is an %s', (width, height, expected) => {
  Platform.OS = 'android';
  jest
    .mocked(Dimensions.get)
    .mockReturnValue({ width, height, scale: 2, fontScale: 1 });

  expect(getDeviceName()).toBe(expected);
});
