import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Consumer } from '../../domain/types';
import { selectDayItems } from '../selectors/day';
import { selectLastPhoneUser } from '../selectors/session';
import {
  enterCaregiverMode,
  enterConsumerMode,
  resetMode,
  setCaregiverActivityTime,
} from '../slices/modeSlice';
import { queueAnnouncements } from '../slices/runtimeSlice';
import { setPhoneUse } from '../slices/sessionSlice';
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

/** On a phone that a person uses, returns to Talking Pictures when caregiver mode is idle. */
export function leaveIdleCaregiverMode(): AppThunk {
  return (dispatch, getState, clock) => {
    const { caregiverActivityTime } = getState().mode;
    if (
      caregiverActivityTime !== null &&
      Math.abs(clock.getTime() - caregiverActivityTime) >=
        CAREGIVER_IDLE_TIMEOUT_MS
    ) {
      const consumer = selectLastPhoneUser(getState());
      dispatch(consumer ? enterConsumerMode(consumer.id) : resetMode());
    }
  };
}

/** Changes whether a person uses this phone. Caregiver mode stays open until it is idle. */
export function changePhoneUse(
  phoneUse: Parameters<typeof setPhoneUse>[0],
): AppThunk {
  return (dispatch, _getState, clock) => {
    dispatch(enterCaregiverMode(clock.getTime()));
    dispatch(setPhoneUse(phoneUse));
  };
}

/** Opens the list of another person who uses this phone, and queues their overdue items for announcement. */
export function switchPhoneUser(consumer: Consumer): AppThunk {
  return (dispatch, getState) => {
    dispatch(enterConsumerMode(consumer.id));
    dispatch(
      queueAnnouncements(
        selectDayItems(getState(), consumer)
          .filter(({ isOverdue }) => isOverdue)
          .map(({ item }) => item.id),
      ),
    );
  };
}
