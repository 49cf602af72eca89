import familyPlan from '../../dev/plans/family-colorado.json';
import { buildAsset, buildPlan } from '../../test/builders';
import { createAccount, openSignedInApp } from '../support/accounts';
import { getRow, swipeRow } from '../support/rows';
import {
  expect,
  expectAccessible,
  fillField,
  openTab,
  pressButton,
  selectDate,
  test,
} from '../support/test';

async function startAsset(page, name) {
  await pressButton(page, 'Add asset');
  await fillField(page, 'Name', name);
  await page.getByRole('radio', { name: 'Real estate' }).click();
}

test('an asset added offline appears on a second device after reconnecting', async ({
  page,
  secondPage,
}) => {
  const account = await createAccount();
  for (const devicePage of [page, secondPage]) {
    await openSignedInApp(devicePage, account);
    await openTab(devicePage, 'Assets');
  }

  await page.context().setOffline(true);
  await startAsset(page, 'Lake cabin');
  await pressButton(page, 'Save');

  await expect(getRow(page, 'Lake cabin')).toBeVisible();
  await expect(page.getByText('Offline — changes will sync')).toBeVisible();
  await expectAccessible(page);
  await expect(secondPage.getByText('Add your first asset')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getRow(secondPage, 'Lake cabin')).toBeVisible();
  await expect(page.getByText('Offline — changes will sync')).toBeHidden();
});

test('a planner adds people and splits an asset between them', async ({ page }) => {
  const account = await createAccount();
  await openSignedInApp(page, account);
  await openTab(page, 'Beneficiaries');
  await expectAccessible(page);
  await pressButton(page, 'Add beneficiary');
  await fillField(page, 'Full name', 'Ana Ruiz');
  await page.getByRole('radio', { name: 'Sibling' }).click();
  await fillField(page, 'Phone', '(202) 555-0142');
  await page.getByRole('switch', { name: 'May be notified by monitoring' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await openTab(page, 'Assets');
  await startAsset(page, 'Lake cabin');
  await fillField(page, 'Estimated value', '$1,250,000');
  await pressButton(page, 'Add a person or charity');
  await expectAccessible(page);
  await getRow(page, 'Ana Ruiz').click();
  await pressButton(page, 'Add a person or charity');
  await fillField(page, 'Full name', 'Mia Moreno');
  await page.getByRole('radio', { name: 'Child', exact: true }).click();
  await selectDate(page, 'Date of birth', '2017-03-21');
  await expectAccessible(page);
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByLabel('Share for Mia Moreno')).toHaveValue('50.00');
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await openTab(page, 'Beneficiaries');
  await expect(page.getByText('Child · 1 asset · 50%')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await account.api.getChanges(0)).changes.map((change) => change.data))
    .toMatchObject([
      { legalName: 'Elena Moreno' },
      { fullName: 'Ana Ruiz', phone: '+12025550142', notifiable: true, formComplete: true },
      { fullName: 'Mia Moreno', dob: '2017-03-21', notifiable: false, formComplete: false },
      { estValue: '1250000.00', allocations: [{ percent: '50.00' }, { percent: '50.00' }] },
    ]);
});

test('a long list scrolls to a new asset', async ({ page }) => {
  // These ids sort before the UUID of the new asset.
  const assets = Array.from({ length: 30 }, (_, index) => buildAsset({ id: `00-${index}` }));
  await openSignedInApp(page, await createAccount(buildPlan({ assets })));
  await openTab(page, 'Assets');
  await startAsset(page, 'Lake cabin');

  await pressButton(page, 'Save');

  await expect(getRow(page, 'Lake cabin')).toBeInViewport();
});

test.describe('a swiped row', () => {
  test.beforeEach(async ({ page }) => {
    await openSignedInApp(page, await createAccount(familyPlan));
    await openTab(page, 'Assets');
    await swipeRow(page, 'Subaru Outback');
  });

  test('deletes its asset after a confirmation', async ({ page }) => {
    await pressButton(page, 'Delete Subaru Outback');
    await expectAccessible(page);
    await pressButton(page, 'Delete');

    await expect(page.getByText('3 assets · $724,000')).toBeVisible();
  });

  test('is closed when the list reuses it for another asset', async ({ page }) => {
    await fillField(page, 'Search', 'Roth');

    await expect.poll(async () => (await getRow(page, 'Roth IRA').boundingBox()).x).toBe(16);
  });
});
