import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ClockAdapter } from '../platform/adapters';
import { clearLocalData } from './actions';
import { draftsSlice } from './slices/draftsSlice';
import { installationSlice } from './slices/installationSlice';
import { localCopySlice } from './slices/localCopySlice';
import { mediaFilesSlice } from './slices/mediaFilesSlice';
import { modeSlice } from './slices/modeSlice';
import { outboxSlice } from './slices/outboxSlice';
import { progressSlice } from './slices/progressSlice';
import { reportsSlice } from './slices/reportsSlice';
import { readSequencesSlice } from './slices/readSequencesSlice';
import { runtimeSlice } from './slices/runtimeSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

const reduceSlices = combineSlices(
  draftsSlice,
  installationSlice,
  localCopySlice,
  mediaFilesSlice,
  modeSlice,
  outboxSlice,
  progressSlice,
  reportsSlice,
  readSequencesSlice,
  runtimeSlice,
  sessionSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppDispatch = ThunkDispatch<RootState, ClockAdapter, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ClockAdapter,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const restoreState = createAction<RootState>('state/restore');

function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (restoreState.match(action)) {
    return action.payload;
  }
  if (clearLocalData.match(action)) {
    return reduceSlices(
      { installation: state?.installation, runtime: state?.runtime },
      action,
    );
  }
  return reduceSlices(state, action);
}

export function createStore(
  clock: ClockAdapter,
  preloadedState?: RootState,
): AppStore {
  return configureStore({
    reducer: reduceRootState,
    preloadedState,
    // The development checks traverse every row on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: clock },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
