import familyPlan from '../../dev/plans/family-colorado.json';
import { buildPlan, buildProfile } from '../../test/builders';
import { createAccount, createEmailAddress, openSignedInApp } from '../support/accounts';
import { API_URL } from '../support/environment';
import { requestCode } from '../support/signIn';
import { fillField, openTab, pressButton } from '../support/test';
import { test } from './capture';

const LONG_NAME =
  'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley de la Santísima Trinidad V';

const ROW_NAMES_BY_SCREEN = {
  'settings-profile': /^Profile Colorado/,
  'settings-email': /^E-mail/,
  'settings-export': /^Export my data/,
  'settings-privacy': /^What we store/,
  'settings-legal': /^Legal notice/,
};

async function openSettings(page, plan) {
  await openSignedInApp(page, await createAccount(plan));
  await openTab(page, 'Settings');
  await page.getByText(/^Member since/).waitFor();
}

test('Settings and its screens', async ({ page, captureScreen }) => {
  await openSettings(page, familyPlan);
  await captureScreen('settings');

  for (const [screenName, name] of Object.entries(ROW_NAMES_BY_SCREEN)) {
    await page.getByRole('button', { name }).click();
    await captureScreen(screenName);
    await pressButton(page, 'Go back');
  }
});

test('editing the profile and the e-mail address', async ({ page, captureScreen }) => {
  await openSettings(page, familyPlan);
  await page.getByRole('button', { name: /^Profile Colorado/ }).click();
  await fillField(page, 'Full legal name', 'Elena Ruiz');
  await pressButton(page, 'State or region, Colorado');
  await fillField(page, 'Search', 'Ontario');
  await captureScreen('settings-profile-no-match');
  await pressButton(page, 'Close');
  await pressButton(page, 'Go back');
  await captureScreen('settings-profile-discard');
  await pressButton(page, 'Discard');

  await page.getByRole('button', { name: /^E-mail/ }).click();
  await requestCode(page, createEmailAddress('elena'));
  await captureScreen('settings-email-code');
});

test('sign-out and deletion', async ({ page, captureScreen }) => {
  await openSettings(page, familyPlan);
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');

  await pressButton(page, 'Sign out');
  await captureScreen('settings-sign-out');
  await pressButton(page, 'Cancel');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await pressButton(page, 'Sign out');
  await captureScreen('settings-sign-out-offline');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, 'Delete account');
  await captureScreen('settings-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen('settings-delete-dialog');
  await pressButton(page, 'Delete');
  await captureScreen('settings-delete-failed');
});

test('an 80-character name', async ({ page, captureScreen }) => {
  await openSettings(page, buildPlan({ profile: buildProfile({ legalName: LONG_NAME }) }));
  await captureScreen('settings-long-name');
});

test('lock', async ({ page, captureScreen }) => {
  const plan = buildPlan({ profile: buildProfile({ biometricLock: true }) });
  await openSignedInApp(page, await createAccount(plan));
  await pressButton(page, 'Cancel');
  await captureScreen('lock');

  await pressButton(page, 'Unlock');
  await pressButton(page, 'Fail');
  await captureScreen('lock-failed');
});
