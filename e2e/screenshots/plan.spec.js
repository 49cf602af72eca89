import familyPlan from '../../dev/plans/family-colorado.json';
import { buildAsset, buildBeneficiary, buildPlan } from '../../test/builders';
import { createAccount, openSignedInApp } from '../support/accounts';
import { getRow, swipeRow } from '../support/rows';
import { scrollToHeading } from '../support/scrolling';
import { fillField, openTab, pressButton } from '../support/test';
import { test } from './capture';

const LONG_PERSON_NAME =
  'Maximiliana Wilhelmina Ștefania O’Brien-Nguyễn de la Cruz y Fernández-Montgomery';
const LONG_ASSET_NAME =
  'Lakeside cabin, boathouse and forty acres of woodland at 1200 Old Sawmill Road N';

async function openPlanTab(page, tabName, plan) {
  const account = await createAccount(plan);
  await openSignedInApp(page, account);
  await openTab(page, tabName);
  return account;
}

/** Keeps the check mark and the toast on screen for longer than a capture takes. */
function suspendLongTimers(page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delay) => (delay > 500 ? 0 : startTimer(callback, delay));
  });
}

test('new asset', async ({ page, captureScreen }) => {
  await openPlanTab(page, 'Assets');
  await captureScreen('assets-empty');
  await pressButton(page, 'Add asset');
  await captureScreen('asset-new');
  await pressButton(page, /^Currency/);
  await captureScreen('asset-currency');
  await pressButton(page, 'Close');
  await fillField(page, 'Estimated value', '1.250');
  await pressButton(page, 'Save');
  await captureScreen('asset-invalid');
  await pressButton(page, 'Add a person or charity');
  await page.getByRole('radio', { name: 'Child', exact: true }).click();
  await captureScreen('person-sheet');
  await pressButton(page, 'Close');
  await captureScreen('person-sheet-discard');
});

test('asset list', async ({ page, captureScreen }) => {
  await openPlanTab(page, 'Assets', familyPlan);
  await captureScreen('assets');
  await swipeRow(page, 'House on Alder Street');
  await captureScreen('assets-swiped');
  await pressButton(page, 'Delete House on Alder Street');
  await captureScreen('asset-delete');
  await pressButton(page, 'Cancel');
  await fillField(page, 'Search', 'boat');
  await captureScreen('assets-no-match');
});

test('asset editor', async ({ page, captureScreen }) => {
  const { api } = await openPlanTab(page, 'Assets', familyPlan);
  await getRow(page, 'House on Alder Street').click();
  await captureScreen('asset-edit');
  await fillField(page, 'Share for David Moreno', '12');
  await scrollToHeading(page, 'Who gets it');
  await captureScreen('asset-shares-incomplete');
  await fillField(page, 'Share for David Moreno', '100');
  await pressButton(page, 'Save');
  await captureScreen('asset-shares-exceeded');
  await pressButton(page, 'Split evenly');
  await pressButton(page, 'Add a person or charity');
  await captureScreen('person-picker');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Through a trust' }).click();
  await scrollToHeading(page, 'How it passes');
  await captureScreen('asset-transfer-method');
  await api.deleteRecord({ type: 'asset', id: 'house', updatedAt: new Date().toISOString() });
  await page.getByText('Deleted on another device').scrollIntoViewIfNeeded();
  await captureScreen('asset-deleted-remotely');
});

test('new beneficiary', async ({ page, captureScreen }) => {
  await openPlanTab(page, 'Beneficiaries');
  await captureScreen('beneficiaries-empty');
  await pressButton(page, 'Add beneficiary');
  await captureScreen('beneficiary-new');
  await fillField(page, 'Full name', 'Ana Ruiz');
  await pressButton(page, 'Save');
  await captureScreen('beneficiary-invalid');
  await fillField(page, 'Phone', '202 555 0142');
  await suspendLongTimers(page);
  await pressButton(page, 'Save');
  await captureScreen('beneficiary-saved');
});

test('beneficiary list and editor', async ({ page, captureScreen }) => {
  await openPlanTab(page, 'Beneficiaries', familyPlan);
  await captureScreen('beneficiaries');
  await getRow(page, 'David Moreno').click();
  await captureScreen('beneficiary-edit');
  await scrollToHeading(page, 'Shares and roles');
  await captureScreen('beneficiary-roles');
  await pressButton(page, 'Go back');
  await getRow(page, 'Mia Moreno').click();
  await pressButton(page, 'Delete beneficiary');
  await captureScreen('beneficiary-delete-child');
  await pressButton(page, 'Cancel');
  await captureScreen('beneficiary-edit-end');
  await pressButton(page, 'Go back');
  await page.context().setOffline(true);
  await page.getByText('Offline — changes will sync').waitFor();
  await captureScreen('beneficiaries-offline');
});

test('80-character names', async ({ page, captureScreen }) => {
  const plan = buildPlan({
    beneficiaries: [
      buildBeneficiary({ fullName: LONG_PERSON_NAME }),
      buildBeneficiary({ id: 'sam', fullName: 'Sam Ruiz', isDeceased: true, notifiable: false }),
    ],
    assets: [
      buildAsset({ name: LONG_ASSET_NAME, estValue: '999999999999.99' }, { ana: '100.00' }),
      buildAsset({ id: 'lisbon', name: 'Flat in Lisbon', estValue: '310000.00', currency: 'EUR' }),
      ...['GBP', 'CAD', 'MXN'].map((currency) =>
        buildAsset({ id: `savings-${currency}`, name: 'Savings', estValue: '48000.00', currency }),
      ),
    ],
  });
  await openPlanTab(page, 'Beneficiaries', plan);
  await captureScreen('beneficiaries-long-names');
  await openTab(page, 'Assets');
  await captureScreen('assets-long-names');
  await getRow(page, 'Lakeside').click();
  await scrollToHeading(page, 'Who gets it');
  await captureScreen('asset-long-names');
});
