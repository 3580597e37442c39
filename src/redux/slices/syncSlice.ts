import { createSlice } from '@reduxjs/toolkit';
import { completeSync } from '../actions';

interface SyncState {
  cursor: string | null;
  teamVersions: Record<string, number>;
  lastSyncTime: number | null;
}

const initialState: SyncState = {
  cursor: null,
  teamVersions: {},
  lastSyncTime: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(completeSync, (_state, { payload }) => ({
      cursor: payload.cursor,
      teamVersions: payload.teamVersions,
      lastSyncTime: payload.time,
    }));
  },
});
