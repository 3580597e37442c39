import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tables } from '../../domain/types';
import { completeSync } from '../actions';

const MAX_SAVED_REPORTS = 30;

export interface SavedReport<Content = unknown> {
  content: Content;
  loadedTime: number;
  /** The people whom the report describes. */
  consumerIds: string[];
}

const initialState: Record<string, SavedReport> = {};

/** A person leaves the local copy when they are removed or access to their team ends. */
function isReportAccessible(report: SavedReport, tables: Tables): boolean {
  return report.consumerIds.every(id => id in tables.consumers);
}

/** The most recently loaded reports, which are shown offline. */
export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    saveReport(
      state,
      { payload }: PayloadAction<{ key: string; report: SavedReport }>,
    ) {
      delete state[payload.key];
      Object.entries(state)
        .sort(([, first], [, second]) => second.loadedTime - first.loadedTime)
        .slice(MAX_SAVED_REPORTS - 1)
        .forEach(([key]) => delete state[key]);
      state[payload.key] = payload.report;
    },
  },
  extraReducers: builder => {
    builder.addCase(completeSync, (state, { payload }) => {
      for (const [key, report] of Object.entries(state)) {
        if (!isReportAccessible(report, payload.tables)) {
          delete state[key];
        }
      }
    });
  },
});

export const { saveReport } = reportsSlice.actions;
