import familyPlan from '../../dev/plans/family-colorado.json';
import { markGenerated } from '../../test/generatedPlans';
import { updateAsset } from '../../test/planEdits';
import { openSignedInApp } from '../support/accounts';
import { downloadPdf, getPdfViewer, openDocumentsTab, waitForPdf } from '../support/documents';
import { API_URL } from '../support/environment';
import { readPdfText } from '../support/pdfText';
import { expect, expectAccessible, fillField, openTab, pressButton, test } from '../support/test';

const outdatedPlan = updateAsset(markGenerated(familyPlan, 'will'), 'car', { name: 'Blue wagon' });

test('a failed upload retries, and a second device opens the same PDF', async ({
  page,
  secondPage,
}) => {
  const filesPattern = `${API_URL}/files/*`;
  const account = await openDocumentsTab(page, outdatedPlan);
  await expectAccessible(page);
  await page.route(filesPattern, (route) => route.abort());

  await Promise.all([page.waitForRequest(filesPattern), pressButton(page, /Regenerate/)]);
  await waitForPdf(page);
  await expectAccessible(page);
  await getPdfViewer(page).hover();
  await page.mouse.wheel(0, 480);
  await expect(page.getByText(/^Page 2 of \d+$/)).toBeVisible();
  const { fileName, bytes } = await downloadPdf(page);
  expect(fileName).toMatch(/^Last Will and Testament - Elena Sofía Moreno - [\d-]{10}\.pdf$/);
  expect(await readPdfText(bytes)).toContain('Blue wagon');

  const [upload] = await Promise.all([
    page.waitForResponse(filesPattern, { timeout: 70_000 }),
    page.unroute(filesPattern),
  ]);
  expect(upload.status()).toBe(204);

  // Without a printer, the second device can only show the uploaded file.
  await secondPage.route('/pdf/print', (route) => route.abort());
  await openSignedInApp(secondPage, account);
  await openTab(secondPage, 'Documents');
  await pressButton(secondPage, /^Last Will and Testament, Ready/);
  await waitForPdf(secondPage);
  expect((await downloadPdf(secondPage)).bytes.equals(bytes)).toBe(true);
});

test('the signed copy keeps its text after the will is regenerated', async ({ page }) => {
  await openDocumentsTab(page, outdatedPlan);
  await pressButton(page, /^Last Will and Testament, Outdated/);
  await pressButton(page, /Not valid until you sign it/);
  await expectAccessible(page);
  await pressButton(page, 'I’ve signed it');
  await fillField(page, 'Where is the original kept?', 'The fire safe');
  await expectAccessible(page);
  await pressButton(page, 'Save');

  await pressButton(page, 'Regenerate');
  await pressButton(page, /Until then, the paper you signed on .* stays in force/);
  await expect(
    page.getByRole('listitem').getByText('“Subaru Outback” is now “Blue wagon”.'),
  ).toBeVisible();
  await pressButton(page, /^Open copy signed/);

  const { fileName, bytes } = await downloadPdf(page);
  expect(fileName).toContain(' - signed ');
  expect(await readPdfText(bytes)).toContain('Subaru Outback');
});
