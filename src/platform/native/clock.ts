import { getTimeZone } from 'react-native-localize';
import type { ClockAdapter } from '../adapters';

export const clock: ClockAdapter = {
  getTime: () => Date.now(),
  // Hermes caches the default zone of Intl until the process restarts.
  getTimeZone,
};
