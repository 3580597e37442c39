import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../domain/types';

export type Identity =
  | { kind: 'account'; profile: Profile }
  | { kind: 'device'; deviceId: string; teamId: string; consumerId: string };

interface SessionState {
  identity: Identity | null;
  activeTeamId: string | null;
  /** Each consumer's answer to "Will <name> use this phone?". */
  phoneUse: Record<string, boolean>;
  hasCompletedAlertSetup: boolean;
  /** The zone that a paired device last wrote to its consumer. */
  reportedTimeZone: string | null;
}

const initialState: SessionState = {
  identity: null,
  activeTeamId: null,
  phoneUse: {},
  hasCompletedAlertSetup: false,
  reportedTimeZone: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setIdentity(state, { payload: identity }: PayloadAction<Identity>) {
      state.identity = identity;
      if (identity.kind === 'device') {
        state.phoneUse = { [identity.consumerId]: true };
      }
    },
    updateProfile({ identity }, { payload: profile }: PayloadAction<Profile>) {
      if (identity?.kind === 'account' && identity.profile.id === profile.id) {
        identity.profile = profile;
      }
    },
    setActiveTeam(state, { payload: teamId }: PayloadAction<string>) {
      state.activeTeamId = teamId;
    },
    setPhoneUse(
      state,
      { payload }: PayloadAction<{ consumerId: string; usesPhone: boolean }>,
    ) {
      state.phoneUse[payload.consumerId] = payload.usesPhone;
    },
    completeAlertSetup(state) {
      state.hasCompletedAlertSetup = true;
    },
    setReportedTimeZone(state, { payload: timeZone }: PayloadAction<string>) {
      state.reportedTimeZone = timeZone;
    },
  },
});

export const {
  setIdentity,
  updateProfile,
  setActiveTeam,
  setPhoneUse,
  completeAlertSetup,
  setReportedTimeZone,
} = sessionSlice.actions;
