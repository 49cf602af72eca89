import familyPlan from '../../dev/plans/family-colorado.json';
import { buildPlan } from '../../test/builders';
import { updateProfile } from '../../test/planEdits';
import { openDocumentsTab, waitForPdf } from '../support/documents';
import { openTab, pressButton } from '../support/test';
import { test } from './capture';

test('paywall', async ({ page, captureScreen }) => {
  await openDocumentsTab(page, buildPlan());
  await pressButton(page, /^Financial/);
  await captureScreen('paywall-locked');

  await pressButton(page, /^Estate Plan.*See a sample/);
  await waitForPdf(page);
  await captureScreen('paywall-sample');
  await pressButton(page, 'Go back');

  await pressButton(page, /^Unlock/);
  await captureScreen('paywall-purchasing');
  await pressButton(page, 'Refuse');
  await captureScreen('paywall-refused');

  await page.context().setOffline(true);
  await pressButton(page, /^Unlock/);
  await pressButton(page, 'Grant');
  await captureScreen('paywall-pending');
});

test('paywall after expiry, with an official form', async ({ page, captureScreen }) => {
  const plan = updateProfile(familyPlan, { region: 'NY' });
  await openDocumentsTab(page, plan, 'sandbox:2020-01-01T00:00:00Z');
  await pressButton(page, /^Financial/);
  await captureScreen('paywall-expired');
  await page
    .getByRole('link', { name: 'Open the free official text' })
    .evaluate((link) => link.scrollIntoView());
  await captureScreen('paywall-official-form');
});

test('paywall outside the states', async ({ page, captureScreen }) => {
  await openDocumentsTab(page, updateProfile(buildPlan(), { region: 'OTHER' }));
  await pressButton(page, /^Estate Plan/);
  await captureScreen('paywall-other-region');
});

for (const [billingMode, screenName] of [
  ['production', 'paywall-unavailable'],
  ['unreachable', 'paywall-store-unreachable'],
]) {
  test(`paywall with billing=${billingMode}`, async ({ page, captureScreen }) => {
    await openDocumentsTab(page, buildPlan());
    await page.goto(`/?billing=${billingMode}`);
    await openTab(page, 'Documents');
    await pressButton(page, /^Financial/);
    await captureScreen(screenName);
  });
}
