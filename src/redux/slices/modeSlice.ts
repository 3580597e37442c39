import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_PIN_FAILURES } from '../../domain/pin';
import { setIdentity } from './sessionSlice';

interface ModeState {
  /** Whose Talking Pictures was last open. null on a phone that only a caregiver uses. */
  consumerId: string | null;
  /** The caregiver's last touch. While it is null, a phone that a person uses is in consumer mode. */
  caregiverActivityTime: number | null;
  pinFailureCount: number;
  pinLockTime: number | null;
}

const initialState: ModeState = {
  consumerId: null,
  caregiverActivityTime: null,
  pinFailureCount: 0,
  pinLockTime: null,
};

export const modeSlice = createSlice({
  name: 'mode',
  initialState,
  reducers: {
    enterConsumerMode(state, { payload: consumerId }: PayloadAction<string>) {
      state.consumerId = consumerId;
      state.caregiverActivityTime = null;
    },
    enterCaregiverMode(state, { payload: time }: PayloadAction<number>) {
      state.caregiverActivityTime = time;
      state.pinFailureCount = 0;
      state.pinLockTime = null;
    },
    resetMode: () => initialState,
    setCaregiverActivityTime(state, { payload: time }: PayloadAction<number>) {
      state.caregiverActivityTime = time;
    },
    recordPinFailure(state, { payload: time }: PayloadAction<number>) {
      state.pinFailureCount += 1;
      if (state.pinFailureCount === MAX_PIN_FAILURES) {
        state.pinFailureCount = 0;
        state.pinLockTime = time;
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(setIdentity, (state, { payload: identity }) =>
      identity.kind === 'device'
        ? { ...initialState, consumerId: identity.consumerId }
        : state,
    );
  },
});

export const {
  enterConsumerMode,
  enterCaregiverMode,
  resetMode,
  setCaregiverActivityTime,
  recordPinFailure,
} = modeSlice.actions;
