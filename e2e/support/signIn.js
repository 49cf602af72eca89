import { listMessages } from './accounts';
import { expect, fillField, pressButton, selectDate } from './test';

/** Waits for the code form and resolves to the latest code sent to `email`. */
export async function readCode(page, email) {
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  const messages = await listMessages(email);
  return /\b\d{6}\b/.exec(messages.at(-1).text)[0];
}

/** On an e-mail form, has a code sent to `email` and resolves to that code. */
export async function requestCode(page, email) {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  return readCode(page, email);
}

export async function signInByEmail(page, email) {
  await pressButton(page, 'Continue with e-mail');
  await fillField(page, 'Six-digit code', await requestCode(page, email));
}

/** Fills the profile form as a married planner in Colorado. */
export async function fillProfileForm(page) {
  await fillField(page, 'Full legal name', 'Elena Moreno');
  await selectDate(page, 'Date of birth', '1986-05-17');
  await pressButton(page, 'State or region');
  await page.getByRole('radio', { name: 'Colorado' }).click();
  await page.getByRole('radio', { name: 'Married' }).click();
}

export async function completeOnboarding(page) {
  await fillProfileForm(page);
  await pressButton(page, 'Continue');
}
