import omittedChildPlan from '../../dev/plans/blocked-omitted-child.json';
import familyPlan from '../../dev/plans/family-colorado.json';
import { buildDocumentInput } from '../../src/documents';
import { buildAsset, buildBeneficiary, buildPlan, buildProfile } from '../../test/builders';
import { updateAsset } from '../../test/planEdits';
import { createAccount, openSignedInApp } from '../support/accounts';
import { expect } from '../support/test';
import { test } from './capture';

const LONG_NAME =
  'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley de la Santísima Trinidad V';

const [draftWill] = familyPlan.documents;
const readyWill = {
  ...draftWill,
  status: 'ready',
  generatedAt: familyPlan.exportedAt,
  pdfFileKey: 'will-1',
  inputSnapshot: buildDocumentInput('will', familyPlan, new Date().toISOString().slice(0, 10)),
};
const readyPlan = { ...familyPlan, documents: [readyWill] };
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
