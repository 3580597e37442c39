import { createSlice, freeze } from '@reduxjs/toolkit';
import { EMPTY_TABLES } from '../../domain/localCopy';
import type { Tables } from '../../domain/types';
import { completeSync } from '../actions';

/** The rows as the server last sent them. Selectors apply the Outbox on top. */
export const localCopySlice = createSlice({
  name: 'localCopy',
  initialState: EMPTY_TABLES,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(
      completeSync,
      // Immer visits every row of a result that is not frozen.
      (_state, { payload }): Tables => freeze(payload.tables),
    );
  },
});
