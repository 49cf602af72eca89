import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { SignInError } from './SignInError';

const GOOGLE_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const FACEBOOK_ENDPOINT = 'https://www.facebook.com/dialog/oauth';

/** Opens the provider's page in the system browser and resolves to the redirect's parameters. */
async function requestAuthorization(authorizationEndpoint, config) {
  if (!config.clientId) throw new SignInError('provider_not_configured');
  // PKCE belongs to the code flow, and Google refuses its parameters in any other.
  const request = new AuthRequest({ ...config, state: randomUUID(), usePKCE: false });
  const { type, params } = await request.promptAsync(
    { authorizationEndpoint },
    // Without this option, iOS never returns from an HTTPS redirect.
    { preferUniversalLinks: true },
  );
  if (type === 'success') return params;
  throw new SignInError(type === 'error' ? 'sign_in_refused' : 'sign_in_cancelled');
}

async function requestGoogleCredential({ apiUrl, googleClientId }) {
  const nonce = randomUUID();
  const params = await requestAuthorization(GOOGLE_ENDPOINT, {
    clientId: googleClientId,
    // Google refuses custom schemes on Android. app.config.js claims this URL as an App Link.
    redirectUri: new URL('/auth/redirect', apiUrl).href,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  return { token: params.id_token, nonce };
}

async function requestFacebookCredential({ facebookAppId }) {
  const params = await requestAuthorization(FACEBOOK_ENDPOINT, {
    clientId: facebookAppId,
    redirectUri: `fb${facebookAppId}://authorize`,
    responseType: ResponseType.Token,
    scopes: ['public_profile', 'email'],
  });
  return { token: params.access_token };
}

/** `config` is `{apiUrl, googleClientId?, facebookAppId?}`. */
export function createOAuth(config) {
  return {
    /** Resolves to the `{token, nonce?}` of POST /auth/oauth, or rejects with SignInError. */
    requestCredential: (provider) =>
      provider === 'google' ? requestGoogleCredential(config) : requestFacebookCredential(config),
  };
}
