import axios from 'axios';
import type { PlatformAdapters } from '../../../../src/platform/adapters';
import { injectFaults } from '../../../faultInjection';
import {
  readSwitches,
  subscribeToSwitches,
  writeSwitches,
} from '../../phoneSwitches';
import { createAppStateAdapter } from './appState';
import { audioAdapter, speechAdapter } from './audio';
import { DateTimePicker } from './DateTimePicker';
import { type BrowserFileAdapter, createFileAdapter } from './files';
import { linkAdapter } from './links';
import { createNotificationAdapter } from './notifications';
import { pickerAdapter, resizerAdapter } from './picker';
import { recorderAdapter } from './recorder';
import { sharingAdapter } from './sharing';
import { createStorageAdapter } from './storage';
import { createTransferAdapter } from './transfer';

/** Each `phoneName` has its own storage, keychain and switches. */
export function createBrowserAdapters(
  phoneName: string,
): PlatformAdapters & { files: BrowserFileAdapter } {
  const tokenKey = `${phoneName}:token`;
  const transport = injectFaults(
    config => axios.getAdapter('xhr')(config),
    () => readSwitches(phoneName),
  );
  return {
    server: { url: '/api', transport },
    deviceName: 'Preview phone',
    appState: createAppStateAdapter(phoneName),
    audio: audioAdapter,
    clock: {
      getTime: () => Date.now(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    crashReporter: {
      reportError: error => console.error(error),
      setUserId: () => {},
    },
    files: createFileAdapter(phoneName),
    keychain: {
      readToken: async () => localStorage.getItem(tokenKey),
      writeToken: async token => localStorage.setItem(tokenKey, token),
      deleteToken: async () => localStorage.removeItem(tokenKey),
    },
    links: linkAdapter,
    network: {
      subscribe: listener =>
        subscribeToSwitches(phoneName, () =>
          listener(!readSwitches(phoneName).isOffline),
        ),
    },
    notifications: createNotificationAdapter(phoneName),
    permissions: {
      async requestPermission(permission) {
        const { deniesCamera, deniesMicrophone } = readSwitches(phoneName);
        return permission === 'camera' ? !deniesCamera : !deniesMicrophone;
      },
      // Simulates a user who grants access in the system settings.
      openSettings: async () =>
        writeSwitches(phoneName, {
          deniesCamera: false,
          deniesMicrophone: false,
        }),
    },
    picker: pickerAdapter,
    recorder: recorderAdapter,
    resizer: resizerAdapter,
    sharing: sharingAdapter,
    speech: speechAdapter,
    storage: createStorageAdapter(phoneName),
    transfer: createTransferAdapter(phoneName, transport),
    DateTimePicker,
    KeepAwake: () => null,
  };
}
