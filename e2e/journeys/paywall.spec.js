import familyPlan from '../../dev/plans/family-colorado.json';
import { getPdfViewer, openDocumentsTab } from '../support/documents';
import { expect, expectAccessible, pressButton, test } from '../support/test';

const plan = { ...familyPlan, documents: [] };

const openLockedPoa = (page) =>
  pressButton(page, /^Financial Power of Attorney, Locked for purchase/);

const expectWizard = (page) =>
  expect(page.getByRole('radio', { name: /David Moreno/ })).toBeVisible();

async function startPurchase(page, storeAnswer) {
  await pressButton(page, 'Unlock for $39.99');
  await pressButton(page, storeAnswer);
}

test('a locked power opens its wizard only after a granted purchase', async ({ page }) => {
  const { api } = await openDocumentsTab(page, plan);
  await openLockedPoa(page);
  await expectAccessible(page);

  await pressButton(page, /^Financial.*See a sample/);
  await expect(getPdfViewer(page)).toContainText('Alex Sample');
  await expectAccessible(page);
  await pressButton(page, 'Go back');

  await startPurchase(page, 'Cancel');
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await startPurchase(page, 'Refuse');
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  expect(await api.getEntitlements()).toEqual({ entitlements: [] });

  await startPurchase(page, 'Grant');
  await expectWizard(page);
  expect(await api.getEntitlements()).toEqual({
    entitlements: [{ productId: 'complete_plan', active: true, expiresAt: null }],
  });
});

test("Restore unlocks a new account with the store's earlier purchase", async ({ page }) => {
  await openDocumentsTab(page, plan);
  await openLockedPoa(page);
  await pressButton(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('We found no purchase to restore.');
  await startPurchase(page, 'Grant');
  await expectWizard(page);

  await openDocumentsTab(page, plan);
  await openLockedPoa(page);
  await pressButton(page, 'Restore purchases');

  await expectWizard(page);
});

test('a purchase made offline unlocks on reconnecting', async ({ page, context }) => {
  await openDocumentsTab(page, plan);
  await openLockedPoa(page);
  await context.setOffline(true);
  await startPurchase(page, 'Grant');
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await context.setOffline(false);

  await expectWizard(page);
});

test('an entitlement works offline until it expires', async ({ page, context }) => {
  await openDocumentsTab(page, plan, 'sandbox:2100-01-01T00:00:00Z');
  await expect(page.getByRole('button', { name: /^Financial.*Not started/ })).toBeVisible();
  await context.setOffline(true);
  await pressButton(page, /^Financial Power of Attorney/);
  await expectWizard(page);
  await pressButton(page, 'Close');

  await page.clock.setSystemTime('2100-01-02T00:00:00Z');
  await pressButton(page, /^Financial Power of Attorney/);

  await expect(page.getByText('Your purchase has expired')).toBeVisible();
});
