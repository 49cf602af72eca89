import { createDeviceStorage } from '../sync/jsonStorage';
import { deviceChanged, selectDeviceId, selectPushPermission } from './deviceSlice';
import { runWithoutLock } from './lockSlice';
import { callApi } from './sessionThunks';

function getOrCreateDeviceId() {
  return async (dispatch, getState, { services }) => {
    if (!selectDeviceId(getState())) {
      const deviceId = services.createId();
      dispatch(deviceChanged({ deviceId }));
      await createDeviceStorage(services.asyncStorage).writeValue('deviceId', deviceId);
    }
    return selectDeviceId(getState());
  };
}

export function requestPushPermission() {
  return async (dispatch, getState, { services }) => {
    const pushPermission = await dispatch(runWithoutLock(services.push.requestPermission));
    dispatch(deviceChanged({ pushPermission }));
  };
}

function refreshPushPermission() {
  return async (dispatch, getState, { services }) => {
    dispatch(deviceChanged({ pushPermission: await services.push.getPermission() }));
  };
}

export function openPushSettings() {
  return async (dispatch, getState, { services }) => {
    await dispatch(runWithoutLock(services.push.openSettings));
    await dispatch(refreshPushPermission());
  };
}

/** Tells the server whether a push reaches this phone. If none does, it sends e-mail. */
export function registerDevice() {
  return async (dispatch, getState, { services }) => {
    await dispatch(refreshPushPermission());
    const pushPermission = selectPushPermission(getState());
    const pushToken = pushPermission === 'granted' ? await services.push.getToken() : null;
    const deviceId = await dispatch(getOrCreateDeviceId());
    await dispatch(callApi((api) => api.putDevice(deviceId, { pushToken, pushPermission })));
  };
}
