import { createFakeServer } from '../../dev/fakeApi';
import { createApi } from '../../src/api/createApi';
import { listMessages } from '../support/accounts';
import { API_URL } from '../support/environment';

// Jest tests run against the in-memory stand-in, so it must behave as the real server does.
export const SERVERS = {
  'the in-memory stand-in': createFakeServer({ getTime: Date.now }),
  'the real server': {
    createApi: (options) => createApi({ ...options, baseUrl: API_URL }),
    getEmailCode: async (email) => /\b\d{6}\b/.exec((await listMessages(email)).at(-1).text)[0],
  },
};

/** Signs in with a mailed code. Resolves to `{token, user}`. */
export async function signIn(server, email) {
  await server.createApi().requestEmailCode(email);
  return server.createApi().verifyEmailCode(email, await server.getEmailCode(email));
}
