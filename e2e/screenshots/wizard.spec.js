import blendedPlan from '../../dev/plans/blended-florida.json';
import familyPlan from '../../dev/plans/family-colorado.json';
import { buildAsset, buildPlan, buildProfile } from '../../test/builders';
import {
  buildShares,
  updateAnswers,
  updateAsset,
  updateDocument,
  updatePerson,
  updateProfile,
} from '../../test/planEdits';
import { openDocumentsTab } from '../support/documents';
import { expect, fillField, pressButton } from '../support/test';
import { chooseAnswer, goToNextStep } from '../support/wizard';
import { test } from './capture';

const LONG_NAME =
  'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley de la Santísima Trinidad';

const DOCUMENT_NAMES = {
  will: /^Last Will/,
  poa_financial: /^Financial/,
  poa_healthcare: /^Health Care/,
  estate_plan: /^Estate Plan/,
};

async function openStep(page, plan, type, currentStepId) {
  await openDocumentsTab(page, updateDocument(plan, type, { currentStepId }), 'sandbox');
  await pressButton(page, DOCUMENT_NAMES[type]);
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const STEP_IDS_BY_TYPE = {
  will: 'family residue gifts guardian alternateGuardian executor alternateExecutor wishes',
  poa_financial: 'agent alternateAgent powers specialPowers effective durability instructions',
  poa_healthcare:
    'agent alternateAgent powers effective lifeSupport artificialNutrition organDonation instructions',
  estate_plan: 'values message',
};

for (const [type, stepIds] of Object.entries(STEP_IDS_BY_TYPE)) {
  test(`${type} steps`, async ({ page, captureScreen }) => {
    await openStep(page, familyPlan, type);
    for (const stepId of stepIds.split(' ')) {
      await captureScreen(`wizard-${type}-${stepId}`);
      await goToNextStep(page);
    }
    await captureScreen(`wizard-${type}-review`);
    await scrollToText(page, 'self-help tool');
    await captureScreen(`wizard-${type}-review-end`);
  });
}

test('empty states and sheets', async ({ page, captureScreen }) => {
  await openStep(page, buildPlan({ profile: buildProfile({ maritalStatus: 'married' }) }), 'will');
  await pressButton(page, 'Next');
  await captureScreen('wizard-family-error');
  await pressButton(page, 'Who counts as my child?');
  await captureScreen('wizard-explanation');
  await pressButton(page, 'Got it');
  await pressButton(page, 'Add a child');
  await captureScreen('wizard-add-child');

  await openStep(page, buildPlan(), 'will');
  await captureScreen('wizard-family-empty');
  await goToNextStep(page);
  await captureScreen('wizard-residue-empty');
});

test('conditional steps', async ({ page, captureScreen }) => {
  await openStep(page, blendedPlan, 'will', 'residue');
  await captureScreen('wizard-residue-custom');
  await goToNextStep(page);
  await captureScreen('wizard-contingent');

  await openStep(page, familyPlan, 'will', 'lapse');
  await captureScreen('wizard-lapse');
  await openStep(page, familyPlan, 'will', 'pets');
  await chooseAnswer(page, 'Ana Ruiz');
  await captureScreen('wizard-pets');

  const assets = [...familyPlan.assets, buildAsset({ id: 'cabin', name: 'Lake cabin' })];
  await openStep(page, { ...familyPlan, assets }, 'will', 'gifts');
  await fillField(page, 'Amount for Valley Food Bank', '1.250');
  await pressButton(page, 'Next');
  await captureScreen('wizard-gifts-error');
});

test('state limits', async ({ page, captureScreen }) => {
  await openStep(page, familyPlan, 'poa_financial', 'effective');
  await chooseAnswer(page, 'On a date I choose');
  await captureScreen('wizard-start-date');
  await openStep(page, updateProfile(familyPlan, { region: 'FL' }), 'poa_financial', 'effective');
  await captureScreen('wizard-restricted');
  await openStep(page, updateProfile(familyPlan, { region: 'NY' }), 'poa_financial');
  await captureScreen('wizard-form-guide');

  await openDocumentsTab(page, familyPlan);
  await pressButton(page, DOCUMENT_NAMES.poa_financial);
  await pressButton(page, 'Read your saved answers');
  await captureScreen('wizard-locked');

  const { api } = await openDocumentsTab(page, familyPlan);
  await pressButton(page, DOCUMENT_NAMES.will);
  const data = buildProfile({ region: 'OTHER' });
  await api.putRecord({
    type: 'profile',
    id: 'profile',
    data,
    updatedAt: new Date().toISOString(),
  });
  await expect(page.getByRole('heading', { name: 'Not available where you live' })).toBeVisible();
  await captureScreen('wizard-unavailable');
});

test('review states', async ({ page, captureScreen }) => {
  const blockedPlan = updateAnswers(familyPlan, 'will', {
    bequestAssetIds: [],
    contingentShares: buildShares({ mia: '100.00' }),
    executorId: 'deleted',
  });
  await openStep(page, { ...blockedPlan, assets: [] }, 'will', 'review');
  await captureScreen('wizard-review-blocked');
  await pressButton(page, /Leo isn’t in your will/);
  await captureScreen('wizard-omissions');

  const printRoutes = [];
  await page.route('/pdf/print', (route) => printRoutes.push(route));
  await openStep(page, familyPlan, 'will', 'review');
  await pressButton(page, 'Create my will');
  await captureScreen('wizard-review-busy');
  await printRoutes[0].abort();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('wizard-review-failed');
});

test('an unfinished change and namesakes', async ({ page, captureScreen }) => {
  const plan = updatePerson(familyPlan, 'leo', { fullName: 'Mia Moreno', dob: '2017-12-01' });
  await openStep(page, plan, 'will', 'review');
  await pressButton(page, /^Valley Food Bank gets/);
  await fillField(page, 'Amount for Valley Food Bank', '1.250');
  await pressButton(page, 'Back');
  await captureScreen('wizard-review-unfinished');
  await pressButton(page, /^Two people are named/);
  await captureScreen('wizard-namesake');
});

test('long names, offline', async ({ page, captureScreen }) => {
  const plan = updateAsset(updatePerson(familyPlan, 'david', { fullName: LONG_NAME }), 'car', {
    name: LONG_NAME,
  });
  await openStep(page, plan, 'will');
  await captureScreen('wizard-long-family');
  await page.route('**/records**', (route) => route.abort());
  await goToNextStep(page);
  await goToNextStep(page);
  await captureScreen('wizard-long-gifts-offline');
});
