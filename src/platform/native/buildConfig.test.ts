import Config from 'react-native-config';
import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

test('the API URL has no trailing slash', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readBuildConfig().apiUrl).toBe('https://api.example.com');
});

test('an empty Bugsnag key is null', () => {
  Config.API_URL = 'https://api.example.com';
  Config.BUGSNAG_API_KEY = '';

  expect(readBuildConfig().bugsnagApiKey).toBeNull();
});

test('a missing API URL throws', () => {
  Config.API_URL = undefined;

  expect(readBuildConfig).toThrow('API_URL');
});
