import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { billingSlice } from './billingSlice';
import { deviceSlice } from './deviceSlice';
import { lockSlice } from './lockSlice';
import { recordsSlice } from './recordsSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

/** Thunks receive `{services, syncSession}`; `syncSession` is null while nobody is signed in. */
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
        thunk: { extraArgument: { services, syncSession: null } },
        // Both checks traverse every record on every action, and print state values on failure.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
