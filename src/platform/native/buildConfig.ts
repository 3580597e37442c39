import Config from 'react-native-config';

interface BuildConfig {
  apiUrl: string;
  bugsnagApiKey: string | null;
}

/** Returns the values that the native build read from config/debug.env or config/release.env. */
export function readBuildConfig(): BuildConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set in the build configuration');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/$/, ''),
    bugsnagApiKey: Config.BUGSNAG_API_KEY || null,
  };
}
