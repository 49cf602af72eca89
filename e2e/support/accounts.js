import { randomUUID } from 'node:crypto';

import { createApi } from '../../src/api/createApi';
import { buildPlan, convertPlanToRecords } from '../../test/builders';
import { API_URL } from './environment';

export function createEmailAddress(name = 'planner') {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the dev server's OAuth verifier. Returns `{token, user, api}`. */
export async function createSession(email) {
  const { token, user } = await createApi({ baseUrl: API_URL }).verifyOAuthToken({
    provider: 'google',
    token: email,
  });
  return { token, user, api: createApi({ baseUrl: API_URL, token }) };
}

/** Creates an account that holds `plan` on the real server. Returns `{email, api}`. */
export async function createAccount(plan = buildPlan()) {
  const email = createEmailAddress();
  const { api } = await createSession(email);
  for (const record of convertPlanToRecords(plan)) {
    await api.putRecord({ ...record, updatedAt: new Date().toISOString() });
  }
  return { email, api };
}

/** Opens the app in `page` as a device that is signed in to `account`. */
export async function openSignedInApp(page, { email }) {
  const { token, user } = await createSession(email);
  // An empty page on the app's origin gives access to its localStorage before the app starts.
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/empty');
  await page.evaluate(
    ([sessionToken, userId]) => {
      localStorage.setItem('heirwell.sessionToken', sessionToken);
      localStorage.setItem('heirwell:v1:device:userId', JSON.stringify(userId));
    },
    [token, user.id],
  );
  await page.goto('/');
}

/** Returns the messages that the dev server has sent to `recipient`, oldest first. */
export async function listMessages(recipient) {
  const messages = await (await fetch(`${API_URL}/dev/messages`)).json();
  return messages.filter((message) => message.to === recipient);
}
