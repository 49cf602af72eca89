import { ApiError } from '../../src/api/ApiError';
import { createAccountEndpoints } from './accountEndpoints';
import { createAuthEndpoints, createSession, findOrCreateEmailAccount } from './authEndpoints';
import { createMonitorEndpoints } from './monitorEndpoints';

// Values cross the boundary as JSON does over HTTP, so the two sides share no object.
function copyValue(value) {
  return value === undefined || ArrayBuffer.isView(value)
    ? value
    : JSON.parse(JSON.stringify(value));
}

/** An in-memory stand-in for the server. `createApi` has the interface of src/api/createApi.js. */
export function createFakeServer(clock) {
  const database = {
    clock,
    accounts: [],
    accountsByToken: new Map(),
    codesByEmail: new Map(),
    sessionCount: 0,
  };

  function createApi({ token, signal, onServerTime } = {}) {
    function getAccount() {
      const account = database.accountsByToken.get(token);
      if (!account) throw new ApiError({ status: 401, code: 'unauthorized' });
      if (account.isDeleted) throw new ApiError({ status: 410, code: 'account_deleted' });
      return account;
    }

    function createRequestFunction(endpointName, handleRequest) {
      return async (...parameters) => {
        if (!server.isReachable || signal?.aborted) throw new ApiError({ code: 'unreachable' });
        server.onRequest(endpointName, ...parameters);
        const response = handleRequest(...parameters.map(copyValue));
        onServerTime?.(clock.getTime());
        return copyValue(response);
      };
    }

    function subscribeToChanges({ onChange }) {
      const changeListeners = database.accountsByToken.get(token)?.changeListeners;
      changeListeners?.add(onChange);
      signal.addEventListener('abort', () => changeListeners?.delete(onChange));
    }

    const endpoints = {
      ...createAuthEndpoints(database),
      ...createAccountEndpoints({ database, token, getAccount }),
      ...createMonitorEndpoints({ database, getAccount }),
    };
    const requestFunctions = Object.entries(endpoints).map(([name, handleRequest]) => [
      name,
      createRequestFunction(name, handleRequest),
    ]);
    return { ...Object.fromEntries(requestFunctions), subscribeToChanges };
  }

  const server = {
    isReachable: true,
    /** Receives `(endpointName, ...parameters)`. A test replaces it to record or fail requests. */
    onRequest() {},
    createApi,
    getEmailCode: (email) => database.codesByEmail.get(email),
    getAccount: (email) => findOrCreateEmailAccount(database, email),
    createSession: (email) => createSession(database, findOrCreateEmailAccount(database, email)),
    revokeSessions: () => database.accountsByToken.clear(),
  };
  return server;
}
