import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { PlatformAdapters } from '../../../../src/platform/adapters';
import { injectFaults } from '../../../faultInjection';
import { readSwitches, subscribeToSwitches } from '../../phoneSwitches';
import { createAppStateAdapter } from './appState';
import { audioAdapter, speechAdapter } from './audio';
import { DateTimePicker } from './DateTimePicker';
import { linkAdapter } from './links';
import { createNotificationAdapter } from './notifications';
import { sharingAdapter } from './sharing';

/** Each `phoneName` has its own storage, keychain and switches. */
export function createBrowserAdapters(phoneName: string): PlatformAdapters {
  const tokenKey = `${phoneName}:token`;
  return {
    server: {
      url: '/api',
      transport: injectFaults(axios.getAdapter('xhr'), () =>
        readSwitches(phoneName),
      ),
    },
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
    sharing: sharingAdapter,
    speech: speechAdapter,
    storage: createAsyncStorage(`steplark-${phoneName}`),
    DateTimePicker,
    KeepAwake: () => null,
  };
}
