import { createHttpClient } from './httpClient';
import { openSocket } from './socket';

/** @typedef {import('./schema').components['schemas']} Schemas */

const FILE_TIMEOUT_MS = 120_000;

/**
 * Returns one function per endpoint, bound to `options.token`. Because each session has its own
 * instance, a request queued for one user can never carry another user's token.
 *
 * @param {{baseUrl: string, token?: string, signal?: AbortSignal, onServerTime?: Function}} options
 */
export function createApi(options) {
  const client = createHttpClient(options);

  return {
    requestEmailCode: (email) => client.post('/auth/email/request', { email }),

    /** @returns {Promise<Schemas['Session']>} */
    verifyEmailCode: (email, code) => client.post('/auth/email/verify', { email, code }),

    /** @type {(credential: Schemas['ProviderToken']) => Promise<Schemas['Session']>} */
    verifyOAuthToken: (credential) => client.post('/auth/oauth', credential),

    deleteSession: () => client.delete('/auth/session'),

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => client.get('/account'),

    /** @returns {Promise<Schemas['Account']>} */
    putAccountEmail: (email, code) => client.put('/account/email', { email, code }),

    deleteAccount: () => client.delete('/account'),

    /** @returns {Promise<Schemas['Change']>} */
    putRecord: ({ type, id, updatedAt, data }) =>
      client.put(`/records/${type}/${id}`, { updatedAt, data }),

    /** @returns {Promise<Schemas['Change']>} */
    deleteRecord: ({ type, id, updatedAt }) =>
      client.delete(`/records/${type}/${id}`, { params: { updatedAt } }),

    /** @returns {Promise<Schemas['ChangePage']>} */
    getChanges: (sinceRevision) => client.get('/records', { params: { sinceRevision } }),

    /** @param {Uint8Array} bytes Copied, because axios sends a view's whole underlying buffer. */
    putFile: (key, bytes) =>
      client.put(`/files/${key}`, new Uint8Array(bytes), {
        headers: { 'Content-Type': 'application/pdf' },
        timeout: FILE_TIMEOUT_MS,
      }),

    /** @returns {Promise<Uint8Array>} */
    getFile: (key) =>
      client
        .get(`/files/${key}`, { responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS })
        .then((buffer) => new Uint8Array(buffer)),

    /** @returns {Promise<Schemas['EntitlementList']>} */
    getEntitlements: () => client.get('/entitlements'),

    /** @type {(purchase: Schemas['Receipt']) => Promise<Schemas['EntitlementList']>} */
    postEntitlement: ({ productId, receipt }) =>
      client.post('/entitlements', { productId, receipt }),

    /** @returns {Promise<Schemas['Monitor']>} */
    getMonitor: () => client.get('/monitor'),

    /** @type {(settings: Schemas['MonitorSettings']) => Promise<Schemas['Monitor']>} */
    putMonitor: (settings) => client.put('/monitor', settings),

    /** @returns {Promise<Schemas['Monitor']>} */
    postCheckIn: () => client.post('/monitor/check-in'),

    /** @returns {Promise<Schemas['NoticePreviewList']>} */
    getNotices: () => client.get('/monitor/notices'),

    /** @returns {Promise<Schemas['Monitor']>} */
    cancelUnsentNotices: () => client.delete('/monitor/notices'),

    /** @param {Schemas['Device']} device */
    putDevice: (deviceId, device) => client.put(`/devices/${deviceId}`, device),

    subscribeToChanges: (listeners) => openSocket(options, listeners),
  };
}
