import { createSlice } from '@reduxjs/toolkit';

import { selectProfile } from './recordSelectors';

// Android's print call resolves at once, before its dialog sends the app to the background.
const MIN_EXEMPTION_MS = 3000;
// A phone that is left on the share sheet must not stay unlocked indefinitely.
const MAX_EXEMPT_BACKGROUND_MS = 5 * 60_000;

// False when the clock was set back, so that changing it cannot extend an exemption.
function isWithinDuration(startTime, time, durationMs) {
  return time >= startTime && time - startTime <= durationMs;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    isAuthenticated: false,
    // True at launch and on each return, when the system prompt opens without a tap.
    isPromptDue: true,
    exemptionCount: 0,
    exemptionStartTime: 0,
    // `{startTime, isExempt}` while the app is in the background.
    background: null,
  },
  reducers: {
    promptOpened(state) {
      state.isPromptDue = false;
    },
    userAuthenticated(state) {
      state.isAuthenticated = true;
      state.exemptionStartTime = 0;
    },
    exemptionStarted(state, { payload: time }) {
      state.exemptionCount += 1;
      state.exemptionStartTime = time;
    },
    exemptionEnded(state) {
      state.exemptionCount -= 1;
    },
    appBackgrounded(state, { payload: time }) {
      const isExempt =
        state.exemptionCount > 0 ||
        isWithinDuration(state.exemptionStartTime, time, MIN_EXEMPTION_MS);
      state.background = { startTime: time, isExempt };
      if (isExempt) return;
      state.isAuthenticated = false;
      state.isPromptDue = false;
    },
    appForegrounded(state, { payload: time }) {
      if (!state.background) return;
      const { startTime, isExempt } = state.background;
      state.background = null;
      if (isExempt && isWithinDuration(startTime, time, MAX_EXEMPT_BACKGROUND_MS)) return;
      state.isAuthenticated = false;
      state.isPromptDue = true;
    },
  },
  selectors: {
    selectIsPromptDue: (state) => state.isPromptDue,
  },
});

const { exemptionStarted, exemptionEnded } = lockSlice.actions;
export const { promptOpened, userAuthenticated, appBackgrounded, appForegrounded } =
  lockSlice.actions;

export const { selectIsPromptDue } = lockSlice.selectors;
export const selectIsLockEnabled = (state) => Boolean(selectProfile(state)?.biometricLock);
export const selectIsLocked = (state) => selectIsLockEnabled(state) && !state.lock.isAuthenticated;

/**
 * Resolves to the result of `asyncAction()`, which opens system UI such as the share sheet.
 * Android reports that UI as a move to the background, which would otherwise lock the app.
 */
export function runWithoutLock(asyncAction) {
  return async (dispatch, getState, { services }) => {
    dispatch(exemptionStarted(services.clock.getTime()));
    try {
      return await asyncAction();
    } finally {
      dispatch(exemptionEnded());
    }
  };
}
