import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

// failure: null, offline, storage or unexpected.
const initialState = { failure: null, hasPulled: false, rejections: [], wasRepaired: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectSyncFailure: (state) => state.failure,
    selectHasPulled: (state) => state.hasPulled,
    selectRejections: (state) => state.rejections,
    selectWasStorageRepaired: (state) => state.wasRepaired,
  },
});

export const { syncStatusChanged } = syncSlice.actions;
export const { selectSyncFailure, selectHasPulled, selectRejections, selectWasStorageRepaired } =
  syncSlice.selectors;
