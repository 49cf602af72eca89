import { readFile } from 'node:fs/promises';

import familyPlan from '../../dev/plans/family-colorado.json';
import { parseExportFile } from '../../dev/render/exportFile';
import { createApi } from '../../src/api/createApi';
import { createAccount, createEmailAddress, openSignedInApp } from '../support/accounts';
import { API_URL } from '../support/environment';
import { completeOnboarding, requestCode } from '../support/signIn';
import { expect, expectAccessible, fillField, openTab, pressButton, test } from '../support/test';

async function expectScreen(page, heading) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await expectAccessible(page);
}

function confirmDialog(page, name) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Returns the keys of the records, the token and the PDF directories that the device holds. */
function listStorageKeys(page) {
  return page.evaluate(async () => [...Object.keys(localStorage), ...(await caches.keys())]);
}

async function openSettings(page, account) {
  await openSignedInApp(page, account);
  await openTab(page, 'Settings');
}

test('a new planner signs in by e-mail and completes Onboarding', async ({ page }) => {
  await page.goto('/');
  await expectScreen(page, 'Your will, free, in minutes');
  await pressButton(page, 'Continue with e-mail');
  await expectScreen(page, 'What’s your e-mail?');
  const code = await requestCode(page, createEmailAddress());
  await expectAccessible(page);

  await page.keyboard.type(code);
  await expectScreen(page, 'First, about you');
  await completeOnboarding(page);
  await openTab(page, 'Settings');

  await expect(page.getByText('Colorado · Married')).toBeVisible();
  await expectAccessible(page);
});

test('provider sign-in recovers from cancellation, refusal and a timeout', async ({ page }) => {
  const pressRetry = (message) =>
    page.getByRole('button', { name: new RegExp(`${message}.*Retry`) }).click();
  await page.goto('/');

  await pressButton(page, 'Continue with Facebook');
  await pressButton(page, 'Cancel');
  await expectAccessible(page);
  await pressRetry('Sign-in was canceled');
  await pressButton(page, 'Refuse');
  await pressRetry('That sign-in wasn’t approved');

  // A handler that never answers leaves the request to the client's timeout.
  await page.route('**/auth/oauth', () => {}, { times: 1 });
  await pressButton(page, 'Succeed');
  await pressRetry('That took too long');
  await pressButton(page, 'Succeed');

  await expect(page.getByRole('heading', { name: 'First, about you' })).toBeVisible();
});

test('a planner changes their address with a mailed code', async ({ page }) => {
  const account = await createAccount();
  const newEmail = createEmailAddress();
  await openSettings(page, account);

  await page.getByRole('button', { name: account.email }).click();
  await fillField(page, 'Six-digit code', await requestCode(page, newEmail));

  await expect(page.getByRole('button', { name: newEmail })).toBeVisible();
});

test('the export is a file that the render command reads', async ({ page }) => {
  await openSettings(page, await createAccount(familyPlan));
  await page.getByRole('button', { name: 'Export my data' }).click();
  await expectScreen(page, 'Take your plan with you');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);

  const { plan } = parseExportFile(await readFile(await download.path(), 'utf8'));
  expect(plan.profile.legalName).toBe('Elena Sofía Moreno');
});

test('signing out wipes the device and revokes its token', async ({ page }) => {
  await openSettings(page, await createAccount(familyPlan));
  const token = await page.evaluate(() => localStorage.getItem('heirwell.sessionToken'));

  await pressButton(page, 'Sign out');
  await expectScreen(page, 'Sign out?');
  await Promise.all([page.waitForResponse('**/auth/session'), confirmDialog(page, 'Sign out')]);

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  expect(await listStorageKeys(page)).toEqual([]);
  await expect(createApi({ baseUrl: API_URL, token }).getAccount()).rejects.toMatchObject({
    status: 401,
  });
});

test('deleting the account wipes a second device', async ({ page, secondPage }) => {
  const account = await createAccount(familyPlan);
  await openSettings(secondPage, account);
  await openSettings(page, account);

  await pressButton(page, 'Delete account');
  await expectScreen(page, 'This erases everything');
  await pressButton(page, 'Delete my account');
  await confirmDialog(page, 'Delete');

  for (const devicePage of [page, secondPage]) {
    await expect(devicePage.getByText('Your account was deleted')).toBeVisible();
    expect(await listStorageKeys(devicePage)).toEqual([]);
  }
});
