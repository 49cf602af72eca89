import { createDeviceStorage } from '../sync/jsonStorage';
import { openSyncSession } from '../sync/syncSession';
import { accountChanged } from './accountSlice';
import { deviceChanged, refreshCurrentDate } from './deviceSlice';
import { recordsChanged } from './recordsSlice';
import { sessionEnded, sessionRestoreFailed, sessionStarted } from './sessionSlice';
import { syncStatusChanged } from './syncSlice';

function openSession(userId, token) {
  return async (dispatch, getState, context) => {
    context.syncSession = await openSyncSession({
      services: context.services,
      userId,
      token,
      listeners: {
        onRecordsChange: (records) => dispatch(recordsChanged(records)),
        onAccountChange: (account) => dispatch(accountChanged(account)),
        onStatusChange: (status) => dispatch(syncStatusChanged(status)),
        onSessionEnd: (error) => dispatch(handleSessionEnd(error)),
      },
    });
    return context.syncSession;
  };
}

/** Opens the stored session, if there is one, without waiting for the network. */
export function restoreSession() {
  return async (dispatch, getState, { services }) => {
    dispatch(refreshCurrentDate());
    try {
      const [{ values }, token] = await Promise.all([
        createDeviceStorage(services.asyncStorage).readAll(),
        services.tokenStore.readToken(),
      ]);
      const { userId, ...deviceValues } = Object.fromEntries(values);
      dispatch(deviceChanged(deviceValues));
      // The iOS keychain outlives a reinstall, so a token without `userId` is not a session.
      if (!userId || !token) {
        dispatch(sessionEnded());
        return;
      }
      const syncSession = await dispatch(openSession(userId, token));
      dispatch(syncStatusChanged({ hasPulled: syncSession.hasPulled() }));
      dispatch(sessionStarted());
      syncSession.requestFullSync();
    } catch {
      dispatch(sessionRestoreFailed());
    }
  };
}

/** Starts a session from the `{token, user}` of a sign-in response. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { services }) => {
    const deviceStorage = createDeviceStorage(services.asyncStorage);
    // In this order, an interruption never pairs one user's id with another user's token.
    await deviceStorage.removeValue('userId');
    await services.tokenStore.writeToken(token);
    await deviceStorage.writeValue('userId', user.id);
    const syncSession = await dispatch(openSession(user.id, token));
    dispatch(sessionStarted());
    syncSession.requestFullSync();
  };
}

/** Ends the session on this device. Unless `shouldDeleteData`, its queue waits for the same user. */
export function endSession({ shouldDeleteData, endReason }) {
  return async (dispatch, getState, context) => {
    const { services, syncSession } = context;
    if (!syncSession) return;
    context.syncSession = null;
    await syncSession.close();
    try {
      if (shouldDeleteData) await syncSession.deleteLocalData();
      await createDeviceStorage(services.asyncStorage).removeValue('userId');
      await services.tokenStore.deleteToken();
      await services.files.deleteTemporaryFiles();
    } finally {
      dispatch(sessionEnded(endReason));
    }
  };
}

function handleSessionEnd(apiError) {
  return apiError.status === 410
    ? endSession({ shouldDeleteData: true, endReason: 'accountDeleted' })
    : endSession({ shouldDeleteData: false, endReason: 'expired' });
}

/** Resolves to the result of `sendRequest(api)`. A 401 or 410 ends the session, then rejects. */
export function callApi(sendRequest) {
  return async (dispatch, getState, { syncSession }) => {
    try {
      return await sendRequest(syncSession.api);
    } catch (error) {
      if (error.isSessionEnded) await dispatch(handleSessionEnd(error));
      throw error;
    }
  };
}

/** Syncs records, files and the account. Never rejects: a failure is reported in the sync slice. */
export function requestSync() {
  return (dispatch, getState, { syncSession }) => syncSession?.requestFullSync();
}
