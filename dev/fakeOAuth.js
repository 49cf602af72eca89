import { REQUEST_TIMEOUT_MS } from '../src/api/httpClient';
import { SignInError } from '../src/services/SignInError';

// The dev server accepts any token, and a token that is an address becomes its user's address.
const TEST_TOKENS = { google: 'google-tester@example.com', facebook: 'facebook-tester' };

/** What each dev entry shows in place of the provider's sign-in page. */
export const SIGN_IN_PROMPT = {
  title: 'Test sign-in',
  message: 'No real account is used. Choose what the provider answers.',
  choices: [
    { outcome: 'succeed', label: 'Succeed' },
    { outcome: 'refuse', label: 'Refuse' },
    { outcome: 'hang', label: 'Hang' },
    { outcome: 'cancel', label: 'Cancel' },
  ],
};

/** An OAuth adapter with one test user per provider. `chooseOutcome()` answers SIGN_IN_PROMPT. */
export function createFakeOAuth(chooseOutcome) {
  return {
    async requestCredential(provider) {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') throw new SignInError('sign_in_cancelled');
      if (outcome === 'refuse') throw new SignInError('sign_in_refused');
      if (outcome === 'hang') {
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        throw new SignInError('timeout');
      }
      return { token: TEST_TOKENS[provider] };
    },
  };
}
