import { createAction } from '@reduxjs/toolkit';
import type { Tables } from '../domain/types';

// Actions that several slices handle.

export const completeSync = createAction<{
  tables: Tables;
  cursor: string;
  teamVersions: Record<string, number>;
  revokedTeamIds: string[];
  time: number;
}>('sync/complete');

/** Deletes everything that belongs to the account or the pairing. */
export const clearLocalData = createAction('localData/clear');
