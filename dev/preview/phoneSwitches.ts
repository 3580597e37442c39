import type { Unsubscribe } from '../../src/platform/adapters';
import { type FaultSwitches, NO_FAULTS } from '../faultInjection';

/** The state of a preview phone's network and system settings. The panel and the phone share it. */
export interface PhoneSwitches extends FaultSwitches {
  restrictsPower: boolean;
  deniesNotifications: boolean;
  deniesExactAlarms: boolean;
  deniesCamera: boolean;
  deniesMicrophone: boolean;
  isStorageFull: boolean;
}

const DEFAULT_SWITCHES: PhoneSwitches = {
  ...NO_FAULTS,
  restrictsPower: false,
  deniesNotifications: false,
  deniesExactAlarms: false,
  deniesCamera: false,
  deniesMicrophone: false,
  isStorageFull: false,
};

function getStorageKey(phoneName: string): string {
  return `${phoneName}:switches`;
}

export function readSwitches(phoneName: string): PhoneSwitches {
  return {
    ...DEFAULT_SWITCHES,
    ...JSON.parse(localStorage.getItem(getStorageKey(phoneName)) ?? '{}'),
  };
}

export function writeSwitches(
  phoneName: string,
  changes: Partial<PhoneSwitches>,
): void {
  const key = getStorageKey(phoneName);
  localStorage.setItem(
    key,
    JSON.stringify({ ...readSwitches(phoneName), ...changes }),
  );
  // The browser sends this event to every window but the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

export function subscribeToSwitches(
  phoneName: string,
  listener: () => void,
): Unsubscribe {
  const controller = new AbortController();
  window.addEventListener(
    'storage',
    event => event.key === getStorageKey(phoneName) && listener(),
    controller,
  );
  return () => controller.abort();
}
