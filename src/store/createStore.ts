import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createArchive } from '../offline/archive';
import type { Archive } from '../offline/archive';
import type { Services } from '../services';
import { browseSlice } from './browseSlice';
import { diskSlice } from './diskSlice';
import { downloadSlice } from './downloadSlice';
import { downloadSucceeded, restored } from './events';
import { pinsSlice } from './pinsSlice';
import { preferencesSlice } from './preferencesSlice';
import { snapshotSlice } from './snapshotSlice';

const reducer = combineSlices(
  browseSlice,
  diskSlice,
  downloadSlice,
  pinsSlice,
  preferencesSlice,
  snapshotSlice,
);

interface ThunkServices extends Omit<Services, 'storage'> {
  archive: Archive;
  /** Holds the download under way, so that a delete can abort it. */
  inFlight: { download?: AbortController };
}

export function createStore({ storage, ...services }: Services) {
  const extraArgument: ThunkServices = {
    ...services,
    archive: createArchive(storage),
    inFlight: {},
  };
  // The development checks would walk every team on every action.
  const ignoredPaths = [snapshotSlice.name];
  return configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: { ignoredPaths },
        serializableCheck: {
          ignoredPaths,
          ignoredActions: [restored.type, downloadSucceeded.type],
        },
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
