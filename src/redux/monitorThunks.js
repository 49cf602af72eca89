import { Mutex } from 'async-mutex';

import { getMonitorSettings } from '../lib/monitor';
import { requestPushPermission } from './pushThunks';
import { callApi } from './sessionThunks';

// PUT /monitor replaces every setting, so concurrent writes would undo each other.
const writeMutex = new Mutex();

// A write is never queued: each counts as a check-in, which must not arrive after a death.
function writeMonitor(sendRequest) {
  return (dispatch, getState, { syncSession }) =>
    writeMutex.runExclusive(async () => {
      try {
        await syncSession.updateAccount({ monitor: await dispatch(callApi(sendRequest)) });
      } catch (error) {
        // A refusal means that the cache is stale, and a timed-out write may have been applied.
        syncSession.requestFullSync();
        throw error;
      }
    });
}

// Starts from the server's settings, so that a stale cache cannot turn monitoring off.
function changeSettings(getChanges) {
  return writeMonitor(async (api) => {
    const monitor = await api.getMonitor();
    return api.putMonitor(getMonitorSettings({ ...monitor, ...getChanges(monitor) }));
  });
}

export const sendCheckIn = () => writeMonitor((api) => api.postCheckIn());

export const cancelUnsentNotices = () => writeMonitor((api) => api.cancelUnsentNotices());

/** `schedule` holds intervalDays or graceDays. */
export const saveSchedule = (schedule) => changeSettings(() => schedule);

export const disableMonitoring = () => changeSettings(() => ({ enabled: false }));

export function enableMonitoring() {
  return async (dispatch) => {
    await dispatch(requestPushPermission());
    await dispatch(changeSettings(() => ({ enabled: true })));
  };
}

/** Replaces the verifier that has `verifier.id`, or adds one. */
export function saveVerifier(verifier) {
  return changeSettings(({ verifiers }) => ({
    verifiers: verifiers.some(({ id }) => id === verifier.id)
      ? verifiers.map((other) => (other.id === verifier.id ? verifier : other))
      : [...verifiers, verifier],
  }));
}

export function removeVerifier(verifierId) {
  return changeSettings(({ verifiers }) => ({
    verifiers: verifiers.filter(({ id }) => id !== verifierId),
  }));
}

export const loadNoticePreviews = () => callApi(async (api) => (await api.getNotices()).notices);
