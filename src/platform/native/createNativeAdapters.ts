import type { PlatformAdapters } from '../adapters';
import { appState } from './appState';
import { audio } from './audio';
import { readBuildConfig } from './buildConfig';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceName } from './deviceName';
import { files } from './files';
import { KeepAwake } from './KeepAwake';
import { keychain } from './keychain';
import { createLinkAdapter } from './links';
import { createNetworkAdapter } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { picker } from './picker';
import { recorder } from './recorder';
import { resizer } from './resizer';
import { sharing } from './sharing';
import { speech } from './speech';
import { createStorageAdapter } from './storage';
import { transfer } from './transfer';

export function createNativeAdapters(): PlatformAdapters {
  const { apiUrl, bugsnagApiKey } = readBuildConfig();
  return {
    server: { url: apiUrl },
    deviceName: getDeviceName(),
    appState,
    audio,
    clock,
    crashReporter: createCrashReporter(bugsnagApiKey),
    files,
    keychain,
    links: createLinkAdapter(),
    network: createNetworkAdapter(apiUrl),
    notifications,
    permissions,
    picker,
    recorder,
    resizer,
    sharing,
    speech,
    storage: createStorageAdapter(),
    transfer,
    DateTimePicker,
    KeepAwake,
  };
}
