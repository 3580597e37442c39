import { TextInput } from 'react-native';
import { waitForDelay } from '../src/services/waiting';
import { createFakeMediaAdapters } from './fakeMediaAdapters';
import { createMemoryKeychain, createMemoryStorage } from './memoryAdapters';

export const CLIP_DURATION_MS = 1500;

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: value => listeners.forEach(listener => listener(value)),
  };
}

function createFakeStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    setMany: jest.fn(storage.setMany),
    removeMany: jest.fn(storage.removeMany),
  };
}

function createFakeNotifications() {
  const scheduled = new Map();
  const presses = createEventSource();
  return {
    scheduled,
    getPermissions: jest.fn(async () => ({
      notificationsEnabled: true,
      exactAlarmsEnabled: true,
    })),
    requestPermission: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
    openExactAlarmSettings: jest.fn(async () => {}),
    getPowerRestrictions: jest.fn(async () => ({
      isBatteryOptimized: false,
      hasPowerManager: false,
    })),
    openBatterySettings: jest.fn(async () => {}),
    openPowerManagerSettings: jest.fn(async () => {}),
    scheduleNotification: async notification =>
      void scheduled.set(notification.id, notification),
    listNotificationIds: async () => [...scheduled.keys()],
    cancelNotification: async id => void scheduled.delete(id),
    subscribeToPresses: presses.subscribe,
    emitPress: presses.emitEvent,
  };
}

function simulatePlayback(_source, { signal }) {
  return waitForDelay(CLIP_DURATION_MS, signal);
}

/** Returns the adapters of one phone. Passing them to a second app instance simulates a restart. */
export function createFakeAdapters(server) {
  return {
    ...createFakeMediaAdapters(server),
    server: {
      url: 'https://steplark.example.com',
      transport: server.transport,
    },
    deviceName: 'Test phone',
    appState: { ...createEventSource(), isForeground: jest.fn(() => true) },
    audio: {
      playAudio: jest.fn(simulatePlayback),
      readDuration: jest.fn(async () => CLIP_DURATION_MS / 1000),
    },
    clock: {
      getTime: () => Date.now(),
      getTimeZone: jest.fn(() => 'America/Chicago'),
    },
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    keychain: createMemoryKeychain(),
    links: { ...createEventSource(), openUrl: jest.fn(async () => {}) },
    network: createEventSource(),
    notifications: createFakeNotifications(),
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      openFile: jest.fn(async () => {}),
      deleteSharedCopy: jest.fn(async () => {}),
    },
    speech: { speakText: jest.fn(simulatePlayback) },
    storage: createFakeStorage(),
    DateTimePicker: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    KeepAwake: jest.fn(() => null),
  };
}

export function listPlayedFiles(adapters) {
  return adapters.audio.playAudio.mock.calls.map(([source]) =>
    source.testUri.split('/').pop(),
  );
}
