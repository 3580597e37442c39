import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppLink } from '../../domain/links';
import { truncateToMinute } from '../../domain/time';
import type { AlertPermissions } from '../../platform/adapters';
import type { RequestErrorCode } from '../../services/api/requestError';
import { clearLocalData, completeSync } from '../actions';
import { type Identity, setIdentity } from './sessionSlice';

/** An upload or a download that is running or has failed. */
interface Transfer {
  ref: string;
  percent: number;
  errorCode: RequestErrorCode | null;
}

interface RuntimeState {
  /** The current time, truncated to the minute. */
  minute: number;
  timeZone: string;
  alertPermissions: AlertPermissions | null;
  alertsEndDate: string | null;
  /** Items that became due and that Talking Pictures has not announced yet. */
  unannouncedItemIds: string[];
  syncErrorCode: RequestErrorCode | null;
  hasStorageError: boolean;
  transfers: Record<string, Transfer>;
  revokedIdentityKind: Identity['kind'] | null;
  pendingLink: AppLink | null;
}

const initialState: RuntimeState = {
  minute: 0,
  timeZone: 'UTC',
  alertPermissions: null,
  alertsEndDate: null,
  unannouncedItemIds: [],
  syncErrorCode: null,
  hasStorageError: false,
  transfers: {},
  revokedIdentityKind: null,
  pendingLink: null,
};

/** The state of the running process. It is the only slice that is not stored. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    setClock(
      state,
      { payload }: PayloadAction<{ time: number; timeZone: string }>,
    ) {
      state.minute = truncateToMinute(payload.time);
      state.timeZone = payload.timeZone;
    },
    queueAnnouncements(state, { payload: itemIds }: PayloadAction<string[]>) {
      state.unannouncedItemIds = [
        ...new Set([...state.unannouncedItemIds, ...itemIds]),
      ];
    },
    setTransfer(state, { payload: transfer }: PayloadAction<Transfer>) {
      state.transfers[transfer.ref] = transfer;
    },
    clearTransfer(state, { payload: ref }: PayloadAction<string>) {
      delete state.transfers[ref];
    },
    updateRuntime(state, { payload }: PayloadAction<Partial<RuntimeState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(completeSync, state => {
      state.syncErrorCode = null;
    });
    builder.addCase(clearLocalData, state => {
      state.syncErrorCode = null;
    });
    builder.addCase(setIdentity, state => {
      state.syncErrorCode = null;
      state.revokedIdentityKind = null;
    });
  },
});

export const {
  setClock,
  queueAnnouncements,
  setTransfer,
  clearTransfer,
  updateRuntime,
} = runtimeSlice.actions;
