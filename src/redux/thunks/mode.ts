import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import {
  enterConsumerMode,
  setCaregiverActivityTime,
} from '../slices/modeSlice';
import type { AppThunk } from '../store';

export const CAREGIVER_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

// Limits how often a touch causes a storage write.
const ACTIVITY_RESOLUTION_MS = 5 * SECOND_MS;

export function recordCaregiverActivity(): AppThunk {
  return (dispatch, getState, clock) => {
    const { caregiverActivityTime } = getState().mode;
    if (
      caregiverActivityTime !== null &&
      Math.abs(clock.getTime() - caregiverActivityTime) >=
        ACTIVITY_RESOLUTION_MS
    ) {
      dispatch(setCaregiverActivityTime(clock.getTime()));
    }
  };
}

/** Returns to Talking Pictures when caregiver mode was entered through the gate and is idle. */
export function leaveIdleCaregiverMode(): AppThunk {
  return (dispatch, getState, clock) => {
    const { consumerId, caregiverActivityTime } = getState().mode;
    if (
      consumerId &&
      caregiverActivityTime !== null &&
      Math.abs(clock.getTime() - caregiverActivityTime) >=
        CAREGIVER_IDLE_TIMEOUT_MS
    ) {
      dispatch(enterConsumerMode(consumerId));
    }
  };
}
