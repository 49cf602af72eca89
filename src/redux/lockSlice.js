import { createSlice } from '@reduxjs/toolkit';

import { selectProfile } from './recordSelectors';
import { sessionEnded } from './sessionSlice';

// Android's print call resolves before its dialog sends the app to the background.
const EXEMPTION_EXTENSION_MS = 2000;
// A phone left on the share sheet must not stay unlocked indefinitely.
const MAX_EXEMPT_BACKGROUND_MS = 5 * 60_000;

export const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    isAuthenticated: false,
    exemptionCount: 0,
    exemptionEndTime: null,
    exemptBackgroundTime: null,
  },
  reducers: {
    userAuthenticated(state) {
      state.isAuthenticated = true;
    },
    exemptionStarted(state) {
      state.exemptionCount += 1;
    },
    exemptionEnded(state, { payload: time }) {
      state.exemptionCount -= 1;
      state.exemptionEndTime = time;
    },
    appBackgrounded(state, { payload: time }) {
      const isExempt =
        state.exemptionCount > 0 ||
        isWithinDuration(state.exemptionEndTime, time, EXEMPTION_EXTENSION_MS);
      if (isExempt) state.exemptBackgroundTime = time;
      else state.isAuthenticated = false;
    },
    appForegrounded(state, { payload: time }) {
      if (state.exemptBackgroundTime === null) return;
      if (!isWithinDuration(state.exemptBackgroundTime, time, MAX_EXEMPT_BACKGROUND_MS)) {
        state.isAuthenticated = false;
      }
      state.exemptBackgroundTime = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.isAuthenticated = false;
    }),
});

export const { userAuthenticated, appBackgrounded, appForegrounded } = lockSlice.actions;
const { exemptionStarted, exemptionEnded } = lockSlice.actions;

// A clock that was set back counts as expired.
function isWithinDuration(startTime, time, durationMs) {
  return startTime !== null && time >= startTime && time - startTime <= durationMs;
}

export const selectIsLockEnabled = (state) => Boolean(selectProfile(state)?.biometricLock);
export const selectIsLocked = (state) => selectIsLockEnabled(state) && !state.lock.isAuthenticated;

/**
 * Resolves to the result of `asyncAction()`, which opens system UI such as the share sheet.
 * Android reports that UI as a move to the background, which would otherwise lock the app.
 */
export function runWithoutLock(asyncAction) {
  return async (dispatch, getState, { services }) => {
    dispatch(exemptionStarted());
    try {
      return await asyncAction();
    } finally {
      dispatch(exemptionEnded(services.clock.getTime()));
    }
  };
}
