import { createSlice } from '@reduxjs/toolkit';

import { formatCalendarDate } from '../lib/dates';
import { createDeviceStorage } from '../sync/jsonStorage';

/** State that belongs to the phone and outlives a session. */
export const deviceSlice = createSlice({
  name: 'device',
  // themePreference: system, light or dark.
  // purchaserId: the user whose purchase the server has not recorded yet.
  // pushPermission: granted, denied, undetermined, or null until it is read.
  initialState: {
    currentDate: null,
    deviceId: null,
    purchaserId: null,
    pushPermission: null,
    themePreference: 'system',
  },
  reducers: {
    deviceChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectCurrentDate: (state) => state.currentDate,
    selectDeviceId: (state) => state.deviceId,
    selectPushPermission: (state) => state.pushPermission,
    selectThemePreference: (state) => state.themePreference,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectCurrentDate, selectDeviceId, selectPushPermission, selectThemePreference } =
  deviceSlice.selectors;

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
