import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { accountSlice } from './accountSlice';
import { billingSlice } from './billingSlice';
import { deviceSlice } from './deviceSlice';
import { lockSlice } from './lockSlice';
import { recordsSlice } from './recordsSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

/**
 * Thunks receive `{services, syncSession, sessionMutex}`. `syncSession` is null while nobody is
 * signed in, and only the holder of `sessionMutex` replaces it.
 */
export function createStore(services) {
  return configureStore({
    reducer: combineSlices(
      accountSlice,
      billingSlice,
      deviceSlice,
      lockSlice,
      recordsSlice,
      sessionSlice,
      syncSlice,
    ),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, syncSession: null, sessionMutex: new Mutex() } },
        // Both checks traverse every record on every action, and print state values on failure.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
