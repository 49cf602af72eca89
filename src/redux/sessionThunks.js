import { SaveError } from '../sync/SaveError';
import {
  deleteStoredSession,
  loadStoredSession,
  wipeStoredSession,
  writeStoredSession,
} from '../sync/storedSession';
import { openSyncSession } from '../sync/syncSession';
import { accountChanged } from './accountSlice';
import { deviceChanged, refreshCurrentDate } from './deviceSlice';
import { recordsChanged } from './recordsSlice';
import { sessionEnded, sessionRestoreFailed, sessionStarted } from './sessionSlice';
import { syncStatusChanged } from './syncSlice';

/** Takes a thunk's extra argument. A thunk can outlive the session in which it started. */
export function requireSyncSession({ syncSession }) {
  if (!syncSession) throw new SaveError('unauthorized');
  return syncSession;
}

function openSession({ userId, token }) {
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
  return (dispatch, getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      if (context.syncSession) return;
      dispatch(refreshCurrentDate());
      try {
        const { session, deviceValues } = await loadStoredSession(context.services);
        dispatch(deviceChanged(deviceValues));
        if (!session) {
          dispatch(sessionEnded());
          return;
        }
        const syncSession = await dispatch(openSession(session));
        dispatch(syncStatusChanged({ hasPulled: syncSession.hasPulled() }));
        dispatch(sessionStarted());
        syncSession.requestFullSync();
      } catch {
        dispatch(sessionRestoreFailed());
      }
    });
}

/** Starts a session from the `{token, user}` of a sign-in response, unless one is open. */
export function startSession({ token, user }) {
  return (dispatch, getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      if (context.syncSession) return;
      const session = { userId: user.id, token };
      await writeStoredSession(context.services, session);
      const syncSession = await dispatch(openSession(session));
      dispatch(sessionStarted());
      syncSession.requestFullSync();
    });
}

/** Stops syncing and keeps the stored session, which `restoreSession` opens again. */
export function suspendSession() {
  return (dispatch, getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      await context.syncSession?.close();
      context.syncSession = null;
    });
}

/** Ends the session on this device. Unless `shouldDeleteData`, its queue waits for the same user. */
export function endSession({ shouldDeleteData, endReason }) {
  return async (dispatch, getState, context) => {
    const { services, sessionMutex, syncSession } = context;
    if (!syncSession) return;
    await sessionMutex.runExclusive(async () => {
      await syncSession.close();
      if (shouldDeleteData) await wipeStoredSession(services, syncSession.userId);
      else await deleteStoredSession(services);
      context.syncSession = null;
      dispatch(sessionEnded(endReason));
    });
  };
}

function handleSessionEnd(apiError) {
  return apiError.status === 410
    ? endSession({ shouldDeleteData: true, endReason: 'accountDeleted' })
    : endSession({ shouldDeleteData: false, endReason: 'expired' });
}

/** Resolves to the result of `sendRequest(api)`. A 401 or 410 ends the session, then rejects. */
export function callApi(sendRequest) {
  return async (dispatch, getState, context) => {
    try {
      return await sendRequest(requireSyncSession(context).api);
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
