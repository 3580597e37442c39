import type { PlatformAdapters } from '../adapters';
import { appState } from './appState';
import { audio } from './audio';
import { readBuildConfig } from './buildConfig';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceName } from './deviceName';
import { KeepAwake } from './KeepAwake';
import { keychain } from './keychain';
import { createLinkAdapter } from './links';
import { createNetworkAdapter } from './network';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { speech } from './speech';
import { createStorageAdapter } from './storage';

export function createNativeAdapters(): PlatformAdapters {
  const { apiUrl, bugsnagApiKey } = readBuildConfig();
  return {
    server: { url: apiUrl },
    deviceName: getDeviceName(),
    appState,
    audio,
    clock,
    crashReporter: createCrashReporter(bugsnagApiKey),
    keychain,
    links: createLinkAdapter(),
    network: createNetworkAdapter(apiUrl),
    notifications,
    sharing,
    speech,
    storage: createStorageAdapter(),
    DateTimePicker,
    KeepAwake,
  };
}
