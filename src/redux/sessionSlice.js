import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // status: restoring, restoreFailed, signedOut or signedIn.
  // endReason: why the last session ended without the user asking: expired or accountDeleted.
  initialState: { status: 'restoring', endReason: null },
  reducers: {
    sessionStarted: () => ({ status: 'signedIn', endReason: null }),
    sessionEnded: (state, { payload: endReason = null }) => ({ status: 'signedOut', endReason }),
    sessionRestoreFailed: () => ({ status: 'restoreFailed', endReason: null }),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed } = sessionSlice.actions;
export const { selectSessionStatus, selectSessionEndReason } = sessionSlice.selectors;
