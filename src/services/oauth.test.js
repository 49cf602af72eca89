import { openAuthSessionAsync } from 'expo-web-browser';

import { createOAuth } from './oauth';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const API_URL = 'https://api.example.com';
const oauth = createOAuth({ apiUrl: API_URL, googleClientId: 'google-id', facebookAppId: '1234' });

function getRequestParameters() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

/** Has the browser return to the app with the request's `state` and `parameters`. */
function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const fragment = new URLSearchParams({ state: getRequestParameters().state, ...parameters });
    return { type: 'success', url: `${redirectUri}#${fragment}` };
  });
}

describe('Google', () => {
  beforeEach(() => mockRedirect({ id_token: 'id-token' }));

  it('resolves to the ID token and the nonce that it sent', async () => {
    const credential = await oauth.requestCredential('google');

    expect(credential).toEqual({ token: 'id-token', nonce: getRequestParameters().nonce });
  });

  it("requests an ID token with a redirect to the API's host", async () => {
    await oauth.requestCredential('google');

    expect(getRequestParameters()).toEqual({
      client_id: 'google-id',
      redirect_uri: 'https://api.example.com/auth/redirect',
      response_type: 'id_token',
      scope: 'openid email',
      prompt: 'select_account',
      nonce: expect.any(String),
      state: expect.any(String),
    });
  });

  it('has the browser return through a universal link', async () => {
    await oauth.requestCredential('google');

    expect(openAuthSessionAsync.mock.lastCall[2]).toEqual({ preferUniversalLinks: true });
  });

  it('uses a new nonce for each attempt', async () => {
    const firstCredential = await oauth.requestCredential('google');
    const secondCredential = await oauth.requestCredential('google');

    expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
  });
});

describe('Facebook', () => {
  beforeEach(() => mockRedirect({ access_token: 'access-token' }));

  it('resolves to the access token', async () => {
    expect(await oauth.requestCredential('facebook')).toEqual({ token: 'access-token' });
  });

  it("redirects to the scheme of the app's id", async () => {
    await oauth.requestCredential('facebook');

    expect(getRequestParameters().redirect_uri).toBe('fb1234://authorize');
  });
});

describe.each(['google', 'facebook'])('failures of %s', (provider) => {
  const expectErrorCode = (code, adapter = oauth) =>
    expect(adapter.requestCredential(provider)).rejects.toMatchObject({ code });

  it.each(['cancel', 'dismiss'])('reports a browser result of %s as cancelled', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    await expectErrorCode('sign_in_cancelled');
  });

  it('reports denied consent as refused', async () => {
    mockRedirect({ error: 'access_denied' });

    await expectErrorCode('sign_in_refused');
  });

  it("refuses a redirect that carries another request's state", async () => {
    mockRedirect({ state: 'other', id_token: 'id-token', access_token: 'access-token' });

    await expectErrorCode('sign_in_refused');
  });

  it('reports a build without a client id as not configured', async () => {
    await expectErrorCode('provider_not_configured', createOAuth({ apiUrl: API_URL }));
  });

  it('rejects when no browser opens', async () => {
    openAuthSessionAsync.mockRejectedValue(new Error('No matching activity'));

    await expect(oauth.requestCredential(provider)).rejects.toThrow('No matching activity');
  });
});
