import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

const initialState = { user: null, entitlements: [], monitor: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectUser: (state) => state.user,
    selectEntitlements: (state) => state.entitlements,
    selectMonitor: (state) => state.monitor,
  },
});

export const { accountChanged } = accountSlice.actions;
export const { selectUser, selectEntitlements, selectMonitor } = accountSlice.selectors;
