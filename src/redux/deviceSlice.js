import { createSlice } from '@reduxjs/toolkit';

import { formatCalendarDate } from '../lib/dates';
import { createDeviceStorage } from '../sync/jsonStorage';

/** State that belongs to the phone and outlives a session. */
export const deviceSlice = createSlice({
  name: 'device',
  // themePreference: system, light or dark.
  // purchaserId: the user whose purchase the server has not recorded yet.
  initialState: { currentDate: null, purchaserId: null, themePreference: 'system' },
  reducers: {
    deviceChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectCurrentDate: (state) => state.currentDate,
    selectThemePreference: (state) => state.themePreference,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectCurrentDate, selectThemePreference } = deviceSlice.selectors;

export function refreshCurrentDate() {
  return (dispatch, getState, { services }) => {
    dispatch(deviceChanged({ currentDate: formatCalendarDate(services.clock.getTime()) }));
  };
}

export function saveThemePreference(themePreference) {
  return async (dispatch, getState, { services }) => {
    await createDeviceStorage(services.asyncStorage).writeValue('themePreference', themePreference);
    dispatch(deviceChanged({ themePreference }));
  };
}
