import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, number> = {};

/** The sequence of the last message that was shown on this phone, by team id. */
export const readSequencesSlice = createSlice({
  name: 'readSequences',
  initialState,
  reducers: {
    setReadSequence(
      state,
      { payload }: PayloadAction<{ teamId: string; sequence: number }>,
    ) {
      state[payload.teamId] = payload.sequence;
    },
  },
});

export const { setReadSequence } = readSequencesSlice.actions;
