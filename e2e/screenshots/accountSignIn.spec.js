import { createAccount, createEmailAddress, openSignedInApp } from '../support/accounts';
import { fillProfileForm, requestCode, signInByEmail } from '../support/signIn';
import { fillField, pressButton, selectDate } from '../support/test';
import { test } from './capture';

test('Welcome', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByText('Your will, free, in minutes').waitFor();
  await captureScreen('welcome');

  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Hang');
  await captureScreen('welcome-loading');

  await page.getByText('That took too long').waitFor();
  await captureScreen('welcome-failed');

  await page.evaluate(() => {
    localStorage.setItem('heirwell.sessionToken', 'expired');
    localStorage.setItem('heirwell:v1:device:userId', '"planner"');
  });
  await page.reload();
  await page.getByText('Please sign in again').waitFor();
  await captureScreen('welcome-expired');
});

test('e-mail address', async ({ page, captureScreen }) => {
  await page.goto('/');
  await pressButton(page, 'Continue with e-mail');
  await captureScreen('sign-in-email');

  await page.route('**/auth/email/request', (route) => route.abort(), { times: 1 });
  await fillField(page, 'E-mail address', 'elena@example.com');
  await pressButton(page, 'Send code');
  await captureScreen('sign-in-email-failed');
});

test('code', async ({ page, captureScreen }) => {
  await page.goto('/');
  await pressButton(page, 'Continue with e-mail');
  const code = await requestCode(page, createEmailAddress('elena'));
  await fillField(page, 'Six-digit code', '402');
  await captureScreen('sign-in-code');

  await fillField(page, 'Six-digit code', code === '000000' ? '111111' : '000000');
  await captureScreen('sign-in-code-invalid');
});

test('first sync', async ({ page, captureScreen }) => {
  await page.route('**/records?*', () => {});
  await openSignedInApp(page, await createAccount());
  await page.getByText('Getting things ready').waitFor();
  await captureScreen('first-sync');

  await page.getByText('We couldn’t load your plan').waitFor();
  await captureScreen('first-sync-failed');
});

test('Onboarding', async ({ page, captureScreen }) => {
  await page.goto('/');
  await signInByEmail(page, createEmailAddress('elena'));
  await page.getByText('First, about you').waitFor();
  await captureScreen('onboarding');

  await pressButton(page, 'Continue');
  await captureScreen('onboarding-invalid');

  await fillProfileForm(page);
  await captureScreen('onboarding-full');

  await selectDate(page, 'Date of birth', '2020-01-01');
  await pressButton(page, 'State or region, Colorado');
  await captureScreen('onboarding-regions');

  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await captureScreen('onboarding-ineligible');
});
