import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

beforeEach(() => request.mockReset().mockResolvedValue('blocked'));

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])(
  'on %s, the %s is denied when %s is blocked',
  async (platform, permission, expected) => {
    Platform.OS = platform;

    expect(await permissions.requestPermission(permission)).toBe(false);
    expect(request).toHaveBeenCalledWith(expected);
  },
);

test('on Android, the camera needs no permission', async () => {
  Platform.OS = 'android';

  expect(await permissions.requestPermission('camera')).toBe(true);
});
