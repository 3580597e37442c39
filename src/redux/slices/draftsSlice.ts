import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, unknown> = {};

/** Unsaved form values, which survive a restart and the idle return to Talking Pictures. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft(
      state,
      { payload }: PayloadAction<{ key: string; values: unknown }>,
    ) {
      state[payload.key] = payload.values;
    },
    deleteDraft(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const { saveDraft, deleteDraft } = draftsSlice.actions;
