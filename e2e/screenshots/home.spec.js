import omittedChildPlan from '../../dev/plans/blocked-omitted-child.json';
import familyPlan from '../../dev/plans/family-colorado.json';
import { POA_TYPES } from '../../src/lib/nextStep';
import { buildAsset, buildBeneficiary, buildPlan, buildProfile } from '../../test/builders';
import { markGenerated, markSigned } from '../../test/generatedPlans';
import { buildMonitorSettings } from '../../test/monitorBuilders';
import { updateAsset, updateProfile } from '../../test/planEdits';
import { createAccount, openSignedInApp } from '../support/accounts';
import { expect } from '../support/test';
import { test } from './capture';

const LONG_NAME =
  'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley de la Santísima Trinidad V';

const readyPlan = markGenerated(familyPlan, 'will');
const assignedPlan = {
  ...familyPlan,
  assets: familyPlan.assets.filter(({ id }) => id !== 'savings'),
};
const signedPlan = ['will', ...POA_TYPES].reduce(
  (plan, type) => markSigned(markGenerated(plan, type), type),
  assignedPlan,
);
const unassignedAssets = ['Piano', 'Sailboat', 'Coin collection', 'Camper van'].map((name, index) =>
  buildAsset({ id: `item-${index}`, name, type: 'personal_item' }),
);
const longNamePlan = buildPlan({
  profile: buildProfile({ legalName: LONG_NAME }),
  beneficiaries: [buildBeneficiary({ fullName: LONG_NAME })],
  assets: [
    buildAsset({ name: LONG_NAME, estValue: '987654321.00' }, { ana: '40.00' }),
    buildAsset(
      { id: 'flat', name: 'Flat in Lisbon', estValue: '240000.00', currency: 'EUR' },
      { ana: '100.00' },
    ),
  ],
});

async function openHome(page, plan) {
  await openSignedInApp(page, await createAccount(plan));
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
}

const PLANS_BY_STATE = {
  empty: buildPlan(),
  outdated: updateAsset(readyPlan, 'house', { name: 'Lake cabin' }),
  warnings: { ...signedPlan, assets: [...familyPlan.assets, ...unassignedAssets] },
  'other-region-moved': updateProfile(signedPlan, { region: 'OTHER' }),
  blocked: {
    ...omittedChildPlan,
    documents: [{ ...omittedChildPlan.documents[0], currentStepId: 'review' }],
  },
};

for (const [state, plan] of Object.entries(PLANS_BY_STATE)) {
  test(`Home, ${state}`, async ({ page, captureScreen }) => {
    await openHome(page, plan);
    await captureScreen(`home-${state}`);
  });
}

test('Home and Who gets what, full', async ({ page, captureScreen }) => {
  await openHome(page, readyPlan);
  await captureScreen('home-full');
  const distributionCard = page.getByRole('button', { name: /^Who gets what/ });
  await distributionCard.scrollIntoViewIfNeeded();
  await captureScreen('home-full-scrolled');
  await distributionCard.click();
  await captureScreen('distribution-full');
  await page.getByRole('radio', { name: 'David' }).click();
  await captureScreen('distribution-scenario');
  await page.mouse.wheel(0, 4000);
  await captureScreen('distribution-scenario-scrolled');
});

test('Home and Who gets what, long names and no will', async ({ page, captureScreen }) => {
  await openHome(page, longNamePlan);
  await page.context().setOffline(true);
  await expect(page.getByText('Offline — changes will sync')).toBeVisible();
  await captureScreen('home-long-names-offline');
  await page.getByRole('button', { name: /^Who gets what/ }).click();
  await captureScreen('distribution-long-names');
  await page.mouse.wheel(0, 4000);
  await captureScreen('distribution-long-names-scrolled');
});

test('Home and Who gets what, empty and outside the US', async ({ page, captureScreen }) => {
  await openHome(page, buildPlan({ profile: buildProfile({ region: 'OTHER' }) }));
  await captureScreen('home-other-region');
  await page.getByRole('button', { name: /^Who gets what/ }).click();
  await captureScreen('distribution-empty');
});

test('Home, complete', async ({ page, captureScreen }) => {
  const account = await createAccount(signedPlan);
  await account.api.putMonitor(buildMonitorSettings());
  await openSignedInApp(page, account);
  await page.getByText('All set').waitFor();
  await captureScreen('home-complete');
});

test('Home, rejected record and repaired storage', async ({ page, captureScreen }) => {
  await openHome(page, readyPlan);
  const { id, ...data } = buildAsset({ id: 'cabin', name: 'Lake cabin' }, { unknown: '100.00' });
  const rejectedRecord = {
    type: 'asset',
    id,
    data,
    updatedAt: familyPlan.exportedAt,
    pending: true,
  };
  await page.evaluate((record) => {
    const userId = JSON.parse(localStorage.getItem('heirwell:v1:device:userId'));
    const prefix = `heirwell:v1:user:${userId}:record:asset:`;
    localStorage.setItem(prefix + record.id, JSON.stringify(record));
    localStorage.setItem(`${prefix}car`, '{');
  }, rejectedRecord);
  await page.reload();
  await page.getByText('Lake cabin didn’t sync').waitFor();
  await captureScreen('home-sync-problems');
});

test('failure view', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('heirwell')) throw new Error(`Read failed for key=${key}`);
      return getItem.call(this, key);
    };
  });
  await page.goto('/');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('failure');
});
