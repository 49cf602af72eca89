import familyPlan from '../../dev/plans/family-colorado.json';
import { buildPlan, buildProfile } from '../../test/builders';
import { markGenerated, markSigned } from '../../test/generatedPlans';
import {
  updateAnswers,
  updateAsset,
  updateDocument,
  updatePerson,
  updateProfile,
} from '../../test/planEdits';
import { getPdfViewer, openDocumentsTab, waitForPdf } from '../support/documents';
import { scrollToHeading } from '../support/scrolling';
import { expect, fillField, pressButton } from '../support/test';
import { test } from './capture';

const LONG_NAME =
  'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley de la Santísima Trinidad';

const readyPlan = markGenerated(familyPlan, 'will');

test('documents list', async ({ page, captureScreen }) => {
  await openDocumentsTab(page, buildPlan());
  await captureScreen('documents-new');

  let plan = markGenerated(readyPlan, 'poa_financial');
  plan = updateAsset(plan, 'car', { name: 'Blue wagon' });
  plan = updateDocument(plan, 'poa_healthcare', { currentStepId: 'powers' });
  await openDocumentsTab(page, { ...plan, documents: plan.documents.slice(0, 3) }, 'sandbox');
  await captureScreen('documents-full');

  await openDocumentsTab(page, buildPlan({ profile: buildProfile({ region: 'OTHER' }) }));
  await captureScreen('documents-other-region');
  await pressButton(page, /^Last Will/);
  await captureScreen('documents-other-region-dialog');
});

test('preview', async ({ page, captureScreen }) => {
  const printRoutes = [];
  await page.route('/pdf/print', (route) => printRoutes.push(route));
  await openDocumentsTab(page, readyPlan);
  await pressButton(page, /^Last Will/);
  await captureScreen('preview-loading');
  await printRoutes[0].abort();
  await captureScreen('preview-failed');

  await page.unroute('/pdf/print');
  await pressButton(page, 'Retry');
  await waitForPdf(page);
  await getPdfViewer(page).evaluate((container) => container.scrollTo(0, 475));
  await captureScreen('preview-ready');
  await pressButton(page, 'Zoom in');
  await page.context().setOffline(true);
  await captureScreen('preview-zoomed-offline');
});

test('preview with an unfinished change', async ({ page, captureScreen }) => {
  const gifts = { cashGifts: [{ beneficiaryId: 'ana', amount: '' }] };
  await openDocumentsTab(page, updateAnswers(readyPlan, 'will', { drafts: { gifts } }));
  await pressButton(page, /^Last Will/);
  await waitForPdf(page);
  await captureScreen('preview-unfinished');
});

test('signing', async ({ page, captureScreen }) => {
  await openDocumentsTab(page, readyPlan);
  await pressButton(page, /^Last Will/);
  await pressButton(page, /Not valid until/);
  await captureScreen('signing-checklist');
  await page.getByRole('checkbox').first().click();
  await scrollToHeading(page, 'Do these in order');
  await captureScreen('signing-steps');

  await pressButton(page, 'I’ve signed it');
  await pressButton(page, 'Save');
  await captureScreen('signing-form-error');
  await fillField(page, 'Where is the original kept?', 'The fire safe in the study');
  await pressButton(page, 'Save');
  await expect(page.getByText('Signed and up to date')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('signing-signed');

  await pressButton(page, /^Edit details/);
  await pressButton(page, 'Remove signed copy');
  await captureScreen('signing-remove-dialog');
});

test('changes after signing, with long names', async ({ page, captureScreen }) => {
  let plan = updatePerson(markSigned(readyPlan, 'will'), 'ana', { fullName: LONG_NAME });
  plan = updateAsset(updateProfile(plan, { region: 'TX' }), 'car', { name: 'Blue wagon' });
  const { api } = await openDocumentsTab(page, plan);
  await captureScreen('documents-signed-outdated');

  await pressButton(page, /^Last Will/);
  await waitForPdf(page);
  await captureScreen('preview-outdated');
  await pressButton(page, /3 changes/);
  await captureScreen('preview-changes-sheet');
  await pressButton(page, 'Regenerate');
  await expect(page.getByText(/^Until then/)).toBeVisible();
  await waitForPdf(page);
  await captureScreen('preview-regenerated');

  await pressButton(page, /Until then/);
  await captureScreen('signing-earlier-copy');
  await pressButton(page, /^Open copy/);
  await waitForPdf(page);
  await captureScreen('preview-signed-copy');
  await api.deleteRecord({
    type: 'signed_copy',
    id: 'copy-0',
    updatedAt: new Date().toISOString(),
  });
  await expect(page.getByText('This version isn’t here')).toBeVisible();
  await captureScreen('preview-missing');
});

test('official form guide', async ({ page, captureScreen }) => {
  const plan = markGenerated(updateProfile(familyPlan, { region: 'TX' }), 'poa_healthcare');
  await openDocumentsTab(page, plan, 'sandbox');
  await pressButton(page, /^Health Care/);
  await waitForPdf(page);
  await captureScreen('preview-form-guide');
  await pressButton(page, /Sign the state’s form/);
  await captureScreen('signing-form-guide');
});
