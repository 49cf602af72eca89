import { buildExportFile } from '../lib/exportFile';
import { selectEntitlements, selectMonitor } from './accountSlice';
import { selectPlan } from './recordSelectors';
import { callApi, endSession, requireSyncSession } from './sessionThunks';

export function confirmAccountEmail(email, code) {
  return async (dispatch, getState, { syncSession }) => {
    const { user } = await dispatch(callApi((api) => api.putAccountEmail(email, code)));
    await syncSession.updateAccount({ user });
  };
}

/** Tries to send every pending record and PDF, and resolves to the count that remains. */
export function flushPendingItems() {
  return async (dispatch, getState, { syncSession }) => {
    if (syncSession.countPendingItems() > 0) await syncSession.requestFullSync();
    return syncSession.countPendingItems();
  };
}

/** Deletes the user's data from this device, pending items included, and revokes the token. */
export function signOut() {
  return async (dispatch, getState, context) => {
    const api = context.services.createApi({ token: requireSyncSession(context).token });
    // Revoking first would let a running sync get a 401, which ends the session without a wipe.
    await dispatch(endSession({ shouldDeleteData: true }));
    // Signing out works offline: the only copy of the token is deleted, and the server expires it.
    await Promise.allSettled([api.deleteSession()]);
  };
}

export function deleteAccount() {
  return async (dispatch) => {
    await dispatch(callApi((api) => api.deleteAccount()));
    await dispatch(endSession({ shouldDeleteData: true, endReason: 'accountDeleted' }));
  };
}

/** Builds the export file and dispatches `deliverFile(file)`, a thunk of fileThunks.js. */
export function exportData(deliverFile) {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const file = buildExportFile({
      plan: selectPlan(state),
      monitor: selectMonitor(state),
      entitlements: selectEntitlements(state),
      time: services.clock.getTime(),
    });
    return dispatch(deliverFile(file));
  };
}
