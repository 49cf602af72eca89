import familyPlan from '../../dev/plans/family-colorado.json';
import { createAccount, openSignedInApp } from '../support/accounts';
import { getRow } from '../support/rows';
import { expect, expectAccessible, pressButton, test } from '../support/test';

test('a warning on Home leads to its fix, which Who gets what then shows', async ({ page }) => {
  await openSignedInApp(page, await createAccount(familyPlan));
  const warning = getRow(page, 'Savings is 62% assigned');
  await expect(warning).toBeVisible();
  await expectAccessible(page);

  await warning.click();
  await pressButton(page, 'Split evenly');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Assets, done: 4 of 4 split')).toBeVisible();
  await expect(warning).toBeHidden();

  await getRow(page, 'Who gets what').click();
  await expect(page.getByText('50% of Savings')).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'David' }).click();
  await expect(page.getByText('David’s descendants 35%')).toBeVisible();
});
